import { html, type Markup } from '@aquafarm/domain';
import type { Figure } from '@/components';
import { colors } from '@/constants/theme';
import type { Format } from '@/i18n/format';
import { paper } from '@/services/share/paper';
import type { Cell, Column, Table } from './table';

const STYLE = `
header { border-bottom: 2pt solid ${colors.green}; padding-bottom: 8pt }
h1 { color: ${colors.deep}; font-size: 20pt }
h2 { font-size: 13pt; margin-top: 16pt; break-after: avoid }
.figures { display: grid; grid-template-columns: repeat(4, 1fr); gap: 6pt; margin: 12pt 0 8pt }
.figures p { background: ${colors.page}; border: 0.5pt solid ${colors.line}; border-radius: 6pt; padding: 8pt }
.figures b { color: ${colors.deep}; display: block; font-size: 14pt }
table { border-collapse: collapse; font-size: 8pt; margin-top: 4pt; width: 100% }
tr { break-inside: avoid }
th, td { border-bottom: 0.5pt solid ${colors.line}; padding: 3pt 4pt; text-align: left; vertical-align: top }
th { background: ${colors.tint}; vertical-align: bottom }
td.short { white-space: nowrap }
td.long { overflow-wrap: anywhere }
.number { text-align: right; font-variant-numeric: tabular-nums }
table.summed tr:last-child { font-weight: bold }
footer { font-size: 8pt; margin-top: 12pt }
`;

/** A day or a code stays on one line. */
const LONGEST_UNBROKEN = 16;

export interface PrintedReport {
  name: string;
  title: string;
  subtitle: string;
  figures: Figure[];
  remark: string;
  table: Table;
  footer: string;
}

function printCell(cell: Cell, { decimals }: Column, format: Format): Markup {
  if (decimals !== undefined) {
    return html`<td class="number short">${cell !== undefined && format.fixed(cell as number | null, decimals)}</td>`;
  }
  const text = String(cell ?? '');
  return html`<td class="${text.length > LONGEST_UNBROKEN ? 'long' : 'short'}">${text}</td>`;
}

function printTable({ title, remark, hasTotal, columns, rows }: Table, format: Format): Markup {
  const head = columns.map(
    ({ label, decimals, csvOnly }) => !csvOnly && html`<th class="${decimals !== undefined && 'number'}">${label}</th>`,
  );
  const body = rows.map(
    (row) =>
      html`<tr>
        ${columns.map((column, n) => !column.csvOnly && printCell(row[n], column, format))}
      </tr>`,
  );
  return html`<h2>${title}</h2>
    ${remark && html`<p class="muted">${remark}</p>`}
    <table class="${hasTotal && 'summed'}">
      <thead>
        <tr>
          ${head}
        </tr>
      </thead>
      <tbody>
        ${body}
      </tbody>
    </table>`;
}

export function printedReport(report: PrintedReport, format: Format): string {
  const { name, title, subtitle, figures, remark, table, footer } = report;
  const tiles = figures.map(({ value, label }) => html`<p><b>${value}</b>${label}</p>`);
  const body = html`<header>
      <h1>${title}</h1>
      <p>${subtitle}</p>
    </header>
    <div class="figures">${tiles}</div>
    <p class="muted">${remark}</p>
    ${table.rows.length > 0 && printTable(table, format)}
    <footer class="muted">${footer}</footer>`;
  return paper(name, STYLE, body);
}

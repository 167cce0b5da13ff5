import Papa from 'papaparse';
import type { Cell, Table } from './table';

/** Without it a spreadsheet reads the accents in the wrong encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run. A plain negative number is no formula. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;
const DECIMALS = 4;

/** The tables one under the other, with the separator and decimal mark that the language's spreadsheets expect. */
export function toCsv(tables: Table[], language: string): string {
  const [delimiter, decimalMark] = language === 'fr' ? [';', ','] : [',', '.'];
  const write = (cell: Cell): string =>
    typeof cell === 'number' ? String(Number(cell.toFixed(DECIMALS))).replace('.', decimalMark) : (cell ?? '');
  const parts = tables.map(({ columns, rows }) => {
    const lines = [columns.map(({ label }) => label), ...rows.map((row) => row.map(write))];
    return Papa.unparse(lines, { delimiter, escapeFormulae: FORMULA });
  });
  return `${BYTE_ORDER_MARK}${parts.join('\r\n\r\n')}\r\n`;
}

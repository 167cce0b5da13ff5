import { Markup, html } from '@aquafarm/domain';
import { colors } from '@/constants/theme';

const BASE_STYLE = `
@page { margin: 13mm }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { color: ${colors.ink}; font: 10pt/1.4 Inter, system-ui, sans-serif; overflow-wrap: break-word }
.muted { color: ${colors.muted} }
`;

/** A page to print. A browser offers its title as the PDF's name. */
export function paper(title: string, style: string, body: Markup): string {
  const styleSheet = new Markup(`<style>${BASE_STYLE}${style}</style>`);
  const head = html`<meta charset="utf-8" /><title>${title}</title>${styleSheet}`;
  return html`<!doctype html>
    <html>
      <head>
        ${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`.text;
}

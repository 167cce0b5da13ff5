import { createHash } from 'node:crypto';

/** The app's colours and shapes. Inter is used where the reader has it, since the page fetches nothing. */
export const STYLE = `
* { box-sizing: border-box; margin: 0; padding: 0 }
body { background: #f8fafc; color: #1e293b; font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
header { background: #047857; color: #fff; padding: 28px max(16px, 50% - 304px) 24px }
h1 { font-size: 28px; line-height: 1.2; margin: 4px 0 }
h2 { font-size: 18px; margin-bottom: 8px }
main, footer { max-width: 640px; margin: 0 auto; padding: 16px }
main { display: grid; gap: 12px }
footer { padding-top: 0; text-align: center }
section { background: #fff; border: 1px solid #e5e7eb; border-radius: 16px; padding: 16px }
ul { list-style: none }
li + li, dl > div + div { border-top: 1px solid #f3f4f6; margin-top: 10px; padding-top: 10px }
dl + p { margin-top: 10px }
dd, h3 { font-size: 16px; font-weight: 600 }
dt, footer, .aside { color: #64748b; font-size: 14px }
time { white-space: nowrap }
.notice { background: #f0f9ff; border-left: 4px solid #0ea5e9; border-radius: 8px; font-weight: 500; padding: 12px 16px }
.completed { color: #047857; font-weight: 500 }
.running { font-weight: 600 }
.broken { color: #b91c1c; font-weight: 600 }
.notice.completed { background: #ecfdf5; border-color: #059669 }
.notice.broken { background: #fef2f2; border-color: #dc2626 }
`;

/** What lets this one style sheet, and no other, through the content security policy. */
export const STYLE_SOURCE = `'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`;

import { html } from '@aquafarm/domain';
import { colors } from '@/constants/theme';
import { paper } from '@/services/share/paper';

const STYLE = `
.label { border: 0.5pt dashed ${colors.muted}; border-radius: 4mm; padding: 5mm; text-align: center; width: 70mm }
h1 { font-size: 14pt }
img { image-rendering: pixelated; width: 50mm }
.link { font-size: 6.5pt; overflow-wrap: anywhere }
`;

export interface Label {
  name: string;
  title: string;
  subtitle: string;
  invitation: string;
  url: string;
  /** The QR code, in base64. */
  png: string;
}

/** A label to cut out and put on a crate. */
export function printedLabel({ name, title, subtitle, invitation, url, png }: Label): string {
  const label = html`<div class="label">
    <h1>${title}</h1>
    <p>${subtitle}</p>
    <img alt="" src="data:image/png;base64,${png}" />
    <p>${invitation}</p>
    <p class="link muted">${url}</p>
  </div>`;
  return paper(name, STYLE, label);
}

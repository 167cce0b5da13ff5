import { FILE_KINDS, type Outlet } from './types';

const KEEP_DOWNLOAD_MS = 60_000;

let printFrame: HTMLIFrameElement | undefined;

/** The frame stays until the next one, since some browsers return from `print` while their dialog is open. */
async function print(page: string): Promise<void> {
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: page, tabIndex: -1, ariaHidden: 'true' });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  printFrame = frame;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const outlet: Outlet = {
  async shareFile(name, kind, content) {
    const { mimeType, encoding } = FILE_KINDS[kind];
    const bytes = encoding === 'base64' ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)) : content;
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: `${name}.${kind}` }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
  },

  // A browser makes its PDFs in the print dialog.
  sharePdf: (_name, page) => print(page),

  print,

  async shareText(text) {
    if (!navigator.share) return navigator.clipboard?.writeText(text).then(() => 'copied' as const) ?? 'unavailable';
    await navigator.share({ text }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  },
};

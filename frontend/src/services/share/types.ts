export const FILE_KINDS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', encoding: 'utf8' },
  png: { mimeType: 'image/png', UTI: 'public.png', encoding: 'base64' },
} as const;

/** The ways out of the app. Names have no extension, and a page is HTML. */
export interface Outlet {
  shareFile(name: string, kind: keyof typeof FILE_KINDS, content: string): Promise<void>;
  sharePdf(name: string, page: string): Promise<void>;
  print(page: string): Promise<void>;
  /** Where there is no share sheet, the text goes to the clipboard. A page served over plain HTTP has neither. */
  shareText(message: string): Promise<'shared' | 'copied' | 'unavailable'>;
}

/** The form in which two names are compared: without letter case, accents or stray spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function sameText(a: string, b: string): boolean {
  return a === b || foldText(a) === foldText(b);
}

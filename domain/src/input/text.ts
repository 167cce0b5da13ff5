/** The form in which two names are compared: without letter case, accents, stray spaces or a keyboard's typography. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function sameText(a: string, b: string): boolean {
  return a === b || foldText(a) === foldText(b);
}

/** Each text once, however it was spelt. */
export function distinctTexts(texts: (string | undefined)[]): string[] {
  const spellings = texts.filter((text) => text !== undefined).map((text) => [foldText(text), text] as const);
  return [...new Map(spellings).values()];
}

/** Markup that is safe to put in a page as it is. Only `html` should make one from typed text. */
export class Markup {
  constructor(readonly text: string) {}
}

export type Content = Markup | string | false | null | undefined | Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (Array.isArray(content)) return content.map(render).join('');
  return (content || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes all that is put into it, except other markup. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(parts.map((part, n) => part + render(contents[n])).join(''));
}

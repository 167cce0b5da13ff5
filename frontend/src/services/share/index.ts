import { foldText } from '@aquafarm/domain';

export { outlet } from './outlet';

/** A name that every file system takes, made of typed text. */
export function fileName(...parts: (string | undefined)[]): string {
  const words = parts.flatMap(
    (part) =>
      foldText(part ?? '')
        .slice(0, 40)
        .match(/[a-z0-9]+/g) ?? [],
  );
  return words.join('-');
}

import { i18next, wordsIn } from '..';

const flatten = (words: object, path = ''): [string, string][] =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value] as [string, string]] : flatten(value, `${path}${key}.`),
  );

const slotsOf = (text: string) => [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((slot) => slot !== 'count').sort();

test('each French sentence shows the same values as its English one', () => {
  const slots = (language: 'en' | 'fr') =>
    Object.fromEntries(flatten(wordsIn(language)).map(([key, text]) => [key, slotsOf(text)]));
  expect(slots('fr')).toEqual(slots('en'));
});

test('a count keeps its thousands mark beside a value named unit', () => {
  expect(i18next.t('common.fish', { count: 10_000, unit: 'Pond 1', lng: 'en' })).toBe('10,000 fish');
});

import { toCsv } from '../export/csv';
import type { Cell } from '../export/table';

const lineOf = (row: Cell[], language: string): string | undefined =>
  toCsv([{ title: '', columns: row.map(() => ({ label: 'x' })), rows: [row] }], language).split('\r\n')[1];

test('figures take the separator and decimal mark of the language, and a missing one is blank', () => {
  const row = [1234.56789, 0.1 + 0.2, -1e-9, null, 'a,b', 'a;b'];
  expect(lineOf(row, 'en')).toBe('1234.5679,0.3,0,,"a,b",a;b');
  expect(lineOf(row, 'fr')).toBe('1234,5679;0,3;0;;a,b;"a;b"');
});

test('a loss stays a number, and typed text never becomes a formula', () => {
  expect(lineOf([-2.5, -3], 'fr')).toBe('-2,5;-3');
  for (const typed of ['=1+1', '+1', '-1+1', '@A1', '\t=1', '=A1\nmore', '-1\n=2']) {
    expect(lineOf([typed], 'en')).toBe(`"'${typed}"`);
  }
});

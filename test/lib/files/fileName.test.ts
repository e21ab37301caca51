import { toFileName } from '../../../src/lib/files/fileName';

it.each([
  ['Ridge sweep', 'Ridge sweep.pdf'],
  ['../a/b: 50%?', 'a b 50.pdf'],
  ['Маршрут 1', 'Маршрут 1.pdf'],
  ['???', 'Romer.pdf'],
])('names the file of "%s" %s', (name, expectedFileName) => {
  expect(toFileName(name, 'pdf')).toBe(expectedFileName);
});

it('stays within 255 bytes', () => {
  expect(Buffer.byteLength(toFileName('𠀀'.repeat(64), 'pdf'))).toBeLessThanOrEqual(255);
});

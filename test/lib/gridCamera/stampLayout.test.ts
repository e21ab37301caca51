import { layOutStamp, type StampLine } from '../../../src/lib/gridCamera/stampLayout';

const LINES: StampLine[] = [
  { role: 'grid', text: '30U VC 69933 48228' },
  { role: 'detail', text: '141530ZJUN27 · 104° G' },
];
const PORTRAIT = { widthPx: 3000, heightPx: 4000 };

it('scales the text with the resolution of the photo', () => {
  const [large, small] = [PORTRAIT, { widthPx: 750, heightPx: 1000 }].map((size) => layOutStamp(LINES, size).lines[0]);
  expect(large.fontSizePx / small.fontSizePx).toBeCloseTo(4);
});

it.each([PORTRAIT, { widthPx: 4000, heightPx: 3000 }])('keeps every line on the band of %j', (size) => {
  const { bandTopPx, lines } = layOutStamp(LINES, size);
  expect(lines[0].centerYPx - lines[0].fontSizePx / 2).toBeGreaterThan(bandTopPx);
  expect(lines[1].centerYPx + lines[1].fontSizePx / 2).toBeLessThan(size.heightPx);
});

it.each([
  ['Latin', 'X', 0.6],
  ['Japanese', '位', 1],
])('shrinks a long %s line to fit the photo', (_script, character, widthEm) => {
  const [line] = layOutStamp([{ role: 'detail', text: character.repeat(90) }], PORTRAIT).lines;
  expect(line.xPx + 90 * widthEm * line.fontSizePx).toBeLessThan(PORTRAIT.widthPx);
});

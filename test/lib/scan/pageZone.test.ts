import { NEAR_WASHINGTON, readTexts, scanPage } from './pages';

describe('a zone that the page names', () => {
  it.each([
    ['GZD 11S\nCP1 NV 234 064', '11S NV 234 064', '11S'],
    ['UTM Zone 10S\nLKP 0623487E 4306483N', '10S 0623487 4306483', '10S'],
    ['UTM zone 33T\nPt\tEasting\tNorthing\n1\t323487\t4806483', '33T 323487 4806483', '33T'],
  ])('completes the partial grid in %j', (page, text, completedPrefix) => {
    expect(scanPage(page, NEAR_WASHINGTON)).toMatchObject({
      matches: [{ text, completedPrefix }],
      invalidCandidates: [],
    });
  });

  it('completes bare digits in its square, and offers the square near the user', () => {
    expect(scanPage('Grid square: 33T WN\nCP 1 grid 234 064', NEAR_WASHINGTON)).toMatchObject({
      matches: [{ text: '33T WN 234 064', alternatives: [{ text: '18S UJ 234 064' }] }],
      invalidCandidates: [],
    });
  });

  it('is the alternative when the square is also near the user', () => {
    expect(scanPage('Zone 33T\nCP 1 UJ 234 064', NEAR_WASHINGTON).matches).toMatchObject([
      { text: '18S UJ 234 064', alternatives: [{ text: '33T UJ 234 064' }] },
    ]);
  });

  it('is not used when the page names two', () => {
    expect(readTexts('Zone 32T\nZone 33T\nLKP 323487 4806483')).toEqual([]);
  });
});

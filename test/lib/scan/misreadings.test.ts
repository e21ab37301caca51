import type { ScanOptions } from '../../../src/lib/scan';
import { NEAR_WASHINGTON, readTexts, scanCaptures } from './pages';

const NEAR_BRECON = { referencePosition: { latitude: 51.88, longitude: -3.44 } };

/** Three captures with the same misreading. */
function scanThreeTimes(page: string, options?: ScanOptions) {
  return scanCaptures([page, page, page], options);
}

describe('a damaged zone', () => {
  it.each([
    ['17S UJ 2348 0648', 1],
    ['8S UJ 2348 0648', 0],
    ['18 UJ 2348 0648', 2],
    ['18T 323487 4306483', 2],
  ])('is marked as repaired in %j', (page, index) => {
    expect(scanThreeTimes(page, NEAR_WASHINGTON)).toMatchObject([
      { confidence: 'low', completedPrefix: undefined, marks: [{ index, kind: 'repaired' }] },
    ]);
  });

  it('has low confidence when it is unreadable', () => {
    expect(scanThreeTimes('1?# UJ 2348 0648', NEAR_WASHINGTON)).toMatchObject([{ confidence: 'low' }]);
  });

  it('is not seen in the label of a partial grid', () => {
    expect(scanThreeTimes('CP 12 UJ 2348 0648', NEAR_WASHINGTON)).toMatchObject([
      { confidence: 'high', completedPrefix: '18S', label: 'CP 12' },
    ]);
  });
});

describe('valid text with a second explanation', () => {
  it.each([
    ['62°52 29N 150°06 12W', '62°52′29″N 150°06′12″W', '62°52.29′N 150°06.12′W'],
    ["62°5229'N 150°0612'W", '62°52.29′N 150°06.12′W', '62°52′29″N 150°06′12″W'],
    ['18S UJ 234806 48', '18S UJ 234 806', '18S UJ 2348 0648'],
    ['11TKH922107 6289', '11T KH 922 107', '11T KH 92210 76289'],
    ['3 3T XL 267830', '3T XL 267 830', '33T XL 267 830'],
  ])('offers both readings of %j', (page, text, otherText) => {
    expect(scanThreeTimes(page)).toMatchObject([{ text, confidence: 'low', alternatives: [{ text: otherText }] }]);
  });

  it('does not doubt a grid before a time', () => {
    expect(scanThreeTimes('18S UJ 234064 0630')).toMatchObject([{ confidence: 'high', alternatives: [] }]);
  });

  it('has low confidence when one capture saw a further digit', () => {
    const pages = ['18S UJ 2348 0648', '18S UJ 2348 0648', '18S UJ 23487 0648'];
    expect(scanCaptures(pages)).toMatchObject([{ text: '18S UJ 2348 0648', confidence: 'low' }]);
  });
});

describe('recognition errors', () => {
  it.each([
    ['1.18SUJ23480648', '18S UJ 2348 0648'],
    ['38-53-22N 077-O2-07W', '38°53′22″N 077°02′07″W'],
    ['18S ÙJ 2348 0648', '18S UJ 2348 0648'],
    ['18S U J 2348 O648', '18S UJ 2348 0648'],
    ['43SGV4 136177017', '43S GV 41361 77017'],
    ['16T 0392 843E 4714884N', '16T 0392843 4714884'],
    ['48N 0220151 O772544', '48N 0220151 0772544'],
    ['50 236170mE 2116525mN', '5Q 236170 2116525'],
    ['18 S 0323487\nUTM 4306483', '18S 0323487 4306483'],
    ['18S UJ 23487\nMGRS 06483', '18S UJ 23487 06483'],
    ["S 33°04.049'\nW o67°18.464'", 'S33°04.049′ W067°18.464′'],
  ])('reads %j', (page, text) => {
    expect(readTexts(page)).toEqual([text]);
  });

  it('repairs a British square with the letter O', () => {
    expect(readTexts('S0 012 215', NEAR_BRECON)).toEqual(['SO 012 215']);
  });

  it('reads each coordinate of a very long line once', () => {
    const texts = Array.from({ length: 200 }, (_, index) => `18S UJ ${2000 + index} 0648`);
    expect(readTexts(texts.join(' then ').replaceAll(' 0648', ' O648'), NEAR_WASHINGTON)).toEqual(texts);
  });

  it('reads a coordinate that wraps after another on its line', () => {
    expect(readTexts('18S UJ 2348 0648 then 18S UJ 2448\n0748')).toEqual(['18S UJ 2348 0648', '18S UJ 2448 0748']);
  });
});

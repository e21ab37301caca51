import fc from 'fast-check';

import { getBuiltInDatum, parseCoordinates } from '../../../src/lib/coordinates';
import { analyzePage, flagDistantPositions } from '../../../src/lib/scan';
import { createLines, NEAR_WASHINGTON, readTexts, scanCaptures, scanPage, WASHINGTON } from './pages';

const SYDNEY = { latitude: -33.87, longitude: 151.21 };

describe('layout', () => {
  it.each([
    ['move to 18S\nUJ 234 064 by 0600', '18S UJ 234 064'],
    ['18S UJ 2348\n0648', '18S UJ 2348 0648'],
    ['18S UJ\n23487 E\n06483 N', '18S UJ 23487 06483'],
    ['Zone 18S\nEasting 323487\nNorthing 4306483', '18S 323487 4306483'],
    ['Latitude\t38.88950\nLongitude\t-77.03530', '38.88950, -77.03530'],
  ])('joins the lines of %j', (page, expected) => expect(readTexts(page)).toEqual([expected]));

  it.each([0, 0.1, -0.1])('pairs the cells of each table row at a slope of %d', (slope) => {
    const table = 'Raven\t36.80897\t-105.35240\nEmber\t36.85636\t-105.28995\nTimber\t36.87399\t-105.32438';
    expect(analyzePage([createLines(table, slope)]).matches.map(({ label, text }) => [label, text])).toEqual([
      ['Raven', '36.80897, -105.35240'],
      ['Ember', '36.85636, -105.28995'],
      ['Timber', '36.87399, -105.32438'],
    ]);
  });

  it('does not pair two latitudes of one column', () => {
    expect(readTexts('36.80897\n36.85636')).toEqual([]);
  });

  it('gives the range of each line that holds a part of the coordinate', () => {
    expect(scanPage('go to 18S UJ\n234 064 now').matches[0].sources).toEqual([
      { captureIndex: 0, lineIndex: 0, start: 6, end: 12 },
      { captureIndex: 0, lineIndex: 1, start: 0, end: 7 },
    ]);
  });
});

describe('labels', () => {
  it.each([
    ['cPl 18S UJ 234 064', 'CP 1'],
    ['occupies OBJ JACKAL vic 18S UJ 234 064', 'OBJ JACKAL'],
    ['1. Pickup site 18S UJ 234 064', 'Pickup site'],
    ['Lynx Spring _ | AN\n18S UJ 234 064', 'Lynx Spring'],
    ['18S UJ 234 064 LZ', 'LZ'],
    ['PRESENT POSITION\n18S UJ 234 064', undefined],
  ])('names %j %s', (page, expected) => expect(scanPage(page).matches[0].label).toBe(expected));
});

describe('repairs', () => {
  it.each([
    ['185 UJ 2348 O648', '18S UJ 2348 0648'],
    ['18S UJ 2348 06A8', '18S UJ 2348 0648'],
    ['115PA7234911844', '11S PA 72349 11844'],
    ['178 0267862E 4093347N', '17S 0267862 4093347'],
    ['28.0099" N, 7O.1025" £', '28.0099°N 70.1025°E'],
    [`N 12° 41.622' E 44° 52.2G8'`, 'N12°41.622′ E44°52.268′'],
    [`38°27'14°N 142°08'o3"W`, '38°27′14″N 142°08′03″W'],
    [`62°52 29'N 159°34 45'W`, '62°52.29′N 159°34.45′W'],
    ['-|7.57467, 159.38290', '-17.57467, 159.38290'],
    ['GEOREF GJN) 57 S3', 'GJNJ 57 53'],
    ['Grid locator: lO91wm', 'IO91wm'],
  ])('reads %s', (page, expected) => expect(readTexts(page)).toEqual([expected]));

  it('records each repaired character with what was recognized', () => {
    expect(scanPage('185 UJ 2348 O648').matches[0].marks).toEqual([
      { index: 2, kind: 'repaired', original: '5' },
      { index: 12, kind: 'repaired', original: 'O' },
    ]);
  });

  it('repairs a damaged zone instead of completing it', () => {
    expect(scanPage('185 UJ 234 064', NEAR_WASHINGTON).matches[0].completedPrefix).toBeUndefined();
  });

  it('chooses between look-alikes by the other coordinates on the page', () => {
    expect(readTexts('5Q KB 1234 5678\n5Q KB 1250 5690\n50 KB 1300 5700')[2]).toBe('5Q KB 1300 5700');
  });

  it('restores lost decimal points only near a known position', () => {
    const page = '3888950, -7703530';
    expect([readTexts(page, NEAR_WASHINGTON), readTexts(page)]).toEqual([['38.88950, -77.03530'], []]);
  });

  it('proposes a lost minus sign and keeps the text as recognized as an alternative', () => {
    const [match] = scanPage('38.88950, 77.03530', NEAR_WASHINGTON).matches;
    expect([match, ...match.alternatives].map(({ text }) => text)).toEqual([
      '38.88950, -77.03530',
      '38.88950, 77.03530',
    ]);
  });

  it('does not move a valid reference towards the user', () => {
    expect(readTexts('18S UF 234 064', { referencePosition: { latitude: 35.3, longitude: -77 } })).toEqual([
      '18S UF 234 064',
    ]);
  });

  it('does not join an elevation to the digits before it', () => {
    expect(readTexts('38UNC0188B4 2750')).toEqual(['38U NC 018 884']);
  });
});

describe('partial grids', () => {
  it('marks the completed prefix', () => {
    const [{ marks }] = scanPage('UJ 234 064', NEAR_WASHINGTON).matches;
    expect(marks).toEqual([0, 1, 2].map((index) => ({ index, kind: 'completed' })));
  });

  it('completes from the page when the user is elsewhere', () => {
    expect(readTexts('SP 55H FC 038 203\nCP1 EC 985 160', NEAR_WASHINGTON)).toEqual([
      '55H FC 038 203',
      '55H EC 985 160',
    ]);
  });
});

describe('voting', () => {
  const CLEAN = '18S UJ 2348 0648';

  it.each([
    ['one capture', [CLEAN], 'low'],
    ['two equal captures', [CLEAN, CLEAN], 'high'],
    ['a capture that disagrees', [CLEAN, CLEAN, '18S UJ 2348 0643'], 'low'],
    ['captures that agree only after repair', [CLEAN, '18S UJ 2348 O648'], 'low'],
  ])('rates %s', (_name, pages, expected) => expect(scanCaptures(pages)[0].confidence).toBe(expected));

  it('combines captures that each have another wrong digit', () => {
    const matches = scanCaptures(['18S UJ 2848 0648', '18S UJ 2348 0643', '18S UJ 2348 9648']);
    expect(matches.map(({ text }) => text)).toEqual([CLEAN]);
  });

  it('marks a disputed digit and offers the other reading', () => {
    expect(scanCaptures(['18S UJ 2348 0643', CLEAN, CLEAN])[0]).toMatchObject({
      text: CLEAN,
      marks: [{ index: 15, kind: 'disputed', others: ['3'] }],
      alternatives: [{ text: '18S UJ 2348 0643' }],
    });
  });

  it('keeps rows that differ by one digit apart', () => {
    const page = `${CLEAN}\n18S UJ 2348 0649`;
    expect(scanCaptures([page, page]).map(({ confidence }) => confidence)).toEqual(['high', 'high']);
  });

  it('inserts a coordinate that the first capture missed in page order', () => {
    const matches = scanCaptures([`smudge\n${CLEAN}`, `18S UJ 1111 2222\n${CLEAN}`]);
    expect(matches.map(({ text }) => text)).toEqual(['18S UJ 1111 2222', CLEAN]);
  });
});

describe('distant coordinates', () => {
  it('flags a coordinate far from the user and keeps it', () => {
    expect(scanPage('33W VP 202 219', NEAR_WASHINGTON).matches).toMatchObject([
      { text: '33W VP 202 219', isFarFromUser: true },
    ]);
  });

  it('flags only the position that is far from the others', () => {
    const flags = flagDistantPositions([WASHINGTON, SYDNEY, { latitude: 38.9, longitude: -77 }]);
    expect(flags.map(({ isFarFromOthers }) => isFarFromOthers)).toEqual([false, true, false]);
  });

  it('does not flag the one of two distant positions that is near the user', () => {
    expect(
      flagDistantPositions([WASHINGTON, SYDNEY], WASHINGTON).map(({ isFarFromOthers }) => isFarFromOthers),
    ).toEqual([false, true]);
  });
});

describe('invalid text', () => {
  it.each([
    ['18S AJ 5413 9602', 'squareNotInZone'],
    ['UJ 234 064', 'needsReferencePosition'],
    ['37R BQ 9274 6#84', 'unreadableCharacters'],
    ['52.199" N, 1829589" £', 'unreadableCharacters'],
  ])('offers %s for correction with %s', (text, code) => {
    expect(scanPage(text)).toMatchObject({ matches: [], invalidCandidates: [{ text, error: { code } }] });
  });

  it.each([
    'FRAGO 14 DTG 021613ZOCT25',
    'Date 2026-03-24 UTC 0625',
    'Command\t41.950\t48.425',
    'Base phone 724-555-0185',
    'SHEET 595211 SCALE 1:25,000',
    'NSN 6554-01-478-4512',
    '73\nBM 8057',
  ])('ignores %j', (page) => {
    expect(scanPage(page, NEAR_WASHINGTON)).toMatchObject({ matches: [], invalidCandidates: [] });
  });
});

describe('datums', () => {
  it.each([
    ['Datum NAD 27', 'NAD27'],
    ['1927 North American Datum', 'NAD27'],
    ['Datum ED5O', 'ED50'],
    ['18S 0323487E 4306483N NAD 27', 'NAD27'],
    ['Zone 30T ED50', 'ED50'],
    ['34U ED 5012 3456', undefined],
  ])('proposes for %j %s', (page, expected) => expect(scanPage(page).datumName).toBe(expected));

  it('reads on the given datum', () => {
    const options = { datum: getBuiltInDatum('EPSG:1314') };
    const { position } = parseCoordinates('51.50000, -0.12000', options).matches[0];
    expect(scanPage('51.500OO, -0.12000', options).matches[0].position).toEqual(position);
  });
});

it('never throws, and every mark and source lies within its text', () => {
  const pieces = fc.constantFrom(
    ...'18S 185 UJ 234 O64 N E £ ° \' " . , - | 38.8895 -77.0353 4306483 GR GEOREF Locator'.split(' '),
    ' ',
  );
  const size = fc.integer({ min: 0, max: 120 });
  const line = fc.record({
    text: fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces, maxLength: 14, size: 'max' })),
    frame: fc.record({ left: size, top: size, width: size, height: size }),
  });
  const property = fc.property(fc.array(fc.array(line, { maxLength: 6 }), { maxLength: 3 }), (captures) =>
    analyzePage(captures, NEAR_WASHINGTON).matches.every(
      ({ text, marks, sources }) =>
        marks.every(({ index }) => index < text.length) &&
        sources.every(
          ({ captureIndex, lineIndex, start, end }) =>
            start < end && end <= captures[captureIndex][lineIndex].text.length,
        ),
    ),
  );
  fc.assert(property, { seed: 3, numRuns: 1500 });
});

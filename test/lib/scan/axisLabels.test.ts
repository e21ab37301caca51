import { readTexts, scanCaptures, scanPage } from './pages';

describe('table headings', () => {
  it('pairs columns that are not adjacent', () => {
    const page = 'Name\tLat\tElev\tLon\nAlpha\t38.88951\t120\t-77.03531\nBravo\t38.90120\t85\t-77.04410';
    expect(scanPage(page).matches).toMatchObject([
      { text: '38.88951, -77.03531', label: 'Alpha' },
      { text: '38.90120, -77.04410', label: 'Bravo' },
    ]);
  });

  it('follows a header that has the longitude first', () => {
    expect(readTexts('Name\tLongitude\tLatitude\nAlpha\t11.90120\t49.70121')).toEqual(['49.70121, 11.90120']);
  });

  it('takes the hemispheres from the header', () => {
    expect(readTexts('ID\tLat (S)\tLong (W)\n1\t33.45120\t70.66931')).toEqual(['33.45120°S 70.66931°W']);
  });

  it('keeps the sign of a value under a heading with a hemisphere', () => {
    expect(readTexts('ID\tLat (N)\tLong (E)\n1\t38.88951\t-77.03531')).toEqual(['38.88951, -77.03531']);
  });

  it('pairs the columns of a table with two points in each row', () => {
    const page = 'Lon\tLat\tLon\tLat\n11.90120\t49.70121\t11.95120\t49.75121';
    expect(readTexts(page)).toEqual(['49.70121, 11.90120', '49.75121, 11.95120']);
  });
});

describe('labelled values', () => {
  it.each([
    'Latitude\n38.88951°\nLongitude\n-77.03531°',
    'Lat: 38.88951\nAlt: 120 m\nLon: -77.03531',
    'Longitude\t-77.03531\nAltitude\t120 m\nLatitude\t38.88951',
    'Lat: 38.8895l\nLon: -77.O3531',
    'Lat: 38.88951 Lon: -77.O3531',
  ])('reads %j', (page) => {
    expect(readTexts(page)).toEqual(['38.88951, -77.03531']);
  });

  it('takes the hemispheres from the labels', () => {
    expect(readTexts('Lat (S): 33.45120\nLong (W): 70.66931')).toEqual(['33.45120°S 70.66931°W']);
  });

  it('locates a value after its label', () => {
    expect(scanPage('Lat: 38.8895l\nLon: -77.O3531').matches[0].sources).toMatchObject([
      { start: 5, end: 13 },
      { start: 5, end: 14 },
    ]);
  });

  it('does not propose an axis label as the name', () => {
    expect(scanPage('Breite 49,70121\nLänge 11,90120').matches).toMatchObject([{ label: undefined }]);
  });
});

describe('values of different points', () => {
  it('pairs each column of two stacked coordinates', () => {
    const page = "Start\tEnd\nN38°53.370'\tN38°55.370'\nW77°02.118'\tW77°04.118'";
    expect(readTexts(page)).toEqual(['N38°53.370′ W77°02.118′', 'N38°55.370′ W77°04.118′']);
  });

  it.each(['Lat\tLon\n38.88951\t\n\t-77.05531', 'CP 1\nLat 38.88951\nLon ###\nCP 2\nLat ###\nLon -77.05531'])(
    'does not pair the remains of two points in %j',
    (page) => {
      expect(readTexts(page)).toEqual([]);
    },
  );

  it('has low confidence when a label lacks its counterpart', () => {
    const page = 'Lon -77.03531\nLat 38.90951\nLon -77.05531';
    expect(scanCaptures([page, page])).toMatchObject([{ confidence: 'low', marks: [] }]);
  });
});

import { parseCoordinates } from '../../../../src/lib/coordinates';

const WASHINGTON = { latitude: 38.89, longitude: -77.03 };

function readTexts(input: string): string[] {
  return parseCoordinates(input, { referencePosition: WASHINGTON }).matches.map(({ text }) => text);
}

describe('latitude and longitude', () => {
  it.each([
    ['lat 51.5, lon −0.12 WGS84', '51.5, -0.12'],
    ['45, 26', '45, 26'],
    ['meet at 51.507, 0.128 tomorrow', '51.507, 0.128'],
    ['40.7128 N, -74.0060', '40.7128, -74.0060'],
    ['40.5N-74.2W', '40.5°N 74.2°W'],
    ['CP 2 N 52.1234 E 4.5678', 'N52.1234° E4.5678°'],
    ['3 52.49766N 4.5781E', '52.49766°N 4.5781°E'],
    ['N 52.49.766 E 004.57.810', 'N52°49.766′ E004°57.810′'],
    ["52°49'.766N 004°57'.810E", '52°49.766′N 004°57.810′E'],
    ['$GPGGA,123519,4807.038,N,01131.000,E,1,08', '48°07.038′N 011°31.000′E'],
    ['+161108+0994019/', '16°11′08″, 099°40′19″'],
    [`40°N 74°30'W`, '40°N 74°30′W'],
    ['48 degrees 51 minutes north, 2 degrees 21 minutes east', '48°51′N 2°21′E'],
    [`48o51'24"N 2*21'08"E`, '48°51′24″N 2°21′08″E'],
    ['51.5 lat, 0.12 long', '51.5, 0.12'],
    ['Lon/Lat: 0.12, 51.5', '51.5, 0.12'],
    ['<wpt lat="51.5" lon="-0.12">', '51.5, -0.12'],
    ['{"type":"Point","coordinates":[15.2093,-33.8688]}', '-33.8688, 15.2093'],
    ['Breite: 52,5163 Länge: 13,3777', '52.5163, 13.3777'],
    ['-34,6037,-58,3816', '-34.6037, -58.3816'],
    ['북위 37도 33분 59초, 동경 126도 58분 41초', 'N37°33′59″ E126°58′41″'],
    ['41°0′K 28°58′D', '41°0′N 28°58′E'],
    ['۳۵٫۶۸۹۲, ۵۱٫۳۸۹۰', '35.6892, 51.3890'],
  ])('reads %s', (input, expected) => expect(readTexts(input)).toEqual([expected]));
});

describe('grids', () => {
  it.each([
    ['18S UJ 234 87 064 83', '18S UJ 23487 06483'],
    ['18S,UJ,23487,06483', '18S UJ 23487 06483'],
    ['18S UJ E 23487 N 06483', '18S UJ 23487 06483'],
    ['MGRS18SUJ23480648', '18S UJ 2348 0648'],
    ['18S UJ 2306 2 pax', '18S UJ 23 06'],
    ['a UJ 2348 0648', '18S UJ 2348 0648'],
    ['Zone 18 North, Easting 323487, Northing 4306483', '18S 323487 4306483'],
    ['UTM 18 E 323487 N 4306483', '18S 323487 4306483'],
    ['18S 323.487 4.306.483', '18S 323487 4306483'],
    ['18S 4306483N 323487E', '18S 323487 4306483'],
    ['323487mE 4306483mN Zone 18S', '18S 323487 4306483'],
    ['18S03234874306483', '18S 0323487 4306483'],
    ['UPS North E 2000000 N 2100000', 'Z 2000000 2100000'],
    ['OS grid ref SU123456', 'SU 123 456'],
    ['GEOREF: GJNJ 57 53', 'GJNJ 57 53'],
    ['Locator: FM 18 lv', 'FM18lv'],
    ['QTH IO91 at noon', 'IO91'],
  ])('reads %s', (input, expected) => expect(readTexts(input)).toEqual([expected]));
});

describe('links', () => {
  it.each([
    ['https://www.google.com/maps/place/Hut/@19.41,-155.5,14z/data=!8m2!3d19.4111!4d-155.5077', '19.4111, -155.5077'],
    ["https://www.google.com/maps/place/38%C2%B053'22%22N+77%C2%B002'07%22W/@38.8,-77.1,17z", '38°53′22″N 77°02′07″W'],
    ['https://www.openstreetmap.org/?mlat=51.5&mlon=-0.12#map=15/51.4/-0.13', '51.5, -0.12'],
    ['https://www.bing.com/maps?cp=47.6~-122.3&lvl=11', '47.6, -122.3'],
    ['https://yandex.ru/maps/?ll=37.6173%2C55.7558&z=10', '55.7558, 37.6173'],
    ['see (https://maps.apple.com/?ll=41.4,-7.8&q=100%).', '41.4, -7.8'],
    ['geo:51,0', '51, 0'],
  ])('reads %s', (input, expected) => expect(readTexts(input)).toEqual([expected]));
});

describe('other text', () => {
  it.each([
    '12:30, 14:45',
    '11.30-12.45',
    '26,50',
    '06 12 34 56 78',
    '555-0123',
    '19 MAR 26 1430',
    'Date 2026-03-24 UTC 0625',
    'Order 12345678',
    'TEAM 1234 ready',
    'freqs 45.575, 87.075',
    'tx 46.5625, 87.1250',
    '10.0.0.1 10.0.0.2',
    '45%, 26%',
    'temp -3.5, 12.2',
  ])('finds no coordinate in %s', (input) => expect(readTexts(input)).toEqual([]));

  it.each([
    `N 12° 41.622' E 44° 52.2G8'`,
    `38°27'14"N 142°08'O3"W`,
    `21°46'40.5°N 46°06'04.5"E`,
    `62°52 29'N 159°34 45'W`,
    '23.3213° N, l23.3984° W',
  ])('does not read the valid part of the mistyped %s', (input) => expect(readTexts(input)).toEqual([]));
});

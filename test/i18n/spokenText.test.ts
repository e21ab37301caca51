import { createI18n } from '../../src/i18n/createI18n';
import { createSpokenText } from '../../src/i18n/spokenText';

const { speakGrid, speakRangeAndBearing } = createSpokenText(createI18n(), 'metric');

it.each([
  ['18S UJ 06 90', 'one eight Sierra, Uniform Juliet, zero six, nine zero'],
  ['FM18lv', 'Foxtrot Mike one eight Lima Victor'],
  ['38.8°S 77.0°W', 'three eight decimal eight degrees south, seven seven decimal zero degrees west'],
  ['8°53′22″N', 'eight degrees five three minutes two two seconds north'],
  ['E -40 N 7', 'Echo, minus four zero, November, seven'],
])('speaks %s', (text, expected) => {
  expect(speakGrid(text)).toBe(expected);
});

it('speaks a bearing digit by digit, with its unit and north', () => {
  expect(speakRangeAndBearing(1360, { value: 849, digits: '0849', unit: 'mil', north: 'grid' })).toBe(
    '1.36 kilometres, bearing zero eight four nine mils grid.',
  );
});

it('speaks a round range without decimals', () => {
  expect(speakRangeAndBearing(1001, { value: 5, digits: '005', unit: 'deg', north: 'true' })).toMatch(/^1 kilometre,/);
});

import { joinCaption } from '../../src/i18n/coordinateNames';

it('omits absent items', () => {
  expect(joinCaption('MGRS', false, undefined, '', '10 m')).toBe('MGRS · 10 m');
});

it('isolates each item of an Arabic caption, so that a grid keeps its digit order', () => {
  expect(joinCaption('69933 48228', '10 م')).toBe('\u200F\u206869933 48228\u2069 · \u206810 م\u2069');
});

import { getLocationStatus, limitFixPrecision } from '../../../src/lib/location/locationStatus';
import { createFix } from '../../fakes/location';

const fix = createFix({ timeMs: 0 });

it.each([
  [null, null, 0, 'searching'],
  ['notAsked', null, 0, 'notAsked'],
  ['denied', null, 0, 'denied'],
  ['servicesOff', null, 0, 'servicesOff'],
  ['precise', null, 0, 'searching'],
  ['precise', fix, 10_000, 'fresh'],
  ['precise', fix, 10_001, 'stale'],
  ['approximate', fix, 600_000, 'approximate'],
] as const)('case %#: derives the status from access %s and the fix', (access, currentFix, nowMs, expected) => {
  expect(getLocationStatus({ access, fix: currentFix }, nowMs)).toBe(expected);
});

it.each([
  [5, 'approximate', 2],
  [1, 'approximate', 1],
  [5, 'fresh', 5],
] as const)('limits %d digits with status %s to %d', (precisionDigits, status, expected) => {
  expect(limitFixPrecision(precisionDigits, status)).toBe(expected);
});

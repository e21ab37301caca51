import { isPublicationDue } from '../../../src/lib/glance/throttle';

const PREVIOUS = { stateKey: 'guiding', timeMs: 100_000 };

describe('isPublicationDue', () => {
  it.each([
    ['the first snapshot', null, PREVIOUS, true],
    ['new figures within the interval', PREVIOUS, { ...PREVIOUS, timeMs: 104_999 }, false],
    ['new figures after the interval', PREVIOUS, { ...PREVIOUS, timeMs: 105_000 }, true],
    ['a change of state within the interval', PREVIOUS, { stateKey: 'idle', timeMs: 100_001 }, true],
    ['new figures after the clock was set back', PREVIOUS, { ...PREVIOUS, timeMs: 0 }, true],
  ])('decides on %s', (_name, previous, next, expected) => {
    expect(isPublicationDue(previous, next, 5_000)).toBe(expected);
  });
});

import type { Scene } from '../support/scene';

const LONDON = '51.5, -0.12';

function createScene(name: string, text: string, ...taps: (string | RegExp)[]): Scene {
  return {
    name: `convert-${name}`,
    async setUp({ openTab, fill, tap }) {
      await openTab('Convert');
      if (text !== '') await fill('Coordinate', text);
      for (const control of taps) await tap(control);
    },
  };
}

export const scenes: Scene[] = [
  createScene('empty', ''),
  createScene('formats', LONDON),
  createScene('datums', '60.7212, -135.0568', 'Datums'),
  createScene('local-grids', '39.93, 32.86', 'Local grids'),
  createScene('no-local-grids', '38.8895, -77.0353', 'Local grids'),
  createScene('refused', '18S AJ 234 064'),
  createScene('ambiguous', '18S 300000 4300000'),
  createScene('partial-grid', 'GR 712479'),
  {
    name: 'convert-old-position',
    async setUp({ openTab, fill, evaluate, waitForText }) {
      await openTab('Convert');
      await fill('Coordinate', 'GR 712479');
      await waitForText('30U VC 712 479');
      await evaluate(({ simulator }) =>
        simulator.setState(({ clockOffsetMs }) => ({ gps: 'searching', clockOffsetMs: clockOffsetMs + 40 * 60_000 })),
      );
      await waitForText(/your last position/);
    },
  },
  createScene('several', 'RV 30U VC 7125 4790\nLZ 30U VC 7210 4655\nCP 30U AC 721 465'),
  createScene('named-datum', '30U VC 7125 4790 ED50'),
  createScene('format-sheet', LONDON, /^Input format/),
  createScene('datum-sheet', LONDON, /^Input datum/),
  createScene('copied', LONDON, 'Copy UTM'),
  createScene('recent', LONDON, 'Datums', 'Clear'),
  createScene('recent-sheet', LONDON, 'Datums', 'Recent conversions'),
  createScene('recent-empty', '', 'Recent conversions'),
  createScene('recent-clear', LONDON, 'Datums', 'Recent conversions', 'Clear the list'),
  { ...createScene('keypad-digits', '30U VC 7125 479', '0'), settings: { isKeypadPreferred: true } },
  { ...createScene('keypad-letters', '30U', 'Letters', 'V'), settings: { isKeypadPreferred: true } },
];

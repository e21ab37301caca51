import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'keypad-coordinate-in-sheet',
    settings: { isKeypadPreferred: true },
    async setUp({ tap, fill }) {
      await tap('Go to coordinate');
      await fill('Coordinate', '30U VC 7125 479');
      await tap('0');
    },
  },
];

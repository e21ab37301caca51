import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'shell-welcome', isFirstLaunch: true },
  { name: 'shell-more', setUp: ({ openTab }) => openTab('More') },
  { name: 'shell-startup-failure', simulator: { isDatabaseBroken: true } },
  {
    name: 'shell-error-boundary',
    expectedError: /Simulated rendering error/,
    async setUp({ evaluate, navigate }) {
      await evaluate((romer) => {
        Object.defineProperty(romer.services.system, 'appVersion', {
          get() {
            throw new Error('Simulated rendering error');
          },
        });
      });
      await navigate('About');
    },
  },
];

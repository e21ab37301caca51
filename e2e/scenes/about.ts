import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'about', setUp: ({ navigate }) => navigate('About') },
  { name: 'about-licenses', setUp: ({ navigate }) => navigate('Licenses') },
  {
    name: 'about-licenses-no-match',
    async setUp({ navigate, fill }) {
      await navigate('Licenses');
      await fill('Search', 'sextant');
    },
  },
  {
    name: 'about-license-text',
    async setUp({ navigate, fill, tap }) {
      await navigate('Licenses');
      await fill('Search', 'zustand');
      await tap(/^zustand/);
    },
  },
];

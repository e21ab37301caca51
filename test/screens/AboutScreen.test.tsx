import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { createFakeSystem } from '../fakes/device';
import { pressButton, renderApp } from '../support/renderApp';

async function openAbout(options?: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await act(async () => navigationRef.navigate('About'));
}

async function searchLicenses(query: string) {
  await openAbout();
  await pressButton(/^Licences/);
  fireEvent.changeText(await screen.findByPlaceholderText('Search'), query);
}

describe('About', () => {
  it('shows the installed version', async () => {
    await openAbout({ services: { system: { ...createFakeSystem(), appVersion: '2.3.4' } } });
    expect(await screen.findByText('Version 2.3.4')).toBeVisible();
  });

  it('credits the three sources of the base map', async () => {
    await openAbout();
    expect(await screen.findByText(/OpenStreetMap contributors.*OpenMapTiles.*OpenFreeMap/s)).toBeVisible();
  });

  it('shows the licence text of a package that was searched for', async () => {
    await searchLicenses(' ZUSTAND ');
    await pressButton(/^zustand/);
    expect(await screen.findByText(/Copyright \(c\) 2019 Paul Henschel/)).toBeOnTheScreen();
  });

  it('says so when no package matches the search', async () => {
    await searchLicenses('sextant');
    expect(await screen.findByText('No software has that name')).toBeVisible();
  });
});

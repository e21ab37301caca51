import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatPosition } from '../../../src/lib/coordinates';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { createFakeRecognizer } from '../../fakes/recognizer';
import { pressButton, renderApp } from '../../support/renderApp';
import { NOTE, openScanner, pressShutter, scanPage, tickRow, waitForRoute } from './scanDriver';

type Runtime = Awaited<ReturnType<typeof renderApp>>;

function listWaypoints({ stores }: Runtime) {
  return stores.waypoints.getState().waypoints.map(({ name, position, precisionDigits, source }) => ({
    name,
    grid: formatPosition(position, { format: 'mgrs', precisionDigits }),
    source,
  }));
}

async function openSaveSheetForAll() {
  const runtime = await scanPage();
  await pressButton('Select all');
  await pressButton('Save 2 waypoints');
  return runtime;
}

describe('confirming', () => {
  it('is not possible until a row is ticked', async () => {
    await scanPage();
    expect(await screen.findByRole('button', { name: 'Use this grid' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save waypoint' })).toBeDisabled();
  });

  it('opens Convert with the ticked row', async () => {
    await scanPage();
    await tickRow('LZ');
    await pressButton('Use this grid');
    expect((await waitForRoute('Convert')).params).toEqual({ text: '30U VC 7210 4655', datumId: 'WGS84' });
  });

  it('shows the ticked row on the map', async () => {
    await scanPage();
    await tickRow('LZ');
    await pressButton('Show on map');
    expect((await waitForRoute('Map')).params).toMatchObject({ name: 'LZ' });
  });
});

describe('saving', () => {
  it('stores the rows under their names, at the written precision', async () => {
    const runtime = await openSaveSheetForAll();
    fireEvent.changeText(await screen.findByLabelText('Name 2'), 'LZ Hawk');
    await pressButton('Save');
    await screen.findByText('2 waypoints saved');
    expect(listWaypoints(runtime)).toEqual([
      { name: 'CP 1', grid: '30U VC 7125 4790', source: 'scan' },
      { name: 'LZ Hawk', grid: '30U VC 7210 4655', source: 'scan' },
    ]);
  });

  it('stores the rows once on a double tap', async () => {
    const runtime = await openSaveSheetForAll();
    const saveButton = await screen.findByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('2 waypoints saved');
    expect(listWaypoints(runtime)).toHaveLength(2);
  });

  it('stores nothing while one name is empty', async () => {
    const runtime = await openSaveSheetForAll();
    fireEvent.changeText(await screen.findByLabelText('Name 2'), ' ');
    await pressButton('Save');
    expect(await screen.findByText('Enter a name.')).toBeVisible();
    expect(listWaypoints(runtime)).toEqual([]);
  });

  it('keeps the typed names when the write fails', async () => {
    const runtime = await openSaveSheetForAll();
    fireEvent.changeText(await screen.findByLabelText('Name 2'), 'LZ Hawk');
    runtime.services.databaseFile.setReadOnly(true);
    await pressButton('Save');
    expect(await screen.findByText('Could not save. Try again.')).toBeVisible();
    expect(screen.getByLabelText('Name 2')).toHaveDisplayValue('LZ Hawk');
  });

  it('stays open while unsaved rows remain', async () => {
    await scanPage();
    await tickRow('CP 1');
    await pressButton('Save waypoint');
    await pressButton('Save');
    expect(await screen.findByText('Saved')).toBeVisible();
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  it('offers the map after it has closed', async () => {
    await openSaveSheetForAll();
    await pressButton('Save');
    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).not.toBe('Scan'));
    await pressButton('Show on map');
    await waitFor(() => expect(navigationRef.getCurrentRoute()?.params).toMatchObject({ name: 'CP 1' }));
  });
});

describe('scanning for a field', () => {
  it('fills the field with the one row that was ticked last', async () => {
    await renderApp({ services: { recognizer: createFakeRecognizer({ results: [NOTE] }) } });
    await act(async () => navigationRef.navigate('WaypointEditor', {}));
    await pressButton('Scan');
    await pressShutter();
    await tickRow('CP 1');
    await tickRow('LZ');
    await pressButton('Use this grid');
    expect(await screen.findByDisplayValue('30U VC 7210 4655')).toBeVisible();
  });

  it('returns several rows in page order', async () => {
    const { stores } = await openScanner([NOTE], {}, { mode: 'pickMany' });
    const result = stores.scanRequest.getState().openRequest();
    await pressShutter();
    await tickRow('LZ');
    await tickRow('CP 1');
    await pressButton('Use 2 coordinates');
    expect((await result).map(({ name }) => name)).toEqual(['CP 1', 'LZ']);
  });

  it('returns nothing when the user leaves', async () => {
    const { stores } = await openScanner([NOTE], {}, { mode: 'pickOne' });
    const result = stores.scanRequest.getState().openRequest();
    await pressShutter();
    await tickRow('LZ');
    await pressButton('Back');
    expect(await result).toEqual([]);
  });
});

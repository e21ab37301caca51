import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeLocation } from '../fakes/location';
import { SITE_GRID, SURVEY_DATUM } from '../support/referenceSystems';
import { openMoreRow, pressButton, renderApp } from '../support/renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

const WHITEHORSE = { latitude: 60.72, longitude: -135.05 };

async function openSettings(options?: RenderOptions) {
  const runtime = await renderApp(options);
  await openMoreRow('Settings');
  return runtime;
}

async function pressOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function expectRowToShow(title: string, summary: string) {
  await waitFor(() => expect(screen.getByRole('button', { name: title })).toHaveTextContent(summary, { exact: false }));
}

async function fillFields(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('settings', () => {
  it.each([
    ['Format', 'UTM', { format: 'utm' }],
    ['Precision', '100 m', { precisionDigits: 3 }],
    ['Datum', 'ED50 · Greece', { datumId: 'EPSG:1140' }],
    ['Units', 'Feet and miles', { unitSystem: 'imperial' }],
    ['North reference', 'Magnetic', { northReference: 'magnetic' }],
    ['Angle unit', 'Mils', { angleUnit: 'mil' }],
    ['Night mode', 'Red', { nightMode: 'red' }],
    ['Language', 'English', { language: 'en' }],
  ])('stores a new %s and shows it on its row', async (title, optionLabel, expectedSettings) => {
    const { stores } = await openSettings();
    await pressButton(new RegExp(`^${title}`));
    await pressOption(new RegExp(`^${optionLabel}`));
    await expectRowToShow(title, optionLabel);
    expect(stores.settings.getState().settings).toMatchObject(expectedSettings);
  });

  it('turns voice guidance on', async () => {
    await openSettings();
    fireEvent.press(await screen.findByRole('switch', { name: 'Voice guidance' }));
    expect(await screen.findByRole('switch', { name: 'Voice guidance', checked: true })).toBeVisible();
  });

  it('reports a setting that could not be stored', async () => {
    const { services } = await openSettings();
    services.databaseFile.setReadOnly(true);
    fireEvent.press(await screen.findByRole('switch', { name: 'Voice guidance' }));
    expect(await screen.findByText('Could not save. Try again.')).toBeOnTheScreen();
  });

  it('lists every region around the position directly after WGS 84', async () => {
    await openSettings({ services: { location: createFakeLocation({ fix: { position: WHITEHORSE } }) } });
    await pressButton(/^Datum/);
    await screen.findByText('Around this position');
    const [, firstRegion, secondRegion] = screen.getAllByRole('radio');
    expect(firstRegion).toHaveTextContent(/NAD27 · Alaska/);
    expect(secondRegion).toHaveTextContent(/NAD27 · Canada/);
  });

  it("flags a position outside the datum's area", async () => {
    await openSettings({ settings: { datumId: 'EPSG:1172' } });
    expect(await screen.findByText(/outside the area of NAD27 · Canada/)).toBeVisible();
  });

  it('says when MGRS uses the old row letters', async () => {
    await openSettings({ settings: { datumId: 'EPSG:1172' } });
    expect(await screen.findByText(/uses the old row letters/)).toBeVisible();
  });

  it('says when the format does not cover the position', async () => {
    const location = createFakeLocation({ fix: { position: WHITEHORSE } });
    await openSettings({ services: { location }, settings: { format: 'bng' } });
    expect(await screen.findByText(/British grid does not cover this position/)).toBeVisible();
  });
});

describe('custom datums', () => {
  async function fillNewDatum(shiftX: string) {
    const runtime = await openSettings();
    await pressButton(/^Custom datums/);
    await pressButton('Add datum');
    await pressButton(/^Ellipsoid/);
    await pressOption(/^Clarke 1880/);
    await fillFields({ Name: 'Arc 1960', 'Shift X': shiftX, 'Shift Y': '−6', 'Shift Z': '-302,5' });
    return runtime;
  }

  it('saves a 3-parameter datum and lists it', async () => {
    const { stores } = await fillNewDatum('-160');
    await pressButton('Save');
    await expectRowToShow('Arc 1960', 'Clarke 1880');
    expect(stores.referenceSystems.getState().customDatums).toMatchObject([{ parameters: [-160, -6, -302.5] }]);
  });

  it('names the range of a translation beyond it', async () => {
    await fillNewDatum('2500');
    await pressButton('Save');
    expect(await screen.findByText('Enter a value from -2000 to 2000.')).toBeVisible();
  });

  it('keeps the typed values when the write fails', async () => {
    const { services } = await fillNewDatum('-160');
    services.databaseFile.setReadOnly(true);
    await pressButton('Save');
    await screen.findByText('Could not save. Try again.');
    expect(screen.getByLabelText('Shift X')).toHaveDisplayValue('-160');
  });

  it('asks before discarding typed values', async () => {
    await fillNewDatum('-160');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('states the consequences before deleting a datum in use, and then switches to WGS 84', async () => {
    const { stores } = await openSettings({
      seed: async (runtime) => {
        const { saveDatum, saveLocalGrid } = runtime.stores.referenceSystems.getState();
        const datumId = await saveDatum(SURVEY_DATUM);
        await saveLocalGrid({ ...SITE_GRID, datumId });
        await runtime.stores.settings.getState().update({ datumId });
      },
    });
    await pressButton(/^Custom datums/);
    await pressButton(/^Survey 1936/);
    await pressButton('Delete');
    await screen.findByText(/switch to WGS\s84.*deleted too: Quarry grid/s);
    await pressButton('Delete');
    expect(await screen.findByText('No custom datums')).toBeVisible();
    expect(stores.settings.getState().settings.datumId).toBe('WGS84');
  });
});

describe('local grids', () => {
  it('adds a preset and makes it the format', async () => {
    const { stores } = await openSettings();
    await pressButton(/^Local grids/);
    await pressButton('Add a preset');
    fireEvent.press(await screen.findByText('ED50 / TM30'));
    await pressButton('Save');
    await pressButton('Use it');
    await waitFor(() => expect(stores.settings.getState().settings.format).toBe('local'));
    await expectRowToShow('ED50 / TM30', 'In use');
  });

  it('saves a grid from parameters', async () => {
    const { stores } = await openSettings();
    await pressButton(/^Local grids/);
    await pressButton('Enter parameters');
    await pressButton(/^Datum/);
    await pressOption(/^WGS 84/);
    await fillFields({ Name: 'Site', 'Central meridian': '-3' });
    await pressButton('Save');
    await screen.findByText('Site saved');
    expect(stores.referenceSystems.getState().localGrids).toMatchObject([
      { centralMeridianDeg: -3, falseEastingM: 500_000 },
    ]);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { BUILT_IN_DATUMS } from '../../../src/lib/geodesy';
import { createFakeClock } from '../../fakes/device';
import { createFakeLocation } from '../../fakes/location';
import { chooseOption, enterCoordinate, openConvert } from '../../support/convert';
import { pressButton } from '../../support/renderApp';

function getField() {
  return screen.getByLabelText('Coordinate');
}

async function openNightKeypad() {
  await openConvert({ settings: { nightMode: 'red' } });
  fireEvent(getField(), 'focus');
}

function pressKeys(...names: string[]) {
  names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));
}

describe('CoordinateInput', () => {
  it('names the cause of a refusal', async () => {
    await openConvert();
    enterCoordinate('18S AJ 234 064');
    expect(screen.getByRole('alert')).toHaveTextContent(/Square AJ is not in zone 18S/);
  });

  it('names the limit of a text that is too long', async () => {
    await openConvert();
    enterCoordinate('1'.repeat(20_001));
    expect(screen.getByRole('alert')).toHaveTextContent(/20,000 characters/);
  });

  it('gives no result for an ambiguous coordinate until a reading is chosen', async () => {
    await openConvert();
    enterCoordinate('18S 300000 4300000');
    expect(screen.queryByRole('button', { name: 'Copy MGRS' })).toBeNull();

    await chooseOption(/hemisphere/);
    expect(screen.getByText(/^51\.4158\d\d°S/)).toBeVisible();
  });

  it('shows the zone and square that complete a partial grid', async () => {
    await openConvert();
    enterCoordinate('GR 712479');
    expect(await screen.findByText('30U VC was added from a nearby position.')).toBeVisible();
  });

  it('warns when a partial grid is completed from an old fix', async () => {
    const timeMs = createFakeClock().getNowMs() - 40 * 60_000;
    await openConvert({ services: { location: createFakeLocation({ fix: { timeMs } }) } });
    enterCoordinate('GR 712479');
    expect(await screen.findByText(/your last position is 40\smin old/)).toBeVisible();
  });

  it('reads a copied local grid reference on the grid that it names', async () => {
    await openConvert();
    enterCoordinate('E 530591 N 179571 (OSGB36 / British National Grid)');
    expect(await screen.findByText('TQ 30591 79571')).toBeVisible();
  });

  it('gives no result for text that names another region of the input datum', async () => {
    const alaska = BUILT_IN_DATUMS.find(({ name, region }) => name === 'NAD27' && region === 'alaska');
    await openConvert({ settings: { datumId: alaska?.id } });
    enterCoordinate('60.7212°N 135.0568°W (NAD27 · Canada)');
    expect(await screen.findByText('The text names the datum NAD27 · Canada.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Copy MGRS' })).toBeNull();
  });

  it('reports an invalid coordinate beside a valid one', async () => {
    await openConvert();
    enterCoordinate('18S UJ 234 064 then 18S AJ 234 064');
    expect(screen.getByText('Square AJ is not in zone 18S.')).toBeVisible();
  });

  it('reads the text on the chosen input datum', async () => {
    await openConvert();
    enterCoordinate('51.499489, -0.118393');
    await pressButton('Input datum: WGS 84');
    await chooseOption(/^OSGB36 · Great Britain$/);
    expect(await screen.findByText('TQ 30591 79571')).toBeVisible();
  });

  it('asks for the region of a datum that the text names', async () => {
    await openConvert();
    enterCoordinate('51.499489, -0.118393 OSGB36');
    expect(screen.queryByRole('button', { name: 'Copy MGRS' })).toBeNull();

    await pressButton('Choose datum');
    await chooseOption(/^OSGB36 · Great Britain$/);
    expect(await screen.findByText('TQ 30591 79571')).toBeVisible();
  });

  it('keeps the datum of entered text when the datum in Settings changes', async () => {
    const { stores } = await openConvert();
    enterCoordinate('51.5, -0.12');
    await act(() => stores.settings.getState().update({ datumId: 'EPSG:1314' }));
    expect(screen.getByRole('button', { name: 'Input datum: WGS 84' })).toBeVisible();
  });

  it('returns to the datum in Settings when an example is cleared', async () => {
    await openConvert({ settings: { datumId: 'EPSG:1314' } });
    await pressButton(/Decimal degrees$/);
    await pressButton('Clear');
    expect(screen.getByRole('button', { name: 'Input datum: OSGB36 · Great Britain' })).toBeVisible();
  });

  it('refuses text that does not fit the forced format', async () => {
    await openConvert();
    enterCoordinate('51.5, -0.12');
    await pressButton('Input format: Decimal degrees');
    await chooseOption(/^MGRS/);
    expect(await screen.findByText(/This looks like Decimal degrees/)).toBeVisible();
  });
});

describe('the keypad', () => {
  it('replaces the system keyboard in a night theme', async () => {
    await openNightKeypad();
    expect(getField()).toHaveProp('showSoftInputOnFocus', false);
    expect(screen.queryByRole('button', { name: 'Use the system keyboard' })).toBeNull();
  });

  it('types digits and letters', async () => {
    await openNightKeypad();
    pressKeys('3', '0', 'Letters', 'U', 'Space', 'V', 'C', 'Digits', '7', '4');
    expect(getField()).toHaveDisplayValue('30U VC74');
  });

  it('corrects a digit in the middle of the text', async () => {
    await openNightKeypad();
    pressKeys('1', '9', '3', 'Move cursor left', 'Delete character', '2');
    expect(getField()).toHaveDisplayValue('123');
  });

  it('ignores a late cursor report between two keys', async () => {
    await openNightKeypad();
    pressKeys('1', '2');
    fireEvent(getField(), 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
    pressKeys('3');
    expect(getField()).toHaveDisplayValue('123');
  });

  it('can be chosen in a day theme', async () => {
    await openConvert();
    await pressButton('Use the keypad');
    fireEvent(getField(), 'focus');
    expect(await screen.findByRole('button', { name: 'Use the system keyboard' })).toBeVisible();
  });
});

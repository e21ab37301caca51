import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { spellGrid } from '../../../src/lib/coordinates';
import { createPendingRecognition, FAKE_PAGE_LAYOUT } from '../../fakes/recognizer';
import { pressButton } from '../../support/renderApp';
import { editRow, findReading, NOTE, openScanner, scanPage, tickRow, waitForRoute } from './scanDriver';

const MISREAD_LINE = ['CP 1 30U VC 7185 4790'];
const CORRECT_LINE = ['CP 1 30U VC 7135 4790'];

describe('a row', () => {
  it('shows the crop, the format, the precision and the range', async () => {
    await scanPage();
    expect(await screen.findByRole('img', { name: 'Photo of CP 1' })).toBeVisible();
    // From 69933 48228 to 71255 47905: 1,322 m east and 323 m south.
    expect(screen.getByText(/^MGRS · 10.m · 1\.36.km from you, 104°.G$/)).toBeVisible();
  });

  it('is a clear read when three photos agree', async () => {
    await scanPage([CORRECT_LINE]);
    expect(await screen.findByText('Clear read')).toBeVisible();
  });

  it('is never a clear read from one library photo', async () => {
    await openScanner([CORRECT_LINE]);
    await pressButton('Choose a photo');
    expect(await screen.findByText('Check the digits')).toBeVisible();
  });

  it('names a repaired character', async () => {
    await scanPage([['LZ 30U VC 721O 4655']]);
    expect(await screen.findByText('Check 1 digit')).toBeVisible();
    expect(screen.getByText('Letter O read as digit 0')).toBeVisible();
  });

  it('names the part that completes a partial grid', async () => {
    await scanPage([['Grid VC 712 479']]);
    expect(await screen.findByText('30U added from a nearby position')).toBeVisible();
  });

  it('flags a distant coordinate and keeps it usable', async () => {
    await scanPage([['Base 18S UJ 2348 0648']]);
    expect(await screen.findByText('Far from you')).toBeVisible();
    await tickRow('Base');
    expect(screen.getByRole('button', { name: 'Use this grid' })).toBeEnabled();
  });

  it('changes to a disputed reading in one tap', async () => {
    await scanPage([CORRECT_LINE, MISREAD_LINE, CORRECT_LINE]);
    await pressButton(`Change to ${spellGrid('30U VC 7185 4790')}`);
    await pressButton('Use this grid');
    expect((await waitForRoute('Convert')).params).toMatchObject({ text: '30U VC 7185 4790' });
  });

  it('is selected by a tap on its box', async () => {
    await scanPage();
    // The view has the size of the fake photo, so view and photo coordinates are equal.
    const layout = { x: 0, y: 0, width: 1200, height: 1600 };
    fireEvent(await screen.findByRole('img', { name: 'Scanned photo' }), 'layout', { nativeEvent: { layout } });
    const secondGrid = { state: State.ACTIVE, x: 400, y: FAKE_PAGE_LAYOUT.topPx + 2.2 * FAKE_PAGE_LAYOUT.linePitchPx };
    // Gesture handlers are updated asynchronously after a render.
    await act(() => new Promise((resolve) => setImmediate(resolve)));
    act(() => fireGestureHandler(getByGestureTestId('scan-photo-tap'), [secondGrid]));
    expect(screen.getByRole('checkbox', { name: 'LZ' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'CP 1' })).not.toBeChecked();
  });
});

describe('later photos', () => {
  async function scanWithPendingPhotos() {
    const recognition = createPendingRecognition();
    await scanPage([MISREAD_LINE, recognition.promise]);
    await findReading('30U VC 7185 4790');
    return () => act(async () => recognition.resolve(CORRECT_LINE));
  }

  async function confirmText() {
    await pressButton('Use this grid');
    return ((await waitForRoute('Convert')).params as { text: string }).text;
  }

  it('outvote a misread digit', async () => {
    const finishPhotos = await scanWithPendingPhotos();
    await finishPhotos();
    await tickRow('CP 1');
    expect(await confirmText()).toBe('30U VC 7135 4790');
  });

  it('leave a selected row unchanged and say that they disagree', async () => {
    const finishPhotos = await scanWithPendingPhotos();
    await tickRow('CP 1');
    await finishPhotos();
    expect(screen.getByText('Photos disagree')).toBeVisible();
    expect(await confirmText()).toBe('30U VC 7185 4790');
  });

  it('leave an edited row unchanged', async () => {
    const finishPhotos = await scanWithPendingPhotos();
    await editRow('CP 1', '30U VC 7165 4790');
    await finishPhotos();
    expect(await confirmText()).toBe('30U VC 7165 4790');
  });
});

describe('editing', () => {
  it('keeps the crop in view', async () => {
    await scanPage();
    await pressButton('Edit LZ');
    expect(await screen.findByLabelText('Coordinate')).toHaveDisplayValue('30U VC 7210 4655');
    expect(screen.getByRole('img', { name: 'Photo of LZ' })).toBeVisible();
  });

  it('gives the reason why a candidate is invalid, and does not let it be used', async () => {
    await scanPage([['CP 2 30U VC 7125 479']]);
    expect(await screen.findByText(/same number of digits/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Use this grid' })).toBeDisabled();
  });

  it('makes an invalid candidate usable', async () => {
    await scanPage([['CP 2 30U VC 7125 479']]);
    await editRow('CP 2', '30U VC 7125 4790');
    expect(await screen.findByRole('checkbox', { name: 'CP 2' })).toBeChecked();
  });

  it('adds a typed coordinate to the list', async () => {
    await scanPage([NOTE]);
    await pressButton('Type a coordinate');
    fireEvent.changeText(await screen.findByLabelText('Coordinate'), '30U VC 7000 4800');
    await pressButton('Add');
    expect(await screen.findByText('3 coordinates found')).toBeVisible();
  });

  it.each(['Back', 'Scan again'])('asks before %s discards a correction', async (buttonName) => {
    await scanPage();
    await editRow('LZ', '30U VC 7216 4655');
    await pressButton(buttonName);
    await pressButton('Keep editing');
    expect(await findReading('30U VC 7216 4655')).toBeVisible();
  });
});

describe('a datum named on the page', () => {
  const PAGE = ['Datum ED50', 'Bridge 30U 471250 5747900'];

  it('must be accepted or declined before anything is confirmed', async () => {
    await scanPage([PAGE]);
    expect(await screen.findByText(/This page names ED50/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Use this grid' })).toBeNull();
  });

  it.each([
    [/^Use ED50/, 'EPSG:1133'],
    [/^Keep WGS 84/, 'WGS84'],
  ])('after %s, Convert reads the text on %s', async (buttonName, datumId) => {
    await scanPage([PAGE]);
    await pressButton(buttonName);
    await pressButton('Use this grid');
    expect((await waitForRoute('Convert')).params).toEqual({ text: '30U 471250 5747900', datumId });
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeCamera } from '../../fakes/camera';
import { createFakeImages } from '../../fakes/images';
import { createPendingRecognition } from '../../fakes/recognizer';
import { pressButton, renderApp } from '../../support/renderApp';
import { findReading, NOTE, openScanner, scanPage, waitForRoute } from './scanDriver';

describe('camera access', () => {
  it('gives its reason, and starts the camera once the user allows it', async () => {
    await openScanner([NOTE], { services: { camera: createFakeCamera({ permission: 'askable' }) } });
    expect(await screen.findByText(/Photos stay on this phone/)).toBeVisible();
    await pressButton('Allow camera');
    expect(await screen.findByRole('button', { name: 'Read coordinates' })).toBeVisible();
  });

  it('links to the settings after the user refuses', async () => {
    const camera = createFakeCamera({ permission: 'askable', requestedPermission: 'denied' });
    const { services } = await openScanner([NOTE], { services: { camera } });
    await pressButton('Allow camera');
    await pressButton('Open settings');
    expect(services.system.openSettings).toHaveBeenCalled();
  });

  it('starts the camera on return from the settings', async () => {
    const camera = createFakeCamera({ permission: 'denied' });
    const { services } = await openScanner([NOTE], { services: { camera } });
    act(() => services.appState.setInForeground(false));
    camera.setPermission('granted');
    act(() => services.appState.setInForeground(true));
    expect(await screen.findByRole('button', { name: 'Read coordinates' })).toBeVisible();
  });

  it('reads a library photo on a device without a camera', async () => {
    await openScanner([NOTE], { services: { camera: createFakeCamera({ isAvailable: false }) } });
    await screen.findByText('No camera');
    await pressButton('Choose a photo');
    expect(await screen.findByText('2 coordinates found')).toBeVisible();
  });
});

describe('viewfinder', () => {
  it('zooms in steps', async () => {
    const { services } = await openScanner();
    await pressButton('Zoom in');
    await pressButton('Zoom in');
    expect(services.camera.getViewProps()?.zoom).toBe(0.5);
  });

  it('lights the torch only on a press', async () => {
    const { services } = await openScanner();
    expect(services.camera.getViewProps()?.isTorchOn).toBe(false);
    await pressButton('Turn torch on');
    expect(services.camera.getViewProps()?.isTorchOn).toBe(true);
  });

  it('asks before lighting the torch in night mode', async () => {
    const { services } = await openScanner([NOTE], { settings: { nightMode: 'red' } });
    await pressButton('Turn torch on');
    await screen.findByText('Turn on the torch?');
    expect(services.camera.getViewProps()?.isTorchOn).toBe(false);
    await pressButton('Turn torch on');
    await waitFor(() => expect(services.camera.getViewProps()?.isTorchOn).toBe(true));
  });

  it('does not relight the torch on return from the background', async () => {
    const { services } = await openScanner();
    await pressButton('Turn torch on');
    await act(async () => services.appState.setInForeground(false));
    await act(async () => services.appState.setInForeground(true));
    expect(services.camera.getViewProps()?.isTorchOn).toBe(false);
  });

  it('releases the camera once the photos are taken', async () => {
    const { services } = await scanPage();
    await screen.findByText('2 coordinates found');
    expect(services.camera.getViewProps()).toBeUndefined();
  });
});

describe('a scan without results', () => {
  it('returns to the viewfinder on Cancel and ignores the late result', async () => {
    const recognition = createPendingRecognition();
    await scanPage([recognition.promise]);
    await pressButton('Cancel');
    await act(async () => recognition.resolve(NOTE));
    expect(screen.getByRole('button', { name: 'Read coordinates' })).toBeVisible();
    expect(screen.queryByText('2 coordinates found')).toBeNull();
  });

  it('shows the recognised text when it holds no coordinates', async () => {
    await scanPage([['Radio 155.160']]);
    expect(await screen.findByText('No coordinates found')).toBeVisible();
    expect(screen.getByText('Radio 155.160')).toBeVisible();
  });

  it('waits for later photos before saying that there are none', async () => {
    const recognition = createPendingRecognition();
    await scanPage([['blur'], recognition.promise]);
    expect(screen.getByText('Reading the page…')).toBeVisible();
    await act(async () => recognition.resolve(NOTE));
    expect(await findReading('30U VC 7125 4790')).toBeVisible();
  });

  it('offers manual entry when recognition fails', async () => {
    await scanPage([new Error('Text recognition failed')]);
    await screen.findByText('Could not read the page');
    fireEvent.press(screen.getByText('Type a coordinate'));
    fireEvent.changeText(await screen.findByLabelText('Coordinate'), '30U VC 7125 4790');
    await pressButton('Use coordinate');
    expect((await waitForRoute('Convert')).params).toMatchObject({ text: '30U VC 7125 4790' });
  });

  it('says so when a library photo cannot be opened', async () => {
    await openScanner([NOTE], { services: { images: createFakeImages({ isDecodable: false }) } });
    await pressButton('Choose a photo');
    expect(await screen.findByText('Could not open the photo')).toBeVisible();
  });

  it('stops when the app goes to the background', async () => {
    const { services } = await scanPage([createPendingRecognition().promise]);
    await act(async () => services.appState.setInForeground(false));
    await act(async () => services.appState.setInForeground(true));
    expect(screen.getByText('Scan stopped')).toBeVisible();
  });
});

describe('photos', () => {
  it('are deleted on leaving', async () => {
    const { services } = await scanPage();
    expect(services.images.getTemporaryUris()).toHaveLength(3);
    await pressButton('Back');
    await waitFor(() => expect(services.images.getTemporaryUris()).toEqual([]));
  });

  it('are deleted on scanning again', async () => {
    const { services } = await scanPage();
    await pressButton('Scan again');
    await waitFor(() => expect(services.images.getTemporaryUris()).toEqual([]));
  });

  it('that a killed process left behind are deleted at the next launch', async () => {
    const images = createFakeImages({ leftoverUris: ['file:///cache/Camera/old.jpg'] });
    await renderApp({ services: { images } });
    expect(images.getTemporaryUris()).toEqual([]);
  });
});

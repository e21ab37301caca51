import { Resvg } from '@resvg/resvg-js';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import decodeQrCode from 'jsqr';
import Svg, { Path, Rect } from 'react-native-svg';

import { readScannedCode } from '../../src/lib/qr/scannedCode';
import type { WaypointDraft } from '../../src/lib/waypoints';
import { navigationRef } from '../../src/navigation/navigationRef';
import { openMoreRow, pressButton, renderApp } from '../support/renderApp';
import { readSharingFixture } from '../support/sharing';
import type { RuntimeOptions } from '../support/startRuntime';

const POSITION = { latitude: 51.884016512345674, longitude: -3.4368374123456785 };
/** The width of the code in a 720p camera frame that it fills. */
const IMAGE_WIDTH_PX = 720;

function createDrafts(count: number, name = 'CP'): WaypointDraft[] {
  return Array.from({ length: count }, (_, index) => ({ name: `${name} ${index}`, position: POSITION }));
}

async function showCode(drafts: WaypointDraft[], options?: RuntimeOptions) {
  const { stores } = await renderApp({
    ...options,
    seed: (runtime) => runtime.stores.waypoints.getState().createWaypoints(drafts),
  });
  const waypointIds = stores.waypoints.getState().waypoints.map(({ id }) => id);
  await act(async () => navigationRef.navigate('QrCode', { waypointIds }));
}

/** Rasterises the shapes of the rendered code and decodes the pixels. */
function decodeRenderedCode(): string {
  const code = within(screen.getByLabelText('QR code'));
  const { viewBox } = code.UNSAFE_getByType(Svg).props;
  const { x, y, width, height, fill } = code.UNSAFE_getByType(Rect).props;
  const { d, stroke, strokeWidth } = code.UNSAFE_getByType(Path).props;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
    <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>
    <path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}"/></svg>`;
  const options = { fitTo: { mode: 'width', value: IMAGE_WIDTH_PX }, font: { loadSystemFonts: false } } as const;
  const image = new Resvg(svg, options).render();
  return decodeQrCode(new Uint8ClampedArray(image.pixels), image.width, image.height)?.data ?? '';
}

async function scanCode(text: string, seedDrafts: WaypointDraft[] = []) {
  const { services, stores } = await renderApp({
    seed: (runtime) => runtime.stores.waypoints.getState().createWaypoints(seedDrafts),
  });
  await openMoreRow('Waypoints');
  await pressButton('QR code');
  await pressButton(/^Scan QR code/);
  await screen.findByText('Point at a QR code');
  await act(async () => services.camera.showQrCode(text));
  return () => stores.waypoints.getState().waypoints;
}

describe('showing a code', () => {
  it('acceptance check 11: a waypoint scanned from its QR code has identical coordinates', async () => {
    await renderApp({ seed: ({ stores }) => stores.waypoints.getState().createWaypoints(createDrafts(1)) });
    await openMoreRow('Waypoints');
    await pressButton(/^CP 0/);
    await pressButton('More actions');
    await pressButton('Show QR code');
    const text = decodeRenderedCode();
    screen.unmount();

    const getWaypoints = await scanCode(text);
    await pressButton('Add');
    expect(getWaypoints()).toMatchObject([{ name: 'CP 0', position: POSITION }]);
  });

  it('renders a readable code for 20 long non-Latin names and says that they are shortened', async () => {
    await showCode(createDrafts(20, '北側の尾根の集合地点'.repeat(6)));
    expect(screen.getByText('Long names are shortened.')).toBeVisible();
    expect(readScannedCode(decodeRenderedCode())).toMatchObject({ waypoints: Array(20).fill({ position: POSITION }) });
  });

  it('shows "Use file export" and no code for 21 waypoints', async () => {
    await showCode(createDrafts(21));
    expect(screen.getByRole('button', { name: 'Use file export' })).toBeVisible();
    expect(screen.queryByLabelText('QR code')).toBeNull();
  });

  it('covers the code in night mode until it is tapped', async () => {
    await showCode(createDrafts(1), { settings: { nightMode: 'red' } });
    expect(screen.queryByLabelText('QR code')).toBeNull();
    await pressButton('Tap to show the code');
    expect(screen.getByLabelText('QR code')).toBeVisible();
  });
});

describe('scanning a code', () => {
  it('saves nothing without confirmation', async () => {
    const getWaypoints = await scanCode(readSharingFixture('qr-v1'));
    expect(screen.getByText('Add 2 waypoints?')).toBeVisible();
    await pressButton('Scan again');
    expect(getWaypoints()).toEqual([]);
  });

  it('skips a waypoint that is already saved', async () => {
    const existing = { name: '山頂', position: { latitude: -33.5, longitude: 151.25 } };
    const getWaypoints = await scanCode(readSharingFixture('qr-v1'), [existing]);
    await pressButton('Add');
    expect(getWaypoints().map(({ name }) => name)).toEqual(['山頂', 'Bivouac']);
  });

  it('saves a geo link under its label', async () => {
    const getWaypoints = await scanCode('geo:0,0?q=51.884,-3.4368(Summit)');
    await pressButton('Save');
    await screen.findByText('New waypoint');
    await pressButton('Save');
    expect(getWaypoints()).toMatchObject([{ name: 'Summit', position: { latitude: 51.884, longitude: -3.4368 } }]);
  });

  it('names the cause when it refuses a code', async () => {
    await scanCode('{"romer":2}');
    expect(screen.getByText(/newer version of Romer/)).toBeVisible();
  });

  it('joins the team of an invitation', async () => {
    await scanCode(readSharingFixture('invitation-v1'));
    fireEvent.changeText(screen.getByLabelText('Your name or call sign'), 'Sierra');
    await pressButton('Join team');
    expect(await screen.findByText('Sierra (you)')).toBeVisible();
  });
});

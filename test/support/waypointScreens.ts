import { screen } from '@testing-library/react-native';

import { openMoreRow, renderApp } from './renderApp';
import type { RuntimeOptions } from './startRuntime';

/** 30U VC 69385 49402, off the centre of that square (proj4). */
export const AID_POST_POSITION = { latitude: 51.8945446, longitude: -3.44490769 };
/** The centre of 30U VC 7125 4790 (proj4). */
export const CHECKPOINT_POSITION = { latitude: 51.88117762, longitude: -3.41761092 };

/** Opens the list with "Aid post" and "CP 1" in the folder "Search area B", and "Spring" on the layer "Water". */
export async function openWaypointList(options: RuntimeOptions = {}) {
  const runtime = await renderApp({
    ...options,
    async seed({ stores }) {
      const folder = await stores.folders.getState().createFolder('Search area B');
      const layer = await stores.layers.getState().createLayer('Water', 'green');
      await stores.waypoints.getState().createWaypoints([
        { name: 'Aid post', position: AID_POST_POSITION, folderId: folder.id, altitudeM: 612, source: 'averaged' },
        { name: 'CP 1', position: CHECKPOINT_POSITION, folderId: folder.id, precisionDigits: 4 },
        { name: 'Spring', position: { latitude: 51.87, longitude: -3.44 }, layerId: layer.id },
      ]);
    },
  });
  await openMoreRow('Waypoints');
  await screen.findByText('CP 1');
  return runtime;
}

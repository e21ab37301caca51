import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { createPointFeature, NO_FEATURES } from '../../src/lib/map/geoJson';
import { createMapViewService } from '../../src/platform/mapView';
import type { FilesService } from '../../src/services/files';
import type { MapViewHandle } from '../../src/services/mapView';
import { createFakeFiles } from '../fakes/files';

const mockCamera = { easeTo: jest.fn(), jumpTo: jest.fn() };

jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createHost = (testID: string) => (props: object) => createElement('View', { ...props, testID });
  return {
    Map: createHost('map'),
    GeoJSONSource: createHost('source'),
    Layer: createHost('layer'),
    Images: createHost('images'),
    Camera: function Camera({ ref }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockCamera);
      return null;
    },
  };
});

const CAMERA = { center: { latitude: 47.3, longitude: 11.4 }, zoom: 13 };

function renderMap(files: FilesService = createFakeFiles()) {
  const { MapView, MapOverlay } = createMapViewService(files);
  const ref = createRef<MapViewHandle>();
  const handlers = { onCameraChange: jest.fn(), onLongPress: jest.fn(), onLoadError: jest.fn() };
  const onPressFeature = jest.fn();
  render(
    <MapView
      ref={ref}
      baseStyle={{ version: 8, sources: {}, layers: [] }}
      initialCamera={CAMERA}
      isInteractive
      accessibilityLabel="Map"
      {...handlers}
    >
      <MapOverlay
        id="pins"
        slot="markers"
        data={NO_FEATURES}
        layers={[{ id: 'pin', type: 'circle' }]}
        onPressFeature={onPressFeature}
      />
    </MapView>,
  );
  return { ref, files, onPressFeature, ...handlers };
}

async function loadMap() {
  const map = await screen.findByTestId('map');
  fireEvent(map, 'didFinishLoadingStyle');
  return map;
}

afterEach(() => jest.clearAllMocks());

it('unpacks the glyphs before it shows the map', async () => {
  const { files } = renderMap();
  await loadMap();
  expect(await files.getSizeBytes(files.getDataUri('map/glyphs/regular/0-255.pbf'))).toBeGreaterThan(0);
});

it('unpacks nothing on the next launch', async () => {
  const { files } = renderMap();
  await loadMap();
  const write = jest.fn();
  renderMap({ ...files, write });
  await loadMap();
  expect(write).not.toHaveBeenCalled();
});

it('reports a full disk', async () => {
  const { onLoadError } = renderMap({ ...createFakeFiles(), write: () => Promise.reject(new Error('No space left')) });
  await waitFor(() => expect(onLoadError).toHaveBeenCalled());
});

it('applies a camera move that arrived before the map had loaded', async () => {
  const { ref } = renderMap();
  act(() => ref.current?.moveCamera({ ...CAMERA, zoom: 9 }, 300));
  await loadMap();
  expect(mockCamera.jumpTo).toHaveBeenCalledWith({ center: [11.4, 47.3], zoom: 9 });
});

it('translates a region change and normalises its longitude', async () => {
  const { onCameraChange } = renderMap();
  const nativeEvent = {
    center: [190, -16],
    zoom: 7,
    bearing: 0,
    pitch: 0,
    bounds: [189, -17, 191, -15],
    animated: false,
    userInteraction: true,
  };
  fireEvent(await loadMap(), 'regionIsChanging', { nativeEvent });
  expect(onCameraChange).toHaveBeenCalledWith({
    camera: { center: { latitude: -16, longitude: -170 }, zoom: 7 },
    isMoving: true,
    isUserGesture: true,
  });
});

it('ignores a region change without a camera', async () => {
  const { onCameraChange } = renderMap();
  fireEvent(await loadMap(), 'regionDidChange', { nativeEvent: {} });
  expect(onCameraChange).not.toHaveBeenCalled();
});

it('translates a long press', async () => {
  const { onLongPress } = renderMap();
  fireEvent(await loadMap(), 'longPress', { nativeEvent: { lngLat: [11.4, 47.3], point: [10, 20] } });
  expect(onLongPress).toHaveBeenCalledWith(CAMERA.center);
});

it('passes on the properties of the feature nearest to a press', async () => {
  const { onPressFeature } = renderMap();
  await loadMap();
  const features = [
    createPointFeature({ latitude: 47.301, longitude: 11.4 }, { waypointId: 'far' }),
    createPointFeature({ latitude: 47.3, longitude: 11.4002 }, { waypointId: 'near' }),
  ];
  const nativeEvent = { features, lngLat: [11.4, 47.3], point: [10, 20] };
  fireEvent(screen.getByTestId('source'), 'press', { nativeEvent, stopPropagation: jest.fn() });
  expect(onPressFeature).toHaveBeenCalledWith({ waypointId: 'near' });
});

it('reports a style that fails to load', async () => {
  const { onLoadError } = renderMap();
  fireEvent(await screen.findByTestId('map'), 'didFailLoadingMap');
  expect(onLoadError).toHaveBeenCalled();
});

it('inserts an overlay below its slot', async () => {
  renderMap();
  await loadMap();
  expect(screen.getByTestId('layer').props.beforeId).toBe('slot-markers');
});

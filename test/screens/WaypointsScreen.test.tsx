import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RangeNotice } from '../../src/features/waypoints/RangeNotice';
import { createFakeLocation, FAKE_POSITION } from '../fakes/location';
import { pressButton } from '../support/renderApp';
import { openWaypointList } from '../support/waypointScreens';
import { getNames } from '../support/waypoints';

const SAMPLE_NAMES = /^(Aid post|CP 1|Spring)$/;

function getListedNames() {
  return screen.queryAllByText(SAMPLE_NAMES).map((element) => element.props.children);
}

async function selectWaypoints(firstName: string, secondName: string) {
  fireEvent(await screen.findByText(firstName), 'longPress');
  fireEvent.press(await screen.findByText(secondName));
  await screen.findByText('2 selected');
}

describe('rows', () => {
  it('shows a grid at the precision it was entered at', async () => {
    await openWaypointList();
    expect(await screen.findByText('30U VC 7125 4790')).toBeVisible();
  });

  it('shows the range and the grid bearing from the user', async () => {
    await openWaypointList();
    expect(await screen.findByText('1.36 km')).toBeVisible();
    expect(screen.getByText('104° G')).toBeVisible();
  });

  it('lists waypoints when location is denied', async () => {
    await openWaypointList({ services: { location: createFakeLocation({ access: 'denied' }) } });
    expect(await screen.findByText('CP 1')).toBeVisible();
  });

  it('updates the ranges on a new fix without rendering the list', async () => {
    const { services } = await openWaypointList();
    await screen.findByText('1.36 km');
    const getListProps = () => screen.UNSAFE_getByProps({ ListHeaderComponent: RangeNotice }).props;
    const listProps = getListProps();
    services.clock.advanceMs(6000);
    const position = { ...FAKE_POSITION, longitude: FAKE_POSITION.longitude + 0.0008 };
    act(() => services.location.emitFix({ position, timeMs: services.clock.getNowMs() }));
    await screen.findByText('1.31 km');
    expect(getListProps()).toBe(listProps);
  });

  it('hides the content of a collapsed folder', async () => {
    await openWaypointList();
    await pressButton(/^Search area B/);
    await waitFor(() => expect(getListedNames()).toEqual(['Spring']));
  });
});

describe('finding', () => {
  it('filters by name', async () => {
    await openWaypointList();
    fireEvent.changeText(screen.getByLabelText('Search by name'), 'cp1');
    await waitFor(() => expect(getListedNames()).toEqual(['CP 1']));
  });

  it('says when nothing matches', async () => {
    await openWaypointList();
    fireEvent.changeText(screen.getByLabelText('Search by name'), 'bridge');
    expect(await screen.findByText('No waypoint has “bridge” in its name.')).toBeVisible();
  });

  it('stores the chosen sort order', async () => {
    const { stores } = await openWaypointList();
    await pressButton('More actions');
    await pressButton(/^Sort by/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Newest first' }));
    await waitFor(() => expect(stores.settings.getState().settings.waypointSortOrder).toBe('date'));
  });

  it('replaces the waypoints of a hidden layer with a count', async () => {
    await openWaypointList();
    await pressButton('Hide Water');
    expect(await screen.findByText('1 waypoint is on a hidden layer.')).toBeVisible();
    expect(screen.queryByText('Spring')).toBeNull();
  });

  it('searches hidden layers too', async () => {
    await openWaypointList();
    await pressButton('Hide Water');
    await screen.findByRole('button', { name: 'Show Water' });
    fireEvent.changeText(screen.getByLabelText('Search by name'), 'spr');
    expect(await screen.findByText('Spring')).toBeVisible();
  });
});

describe('selection', () => {
  it('deletes the selected waypoints', async () => {
    await openWaypointList();
    await selectWaypoints('CP 1', 'Spring');
    await pressButton('Delete');
    await screen.findByText('2 waypoints deleted');
    expect(getListedNames()).toEqual(['Aid post']);
  });

  it('restores deleted waypoints on Undo', async () => {
    await openWaypointList();
    await selectWaypoints('CP 1', 'Spring');
    await pressButton('Delete');
    await pressButton('Undo');
    await waitFor(() => expect(getListedNames()).toHaveLength(3));
  });

  it('keeps the selection when the deletion fails', async () => {
    const { services } = await openWaypointList();
    await selectWaypoints('CP 1', 'Spring');
    services.databaseFile.setReadOnly(true);
    await pressButton('Delete');
    expect(await screen.findByText('Could not save. Try again.')).toBeVisible();
    expect(screen.getByText('2 selected')).toBeVisible();
  });

  it('returns each moved waypoint to its own folder on Undo', async () => {
    const { stores } = await openWaypointList();
    const getFolderIds = () => stores.waypoints.getState().waypoints.map((waypoint) => waypoint.folderId);
    const originalFolderIds = getFolderIds();
    await selectWaypoints('CP 1', 'Spring');
    await pressButton('Move');
    fireEvent.press(await screen.findByRole('radio', { name: 'Search area B' }));
    await screen.findByText('2 waypoints moved');
    expect(getFolderIds()).not.toContain(null);
    await pressButton('Undo');
    await waitFor(() => expect(getFolderIds()).toEqual(originalFolderIds));
  });
});

describe('deleting a folder', () => {
  async function askToDeleteFolder() {
    const runtime = await openWaypointList();
    await pressButton('Actions for Search area B');
    await pressButton('Delete');
    await screen.findByText('It holds 2 waypoints. Folders inside it are deleted too.');
    return runtime;
  }

  it('can delete its waypoints', async () => {
    const { stores } = await askToDeleteFolder();
    await pressButton('Delete its waypoints');
    await screen.findByText('2 waypoints deleted');
    expect(getNames(stores.waypoints.getState().waypoints)).toEqual(['Spring']);
  });

  it('can move its waypoints', async () => {
    await askToDeleteFolder();
    await pressButton('Move its waypoints');
    fireEvent.press(await screen.findByRole('radio', { name: 'No folder' }));
    await screen.findByText('2 waypoints moved');
    expect(screen.queryByText('Search area B')).toBeNull();
    expect(getListedNames()).toHaveLength(3);
  });
});

describe('layers', () => {
  it('creates a layer with the chosen colour', async () => {
    const { stores } = await openWaypointList();
    await pressButton('Layers');
    await pressButton('New layer');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Clues');
    await pressButton('Purple');
    await pressButton('Save');
    await screen.findByText('0 waypoints');
    expect(stores.layers.getState().layers.at(-1)).toMatchObject({ name: 'Clues', color: 'purple' });
  });
});

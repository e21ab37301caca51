import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { WaypointPickerSheet } from '../../../src/features/waypoints/WaypointPickerSheet';
import { AppProviders } from '../../../src/shell/AppProviders';
import { UiHost } from '../../../src/ui';
import { FAKE_POSITION } from '../../fakes/location';
import { pressButton } from '../../support/renderApp';
import { startRuntime } from '../../support/startRuntime';

const Stack = createNativeStackNavigator();

async function renderPicker({ waypointCount = 3, isMultiple = false }) {
  const runtime = await startRuntime({ settings: { waypointSortOrder: 'name' } });
  const drafts = Array.from({ length: waypointCount }, (_, index) => ({
    name: `CP ${index + 1}`,
    position: FAKE_POSITION,
  }));
  await runtime.stores.waypoints.getState().createWaypoints(drafts);
  const onPick = jest.fn();
  render(
    <AppProviders runtime={runtime}>
      <NavigationContainer>
        <UiHost>
          <Stack.Navigator>
            <Stack.Screen name="Host">
              {() => <WaypointPickerSheet isVisible isMultiple={isMultiple} onPick={onPick} onClose={jest.fn()} />}
            </Stack.Screen>
          </Stack.Navigator>
        </UiHost>
      </NavigationContainer>
    </AppProviders>,
  );
  return onPick;
}

it('returns the tapped waypoint', async () => {
  const onPick = await renderPicker({});
  fireEvent.press(await screen.findByText('CP 2'));
  expect(onPick.mock.lastCall[0]).toMatchObject([{ name: 'CP 2' }]);
});

it('returns several waypoints in the order they were tapped', async () => {
  const onPick = await renderPicker({ isMultiple: true });
  fireEvent.press(await screen.findByText('CP 3'));
  fireEvent.press(await screen.findByText('CP 1'));
  await pressButton('Add (2)');
  expect(onPick.mock.lastCall[0]).toMatchObject([{ name: 'CP 3' }, { name: 'CP 1' }]);
});

it('adds the next page of rows on "Show more"', async () => {
  await renderPicker({ waypointCount: 31 });
  await screen.findByText('CP 30');
  expect(screen.queryByText('CP 31')).toBeNull();
  fireEvent.press(screen.getByText('Show more'));
  expect(await screen.findByText('CP 31')).toBeVisible();
});

it('says when there is no waypoint to choose', async () => {
  await renderPicker({ waypointCount: 0 });
  expect(await screen.findByText('No waypoints yet')).toBeVisible();
});

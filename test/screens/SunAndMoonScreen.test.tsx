import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDatePicker } from '../fakes/datePicker';
import { createFakeLocation } from '../fakes/location';
import { openMoreRow, pressButton, renderApp } from '../support/renderApp';

async function openSunAndMoon(options: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await openMoreRow('Tools');
  await pressButton(/Sun and moon/);
}

it('shows the Zulu sunrise of a typed coordinate and a picked date with location denied', async () => {
  const datePicker = createFakeDatePicker({ pickedDate: new Date(2025, 1, 10, 12) });
  await openSunAndMoon({ services: { datePicker, location: createFakeLocation({ access: 'denied' }) } });
  await pressButton('Enter a coordinate');
  fireEvent.changeText(await screen.findByLabelText('Coordinate'), '23.5061S 14.6204E');
  await pressButton('Done');
  await pressButton(/^Date/);
  // PyEphem: 04:46:32 UTC.
  expect(await screen.findByText('100447Z')).toBeVisible();
});

it('says that the sun does not set on a polar day', async () => {
  const location = createFakeLocation({ fix: { position: { latitude: 78.2, longitude: 15.6 } } });
  await openSunAndMoon({ services: { location } });
  expect(await screen.findByText('Polar day: the sun does not set.')).toBeVisible();
});

it('changes the date with in-app controls at night', async () => {
  await openSunAndMoon({ settings: { nightMode: 'red' } });
  await pressButton(/^Date/);
  await pressButton('Next year');
  expect(await screen.findByText('2028')).toBeVisible();
});

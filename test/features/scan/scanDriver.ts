import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { spellGrid } from '../../../src/lib/coordinates';
import { navigationRef } from '../../../src/navigation/navigationRef';
import type { ScanParamList } from '../../../src/navigation/routes/scanRoutes';
import { createFakeRecognizer, type FakeRecognition } from '../../fakes/recognizer';
import { pressButton, renderApp } from '../../support/renderApp';

type AppOptions = Parameters<typeof renderApp>[0];

export const NOTE = ['Search area B', 'CP 1 30U VC 7125 4790', 'LZ 30U VC 7210 4655', 'Radio 155.160'];

/** Starts the app on the Scan screen, with a recogniser that returns `results` one per photo. */
export async function openScanner(
  results: FakeRecognition[] = [NOTE],
  options: AppOptions = {},
  params?: ScanParamList['Scan'],
) {
  const services = { recognizer: createFakeRecognizer({ results }), ...options.services };
  const runtime = await renderApp({ ...options, services });
  await act(async () => navigationRef.navigate('Scan', params));
  return runtime;
}

export async function pressShutter() {
  const shutter = await screen.findByRole('button', { name: 'Read coordinates', disabled: false });
  await act(async () => fireEvent.press(shutter));
}

export async function scanPage(results?: FakeRecognition[], options?: AppOptions) {
  const runtime = await openScanner(results, options);
  await pressShutter();
  return runtime;
}

export async function tickRow(name: string) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export function findReading(text: string) {
  return screen.findByLabelText(spellGrid(text));
}

export async function editRow(name: string, text: string) {
  await pressButton(`Edit ${name}`);
  fireEvent.changeText(await screen.findByLabelText('Coordinate'), text);
  await pressButton('Apply');
}

export function waitForRoute(name: string) {
  return waitFor(() => {
    const route = navigationRef.getCurrentRoute();
    expect(route?.name).toBe(name);
    return route!;
  });
}

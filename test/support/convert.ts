import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, renderApp } from './renderApp';

export async function openConvert(options?: Parameters<typeof renderApp>[0]) {
  const runtime = await renderApp(options);
  await openTab('Convert');
  await screen.findByLabelText('Coordinate');
  return runtime;
}

export function enterCoordinate(text: string) {
  fireEvent.changeText(screen.getByLabelText('Coordinate'), text);
}

export async function chooseOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

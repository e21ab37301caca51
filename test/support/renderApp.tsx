import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { startRuntime, type RuntimeOptions } from './startRuntime';

type StartedRuntime = Awaited<ReturnType<typeof startRuntime>>;

type RenderOptions = RuntimeOptions & {
  /** Stores the records that exist before the first screen shows. */
  seed?: (runtime: StartedRuntime) => Promise<unknown>;
};

export async function renderApp({ seed, ...options }: RenderOptions = {}) {
  const runtime = await startRuntime(options);
  await seed?.(runtime);
  render(<App services={runtime.services} />);
  await screen.findByRole('tab', { name: 'More' });
  await act(async () => undefined);
  return runtime;
}

/** The asynchronous `act` also covers the store updates that follow the press. */
async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Opens a row of the More tab. */
export async function openMoreRow(title: string) {
  await openTab('More');
  await pressButton(new RegExp(`^${title}`));
}

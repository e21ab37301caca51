import { fireEvent, render, screen } from '@testing-library/react-native';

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
  return runtime;
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Opens a row of the More tab. */
export async function openMoreRow(title: string) {
  await openTab('More');
  await pressButton(new RegExp(`^${title}`));
}

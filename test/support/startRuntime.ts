import type { Settings } from '../../src/lib/settings';
import { getRuntime } from '../../src/shell/runtime';
import { createFakeServices, type FakeServices } from '../fakes';

export type RuntimeOptions = { services?: Partial<FakeServices>; settings?: Partial<Settings> };

/** Starts the stores without React. Passing an earlier run's `services` simulates a restart. */
export async function startRuntime({ services: overrides, settings }: RuntimeOptions = {}) {
  const services = { ...createFakeServices(), ...overrides };
  const runtime = getRuntime(services);
  await runtime.start();
  if (settings) await runtime.stores.settings.getState().update(settings);
  return { ...runtime, services };
}

import type { Fix } from '../../src/lib/location/fix';

export function createFakeBackgroundLocation({ isRunning = false, canStart = true } = {}) {
  let handleFixes: (fixes: Fix[]) => Promise<void> = async () => undefined;
  return {
    setFixHandler: (handler: typeof handleFixes) => void (handleFixes = handler),
    start: jest.fn(async (_notice: { title: string; body: string }) => {
      if (!canStart) throw new Error('The foreground service was not allowed to start.');
      isRunning = true;
    }),
    stop: async () => void (isRunning = false),
    isRunning: () => isRunning,
    /** Runs the task as the system does, and resolves when it has finished. */
    emitFixes: async (fixes: Fix[]) => void (isRunning && (await handleFixes(fixes))),
  };
}

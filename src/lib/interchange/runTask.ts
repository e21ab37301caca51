import { waitForEventLoop } from '../concurrency/waitForEventLoop';
import { runInSlices, type SlicedTask } from '../map/slicedTask';

export type { SlicedTask };

export type TaskOptions = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

/** The number of points that a sliced task processes between two `yield` statements. */
export const POINTS_PER_STEP = 250;

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw Object.assign(new Error('The operation was aborted.'), { name: 'AbortError' });
}

/** Runs `task` without blocking the event loop. Rejects with an AbortError when `signal` is aborted. */
export async function runTask<Result>(task: SlicedTask<Result>, signal?: AbortSignal): Promise<Result> {
  const result = await runInSlices(task, signal);
  throwIfAborted(signal);
  return result as Result;
}

/** Lets the Cancel button respond. Rejects with an AbortError when `signal` is aborted. */
export async function yieldToEventLoop(signal: AbortSignal | undefined): Promise<void> {
  await waitForEventLoop();
  throwIfAborted(signal);
}

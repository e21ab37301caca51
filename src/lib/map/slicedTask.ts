import { waitForEventLoop } from '../concurrency/waitForEventLoop';

/** A computation that yields wherever it can be paused, and returns a `Result`. */
export type SlicedTask<Result> = Generator<void, Result, void>;

export const SLICE_DURATION_MS = 5;

export function runAtOnce<Result>(task: SlicedTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/** Lets the event loop run between slices of about 5 ms. Resolves to null when `signal` is aborted. */
export async function runInSlices<Result>(task: SlicedTask<Result>, signal?: AbortSignal): Promise<Result | null> {
  for (;;) {
    if (signal?.aborted) return null;
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < deadlineMs);
    await waitForEventLoop();
  }
}

import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '../../lib/interchange/runTask';

export type Task<Value> = (options: TaskOptions) => Promise<Value>;

export type TaskOutcome<Value> = { value?: Value; error?: unknown };

/** In whole percent, so that React skips most updates. */
function roundFraction(fraction: number): number {
  return Math.floor(fraction * 100) / 100;
}

/** Runs the memoised `task` whenever it changes. The previous outcome stays until the next one arrives. */
export function useTaskOutcome<Value>(
  task: Task<Value>,
): TaskOutcome<Value> & { isRunning: boolean; fraction: number } {
  const [fraction, setFraction] = useState(0);
  const [settled, setSettled] = useState<{ task: Task<Value>; outcome: TaskOutcome<Value> }>();

  useEffect(() => {
    const controller = new AbortController();
    function reportOutcome(outcome: TaskOutcome<Value>): void {
      if (!controller.signal.aborted) setSettled({ task, outcome });
    }
    task({ signal: controller.signal, onProgress: (value) => setFraction(roundFraction(value)) }).then(
      (value) => reportOutcome({ value }),
      (error: unknown) => reportOutcome({ error }),
    );
    return () => controller.abort();
  }, [task]);

  return { ...settled?.outcome, isRunning: settled?.task !== task, fraction };
}

type TaskRunner = {
  /** Null while no task runs. */
  fraction: number | null;
  /** Resolves to whether `task` completed. A cancellation is not an error, and a second call while one runs is ignored. */
  runTask: (task: Task<void>, onError: (error: unknown) => void) => Promise<boolean>;
  cancelTask: () => void;
};

/** Runs one task at a time on the user's request, and cancels it when the component unmounts. */
export function useTaskRunner(): TaskRunner {
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task: Task<void>, onError: (error: unknown) => void): Promise<boolean> {
    if (controllerRef.current) return false;
    const { signal } = (controllerRef.current = new AbortController());
    setFraction(0);
    try {
      await task({ signal, onProgress: (value) => setFraction(roundFraction(value)) });
      return true;
    } catch (error) {
      if (!signal.aborted) onError(error);
      return false;
    } finally {
      controllerRef.current = null;
      setFraction(null);
    }
  }

  return { fraction, runTask, cancelTask: () => controllerRef.current?.abort() };
}

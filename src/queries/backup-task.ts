import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '../operations/backup/task';
import type { Vault } from '../operations/vault';

import { useVault } from './vault-context';

interface TaskState<Result, Progress> {
  isRunning: boolean;
  progress?: Progress;
  result?: Result;
  error?: unknown;
}

export interface Task<Input, Result, Progress = never> extends TaskState<Result, Progress> {
  /** Replaces any earlier run. Resolves to undefined after a failure or a cancellation. */
  start(input: Input): Promise<Result | undefined>;
  /** Cancels the run, or discards its result. Unmounting does the same. */
  reset(): void;
}

/** Unlike a mutation, it keeps no `input`, which may hold a password. */
export function useTask<Input, Result, Progress>(
  run: (vault: Vault, input: Input, options: TaskOptions<Progress>) => Promise<Result>,
  discardResult?: (vault: Vault, result: Result) => unknown,
): Task<Input, Result, Progress> {
  const vault = useVault();
  const [state, setState] = useState<TaskState<Result, Progress>>({ isRunning: false });
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function reset(): void {
    controllerRef.current?.abort();
    setState({ isRunning: false });
  }

  async function start(input: Input): Promise<Result | undefined> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const publishState = (nextState: TaskState<Result, Progress>): void => {
      if (!signal.aborted) setState(nextState);
    };

    publishState({ isRunning: true });
    try {
      const result = await run(vault, input, {
        signal,
        onProgress: (progress) => publishState({ isRunning: true, progress }),
      });
      if (signal.aborted) {
        discardResult?.(vault, result);
        return undefined;
      }
      signal.addEventListener('abort', () => discardResult?.(vault, result));
      publishState({ isRunning: false, result });
      return result;
    } catch (error) {
      publishState({ isRunning: false, error });
      return undefined;
    }
  }

  return { ...state, start, reset };
}

import {useRef, useState} from 'react';

export interface AsyncAction {
  /** Runs `operation`, unless another one is still running. Never rejects. */
  run(operation: () => Promise<void>): Promise<void>;
  isRunning: boolean;
  /** Runs the failed operation again; null unless the last operation failed. */
  retry: (() => void) | null;
}

/** Tracks a write that the user starts: ignores a double tap, and keeps a failure for Retry. */
export function useAsyncAction(): AsyncAction {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<{
    operation: () => Promise<void>;
  } | null>(null);

  async function run(operation: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await operation();
      setFailure(null);
    } catch {
      setFailure({operation});
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    run,
    isRunning,
    retry: failure && (() => void run(failure.operation)),
  };
}

import {useRef, useState} from 'react';

type Operation = () => Promise<void>;

export interface RetryableAction {
  /** Runs `operation`, unless another one is still running. Never rejects. */
  runOperation(operation: Operation): Promise<void>;
  /** Runs the failed operation again; null unless the last operation failed. */
  retry: (() => void) | null;
}

/**
 * Tracks a write that the user starts: ignores a double tap, and keeps a failure for
 * Retry. A success causes no render, unless `onRunningChange` does.
 */
export function useRetryableAction(
  onRunningChange?: (isRunning: boolean) => void,
): RetryableAction {
  const isRunningRef = useRef(false);
  const [failure, setFailure] = useState<{operation: Operation} | null>(null);

  function setIsRunning(isRunning: boolean): void {
    isRunningRef.current = isRunning;
    onRunningChange?.(isRunning);
  }

  async function runOperation(operation: Operation): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    setIsRunning(true);
    try {
      await operation();
      setFailure(null);
    } catch {
      setFailure({operation});
    }
    setIsRunning(false);
  }

  return {
    runOperation,
    retry: failure && (() => void runOperation(failure.operation)),
  };
}

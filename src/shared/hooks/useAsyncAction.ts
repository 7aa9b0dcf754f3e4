import {useRef, useState} from 'react';
import {useRetryableAction} from './useRetryableAction';
import type {RetryableAction} from './useRetryableAction';

export interface AsyncAction extends RetryableAction {
  isRunning: boolean;
}

/**
 * A retryable action whose progress is shown, for example by a busy button. An
 * operation that ends within `progressDelayMs` shows none, so no spinner flashes.
 */
export function useAsyncAction(progressDelayMs = 0): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function updateProgress(isInProgress: boolean): void {
    clearTimeout(timerRef.current);
    if (isInProgress && progressDelayMs > 0) {
      timerRef.current = setTimeout(() => setIsRunning(true), progressDelayMs);
    } else {
      setIsRunning(isInProgress);
    }
  }

  return {...useRetryableAction(updateProgress), isRunning};
}

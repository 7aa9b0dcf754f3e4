import {useState} from 'react';
import {useRetryableAction} from './useRetryableAction';
import type {RetryableAction} from './useRetryableAction';

export interface AsyncAction extends RetryableAction {
  isRunning: boolean;
}

/** A retryable action whose progress is shown, for example by a busy button. */
export function useAsyncAction(): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  return {...useRetryableAction(setIsRunning), isRunning};
}

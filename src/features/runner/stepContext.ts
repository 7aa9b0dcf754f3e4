import {createContext} from 'react';
import type {TestKey} from '../../domain/inspection/types';
import {useRequiredContext} from '../../shared/hooks/useRequiredContext';

export interface StepAttempt {
  testKey: TestKey;
  /** Includes the attempt in progress and those of earlier visits. */
  attemptCount: number;
  /** Counts another attempt and leaves the step mounted. */
  countAttempt(): void;
  /** Counts another attempt and remounts the step. */
  restartStep(): void;
}

export const StepContext = createContext<StepAttempt | null>(null);

export function useStepAttempt(): StepAttempt {
  return useRequiredContext(StepContext, 'StepContext');
}

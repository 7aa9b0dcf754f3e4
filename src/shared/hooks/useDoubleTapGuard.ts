import {createContext, useCallback, useEffect, useState} from 'react';
import {DOUBLE_TAP_INTERVAL_MS} from '../../config/interaction';

interface DoubleTapGuard {
  pointerEvents: 'none' | 'auto';
  restartGuard: () => void;
}

/** The `restartGuard` of the enclosing screen. */
export const RestartGuardContext = createContext<() => void>(() => undefined);

/**
 * Ignores touches just after mounting and after `restartGuard`, so that the second
 * tap of a double tap cannot press a control that the first moved under the finger.
 */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    if (isGuarding) {
      const timer = setTimeout(
        () => setIsGuarding(false),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isGuarding]);
  const restartGuard = useCallback(() => setIsGuarding(true), []);
  return {pointerEvents: isGuarding ? 'none' : 'auto', restartGuard};
}

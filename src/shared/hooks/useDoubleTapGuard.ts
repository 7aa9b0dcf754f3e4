import {createContext, useCallback, useEffect, useState} from 'react';
import {DOUBLE_TAP_INTERVAL_MS} from '../../config/interaction';

interface DoubleTapGuard {
  pointerEvents: 'none' | 'auto';
  restartGuard: () => void;
}

/** The `restartGuard` of the enclosing screen. */
export const RestartGuardContext = createContext<() => void>(() => undefined);

/**
 * Ignores touches just after mounting, `restartGuard` or a change of `contentKey`, so that
 * the second tap of a double tap cannot press a control that the first moved under the finger.
 */
export function useDoubleTapGuard(contentKey?: string): DoubleTapGuard {
  // Zero while touches are accepted. Each further start resets the timer.
  const [startCount, setStartCount] = useState(1);
  const [guardedKey, setGuardedKey] = useState(contentKey);
  if (contentKey !== guardedKey) {
    setGuardedKey(contentKey);
    setStartCount(startCount + 1);
  }
  useEffect(() => {
    if (startCount > 0) {
      const timer = setTimeout(() => setStartCount(0), DOUBLE_TAP_INTERVAL_MS);
      return () => clearTimeout(timer);
    }
  }, [startCount]);
  const restartGuard = useCallback(() => setStartCount(count => count + 1), []);
  return {pointerEvents: startCount > 0 ? 'none' : 'auto', restartGuard};
}

import {useEffect, useState} from 'react';
import {DOUBLE_TAP_INTERVAL_MS} from '../../config/interaction';

/**
 * Returns a `pointerEvents` value that ignores touches just after mounting, so
 * that the second tap of a double tap cannot answer the next screen's question.
 */
export function useDoubleTapGuard(): 'none' | 'auto' {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsGuarding(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return isGuarding ? 'none' : 'auto';
}

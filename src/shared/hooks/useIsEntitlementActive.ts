import {useCallback, useSyncExternalStore} from 'react';
import {
  getEntitlementEndMs,
  isEntitlementActive,
  type Entitlement,
} from '../../domain/entitlement';

/** Evaluates `entitlement` at each render, and calls `onEnd` when it ends. */
export function useIsEntitlementActive(
  entitlement: Entitlement | null,
  onEnd: () => void,
): boolean {
  const subscribeToEnd = useCallback(
    (listener: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;

      // A timer can fire before the wall clock reaches `endMs`.
      function waitUntil(endMs: number): void {
        if (Date.now() < endMs) {
          timer = setTimeout(() => waitUntil(endMs), endMs - Date.now());
        } else {
          listener();
          onEnd();
        }
      }

      if (entitlement && isEntitlementActive(entitlement, Date.now())) {
        waitUntil(getEntitlementEndMs(entitlement));
      }
      return () => clearTimeout(timer);
    },
    [entitlement, onEnd],
  );
  return useSyncExternalStore(subscribeToEnd, () =>
    isEntitlementActive(entitlement, Date.now()),
  );
}

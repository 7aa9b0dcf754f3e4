import {useEffect, useState} from 'react';
import {BIOMETRIC_PROMPT_TIMEOUT_MS} from '../../../../config/sensors';
import type {
  BiometricOutcome,
  BiometryKind,
} from '../../../../domain/sensors/types';
import {useIsScreenActive} from '../../../../shared/hooks/useIsScreenActive';
import {useServices} from '../../../../shared/providers/ServicesProvider';

export interface BiometricsTest {
  kind: BiometryKind;
  /** Null while the prompt is showing. */
  outcome: BiometricOutcome | null;
}

/**
 * Prompts once for each mount. The system closes its own prompt in the
 * background, and prompting again on return would add to the lockout count.
 */
export function useBiometricsTest(promptMessage: string): BiometricsTest {
  const {biometrics} = useServices();
  const [kind, setKind] = useState<BiometryKind>('unspecified');
  const [outcome, setOutcome] = useState<BiometricOutcome | null>(null);
  const [hasStarted, setHasStarted] = useState(false);
  if (useIsScreenActive() && !hasStarted) {
    setHasStarted(true);
  }

  useEffect(() => {
    if (!hasStarted) {
      return;
    }
    let isMounted = true;
    const timeout = setTimeout(
      () => setOutcome('cancelled'),
      BIOMETRIC_PROMPT_TIMEOUT_MS,
    );

    async function authenticate(): Promise<BiometricOutcome> {
      const availability = await biometrics.getAvailability();
      if (availability.status !== 'available') {
        return availability.status;
      }
      setKind(availability.kind);
      return isMounted ? biometrics.authenticate(promptMessage) : 'cancelled';
    }

    authenticate()
      .then(setOutcome, error => {
        console.warn('Reading the biometric availability failed', error);
        setOutcome('unavailable');
      })
      .finally(() => clearTimeout(timeout));
    return () => {
      isMounted = false;
      clearTimeout(timeout);
    };
  }, [biometrics, hasStarted, promptMessage]);

  return {kind, outcome};
}

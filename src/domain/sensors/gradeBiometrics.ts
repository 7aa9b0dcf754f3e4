import type {CheckResult} from '../inspection/types';
import type {BiometricOutcome} from './types';

/**
 * Never returns `fail`, which gives a red verdict: no outcome separates a faulty
 * sensor from the wrong face, a setting or a cancelled prompt.
 */
export function gradeBiometrics(outcome: BiometricOutcome): CheckResult {
  if (outcome === 'matched') {
    return 'pass';
  }
  return outcome === 'noHardware' ? 'unsupported' : 'warn';
}

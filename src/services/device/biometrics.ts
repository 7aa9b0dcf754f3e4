import type {
  BiometricObstacle,
  BiometricOutcome,
  BiometryKind,
} from '../../domain/sensors/types';

export type BiometricAvailability =
  {status: 'available'; kind: BiometryKind} | {status: BiometricObstacle};

export interface Biometrics {
  getAvailability(): Promise<BiometricAvailability>;
  /** Shows the system prompt, without a passcode fallback. */
  authenticate(promptMessage: string): Promise<BiometricOutcome>;
}

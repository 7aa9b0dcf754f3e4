import {Platform} from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import type {BiometryType} from 'react-native-biometrics';
import type {
  BiometricObstacle,
  BiometricOutcome,
  BiometryKind,
} from '../domain/sensors/types';
import type {Biometrics} from '../services/device/biometrics';

const BIOMETRY_KINDS: Record<BiometryType, BiometryKind> = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'unspecified',
};

/**
 * Negative keys are `LAError` codes; the others are Android `BiometricManager`
 * statuses and `BiometricPrompt` error codes. `LAError` -6 is absent because it
 * does not separate a denied permission from a faulty sensor.
 */
const OBSTACLES: Partial<Record<string, BiometricObstacle>> = {
  '-5': 'notEnrolled', // passcodeNotSet
  '-7': 'notEnrolled', // biometryNotEnrolled
  '-8': 'lockedOut', // biometryLockout
  BIOMETRIC_ERROR_NONE_ENROLLED: 'notEnrolled',
  BIOMETRIC_ERROR_NO_HARDWARE: 'noHardware',
  '7': 'lockedOut', // ERROR_LOCKOUT
  '9': 'lockedOut', // ERROR_LOCKOUT_PERMANENT
  '11': 'notEnrolled', // ERROR_NO_BIOMETRICS
  '12': 'noHardware', // ERROR_HW_NOT_PRESENT
  '14': 'notEnrolled', // ERROR_NO_DEVICE_CREDENTIAL
};

const PROMPT_OUTCOMES: Partial<Record<string, BiometricOutcome>> = {
  ...OBSTACLES,
  '-1': 'mismatched', // authenticationFailed
  '-4': 'cancelled', // systemCancel
  '-9': 'cancelled', // appCancel
  '2': 'mismatched', // ERROR_UNABLE_TO_PROCESS
  '3': 'cancelled', // ERROR_TIMEOUT
  '5': 'cancelled', // ERROR_CANCELED
};

/** iOS supplies the code only inside the description of an `NSError`. */
function readErrorCode(description = '', androidCode = description): string {
  return Platform.OS === 'ios'
    ? (/Code=(-?\d+)/.exec(description)?.[1] ?? '')
    : androidCode;
}

export function createBiometricsAdapter(): Biometrics {
  const library = new ReactNativeBiometrics({allowDeviceCredentials: false});
  return {
    async getAvailability() {
      const {available, biometryType, error} =
        await library.isSensorAvailable();
      return available
        ? {
            status: 'available',
            kind: BIOMETRY_KINDS[biometryType ?? 'Biometrics'],
          }
        : {status: OBSTACLES[readErrorCode(error)] ?? 'unavailable'};
    },
    async authenticate(promptMessage) {
      try {
        const {success} = await library.simplePrompt({promptMessage});
        return success ? 'matched' : 'cancelled';
      } catch (error) {
        const {message, code} = error as Error & {code?: string};
        return PROMPT_OUTCOMES[readErrorCode(message, code)] ?? 'unavailable';
      }
    },
  };
}

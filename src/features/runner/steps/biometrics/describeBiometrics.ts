import type {InspectionMode} from '../../../../domain/inspection/types';
import type {
  BiometricOutcome,
  BiometryKind,
} from '../../../../domain/sensors/types';
import type {DeviceInfo} from '../../../../services/device/deviceInfo';

export const BIOMETRY_NAMES: Record<BiometryKind, string> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  unspecified: 'Face or fingerprint',
};

export const OUTCOME_DETAILS: Record<BiometricOutcome, string> = {
  matched: 'The sensor recognised the enrolled person, without a passcode.',
  mismatched: 'Nobody was recognised. Only an enrolled person can be.',
  cancelled: 'The prompt closed before anyone was recognised.',
  notEnrolled: 'No face or fingerprint is set up: enrol to test.',
  lockedOut: 'The sensor is locked after too many attempts.',
  unavailable: 'The phone did not let the app use its sensor.',
  noHardware: 'This phone has no face or fingerprint sensor that apps can use.',
};

interface BiometricsPrompt {
  title: string;
  instruction: string;
}

export const FIRST_PROMPTS: Record<InspectionMode, BiometricsPrompt> = {
  buying: {
    title: 'Ask the seller to unlock',
    instruction:
      'Whoever set up their face or finger on this phone answers the prompt.',
  },
  own: {
    title: 'Use your face or finger',
    instruction: 'Answer the prompt as you would to unlock the phone.',
  },
};

/** Returns what to do next, which for an obstacle is how to remove it. */
export function getBiometricsPrompt(
  outcome: BiometricOutcome | null,
  mode: InspectionMode,
  platform: DeviceInfo['platform'],
): BiometricsPrompt {
  const page =
    platform === 'ios'
      ? '**Face ID (or Touch ID) & Passcode**'
      : '**Security**';
  switch (outcome) {
    case 'matched':
      return {
        title: 'Recognised',
        instruction:
          'The app never sees the face or fingerprint, only that it matched.',
      };
    case 'notEnrolled':
      return {
        title: 'Enrol a face or finger',
        instruction: `Add one in Settings, under ${page}, then tap Retry. If it cannot be added, the sensor may be broken.`,
      };
    case 'lockedOut':
      return {
        title: 'Reset the sensor',
        instruction:
          'Lock the phone and unlock it with its passcode, then tap Retry.',
      };
    case 'unavailable':
      return {
        title: 'Check it in Settings',
        instruction: `${platform === 'ios' ? 'Allow Face ID for OnceOver and tap Retry. ' : ''}If Settings reports a sensor problem under ${page}, choose Fail.`,
      };
    case 'noHardware':
      return {
        title: 'No sensor found',
        instruction:
          'Some phones unlock only with a passcode or a basic face check.',
      };
    default:
      return FIRST_PROMPTS[mode];
  }
}

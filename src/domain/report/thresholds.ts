import {MICROPHONE_PASS_DB, SPEAKER_PASS_DB} from '../../config/audio';
import {ACCELEROMETER, GPS, MAGNETOMETER} from '../../config/sensors';
import {MIN_BATTERY_CAPACITY_PERCENT} from '../../config/verdictRules';
import type {CheckKey, Inspection} from '../inspection/types';

/** The pass criterion of each check when a person judges it. */
const GUIDED_THRESHOLDS: Record<CheckKey, string> = {
  imei: 'Matches an IMEI in Settings',
  activationLock: 'Signed out of the seller’s account',
  findMy: 'Turned off',
  carrierLock: 'Accepts any SIM',
  parts: 'No unknown or unverified part',
  battery: `Capacity of ${MIN_BATTERY_CAPACITY_PERCENT}% or more, no notice`,
  deadPixels: 'No dots, lines or patches on plain colours',
  multitouch: 'Responds everywhere, and to several fingers',
  frontCamera: 'A sharp, clean picture',
  wideCamera: 'A sharp, clean picture',
  ultrawideCamera: 'A sharp, clean picture',
  telephotoCamera: 'A sharp, clean picture',
  flashlight: 'Lights up steadily',
  motionSensors: 'Follows tilting and turning',
  magnetometer: 'The heading follows the phone',
  gps: 'Finds its position',
  buttons: 'Every button responds',
  haptics: 'A clear, even vibration',
  biometrics: 'Recognises a face or finger',
  audio: 'Records and plays back clearly',
  connectivity: 'Wi-Fi, Bluetooth and cellular work',
};

const MEASURED_THRESHOLDS: Partial<Record<CheckKey, string>> = {
  motionSensors: `1 g ±${ACCELEROMETER.restToleranceG} at rest, and the gyroscope follows a turn`,
  magnetometer: `The heading changes by more than ${MAGNETOMETER.minHeadingSpanDeg}° in ${MAGNETOMETER.timeoutMs / 1000} s`,
  gps: `A fix accurate to ${GPS.maxAccuracyMeters} m in ${GPS.timeoutMs / 1000} s`,
  audio: `Speaker ${SPEAKER_PASS_DB} dB and microphone ${MICROPHONE_PASS_DB} dB above the noise floor`,
};

/** In `own` mode, the owner stays signed in until the sale. */
const OWNER_THRESHOLDS: Partial<Record<CheckKey, string>> = {
  activationLock: 'No account but the owner’s',
  findMy: 'The owner can turn it off',
};

export function getThreshold(
  key: CheckKey,
  {mode, target}: Inspection,
): string {
  return (
    (mode === 'own' && OWNER_THRESHOLDS[key]) ||
    (target === 'thisPhone' && MEASURED_THRESHOLDS[key]) ||
    GUIDED_THRESHOLDS[key]
  );
}

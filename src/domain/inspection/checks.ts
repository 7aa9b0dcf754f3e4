import type {
  CheckKey,
  ComponentKey,
  IdentityKind,
  InspectionMode,
  TestKey,
} from './types';

export interface CheckDefinition<Key extends CheckKey = CheckKey> {
  key: Key;
  title: string;
  iconName: CheckIconName;
  /** The modes in which a `fail` result gives a red verdict. */
  criticalModes: readonly InspectionMode[];
}

export type CheckIconName =
  | 'barcode'
  | 'lock'
  | 'radar'
  | 'sim'
  | 'wrench'
  | 'battery'
  | 'screen'
  | 'touch'
  | 'selfie'
  | 'camera'
  | 'expand'
  | 'zoom'
  | 'flashlight'
  | 'rotate'
  | 'compass'
  | 'location'
  | 'buttons'
  | 'vibrate'
  | 'fingerprint'
  | 'speaker'
  | 'wifi';

const ALWAYS: readonly InspectionMode[] = ['buying', 'own'];
const NEVER: readonly InspectionMode[] = [];

function defineCheck<Key extends CheckKey>(
  key: Key,
  title: string,
  iconName: CheckIconName,
  criticalModes: readonly InspectionMode[] = NEVER,
): CheckDefinition<Key> {
  return {key, title, iconName, criticalModes};
}

export const IDENTITY_CHECKS: readonly CheckDefinition<IdentityKind>[] = [
  defineCheck('imei', 'IMEI match', 'barcode', ALWAYS),
  defineCheck('activationLock', 'Activation Lock', 'lock', ALWAYS),
  defineCheck('findMy', 'Find My', 'radar', ALWAYS),
  defineCheck('carrierLock', 'Carrier lock', 'sim', ['buying']),
  defineCheck('parts', 'Parts', 'wrench'),
  defineCheck('battery', 'Battery', 'battery'),
];

export const HARDWARE_TESTS: readonly CheckDefinition<TestKey>[] = [
  defineCheck('deadPixels', 'Dead pixels', 'screen', ALWAYS),
  defineCheck('multitouch', 'Multitouch', 'touch', ALWAYS),
  defineCheck('frontCamera', 'Front camera', 'selfie'),
  defineCheck('wideCamera', 'Wide camera', 'camera'),
  defineCheck('ultrawideCamera', 'Ultrawide camera', 'expand'),
  defineCheck('telephotoCamera', 'Telephoto camera', 'zoom'),
  defineCheck('flashlight', 'Flashlight', 'flashlight'),
  defineCheck('motionSensors', 'Motion sensors', 'rotate'),
  defineCheck('magnetometer', 'Magnetometer', 'compass'),
  defineCheck('gps', 'GPS', 'location'),
  defineCheck('buttons', 'Buttons', 'buttons'),
  defineCheck('haptics', 'Haptics', 'vibrate'),
  defineCheck('biometrics', 'Biometrics', 'fingerprint', ALWAYS),
  defineCheck('audio', 'Speaker and microphone', 'speaker'),
  defineCheck('connectivity', 'Connectivity', 'wifi'),
];

/** Every check, in flow order. */
export const CHECKS: readonly CheckDefinition[] = [
  ...IDENTITY_CHECKS,
  ...HARDWARE_TESTS,
];

export const COMPONENT_TITLES: Record<ComponentKey, string> = {
  accelerometer: 'Accelerometer',
  gyroscope: 'Gyroscope',
  microphone: 'Microphone',
  speaker: 'Speaker',
  wifi: 'Wi-Fi',
  bluetooth: 'Bluetooth',
  cellular: 'Cellular',
};

export function getCheckIndex(key: CheckKey): number {
  return CHECKS.findIndex(check => check.key === key);
}

export function getCheck(key: CheckKey): CheckDefinition {
  return CHECKS[getCheckIndex(key)];
}

export function isIdentityKind(key: CheckKey): key is IdentityKind {
  return IDENTITY_CHECKS.some(check => check.key === key);
}

export function isCriticalCheck(key: CheckKey, mode: InspectionMode): boolean {
  return getCheck(key).criticalModes.includes(mode);
}

import type {ScenarioOptions} from './options';

/** `denied` is one refusal, after which only Android can ask again. */
const STATES = [
  'granted',
  'notAsked',
  'denied',
  'blocked',
  'restricted',
] as const;

export const permissionOptions = {
  cameraPermission: {label: 'Camera', values: STATES},
  microphonePermission: {label: 'Microphone', values: STATES},
  locationPermission: {label: 'Location', values: [...STATES, 'approximate']},
  bluetoothPermission: {label: 'Bluetooth', values: STATES},
  permissionDialog: {
    label: 'Answer when asked',
    values: ['allow', 'refuse', 'dismiss'],
  },
} as const satisfies ScenarioOptions;

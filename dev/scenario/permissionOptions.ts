import type {ScenarioOptions} from './options';

export const permissionOptions = {
  cameraPermission: {
    label: 'Camera',
    values: ['granted', 'notAsked', 'denied', 'blocked'],
  },
  microphonePermission: {
    label: 'Microphone',
    values: ['granted', 'notAsked', 'denied', 'blocked'],
  },
  locationPermission: {
    label: 'Location',
    values: ['granted', 'notAsked', 'denied', 'blocked', 'approximate'],
  },
  bluetoothPermission: {
    label: 'Bluetooth',
    values: ['granted', 'notAsked', 'denied', 'blocked'],
  },
} as const satisfies ScenarioOptions;

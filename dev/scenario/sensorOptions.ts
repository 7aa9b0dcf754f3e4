import type {ScenarioOptions} from './options';

export const sensorOptions = {
  handling: {
    label: 'Person holding the phone',
    values: ['followsPrompts', 'motionless', 'shaking'],
  },
  accelerometer: {
    label: 'Accelerometer',
    values: [
      'healthy',
      'stuck',
      'stuckAxis',
      'miscalibrated',
      'noisy',
      'silent',
    ],
  },
  gyroscope: {
    label: 'Gyroscope',
    values: ['healthy', 'stuck', 'stuckAxis', 'noisy', 'silent', 'missing'],
  },
  magnetometer: {
    label: 'Magnetometer',
    values: ['healthy', 'stuck', 'stuckAxis', 'drifting', 'silent', 'missing'],
  },
  gps: {
    label: 'GPS',
    values: ['healthy', 'weak', 'noFix', 'cached', 'mocked', 'locationOff'],
  },
  biometrics: {
    label: 'Biometrics',
    values: [
      'matched',
      'mismatched',
      'cancelled',
      'notEnrolled',
      'lockedOut',
      'unavailable',
      'noHardware',
    ],
  },
  network: {label: 'Network', values: ['online', 'offline']},
  wifi: {label: 'Wi-Fi', values: ['turnedOffWhenAsked', 'on', 'off']},
  cellular: {label: 'Cellular', values: ['inService', 'noSim']},
  bluetooth: {
    label: 'Bluetooth',
    values: ['on', 'off', 'noDevices', 'scanError', 'unsupported'],
  },
} as const satisfies ScenarioOptions;

import type {ScenarioOptions} from './options';

export const audioOptions = {
  room: {label: 'Room', values: ['quiet', 'cafe', 'loud']},
  microphone: {label: 'Microphone', values: ['healthy', 'dead', 'muffled']},
  speaker: {
    label: 'Speaker',
    values: [
      'healthy',
      'weak',
      'dead',
      'muffled',
      'distorted',
      'rattling',
      'clipping',
    ],
  },
  audioSession: {
    label: 'Audio session',
    values: [
      'healthy',
      'headphones',
      'callInSweep',
      'droppedSamples',
      'noSamples',
      'startFailure',
    ],
  },
} as const satisfies ScenarioOptions;

import type {ScenarioOptions} from './options';

export const controlOptions = {
  volume: {label: 'Volume', values: ['high', 'low', 'maximum', 'muted']},
  deadButton: {
    label: 'Dead button',
    values: ['none', 'volumeUp', 'volumeDown', 'power'],
  },
} as const satisfies ScenarioOptions;

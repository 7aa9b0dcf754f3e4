import type {ScenarioOptions} from './options';

export const controlOptions = {
  volume: {label: 'Volume', values: ['high', 'low']},
} as const satisfies ScenarioOptions;

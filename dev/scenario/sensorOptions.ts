import type {ScenarioOptions} from './options';

export const sensorOptions = {
  network: {label: 'Network', values: ['online', 'offline']},
} as const satisfies ScenarioOptions;

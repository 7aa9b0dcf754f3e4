import type {ScenarioOptions} from './options';

export const audioOptions = {
  room: {label: 'Room', values: ['quiet', 'cafe', 'loud']},
} as const satisfies ScenarioOptions;

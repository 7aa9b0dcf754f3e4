import type {ScenarioOptions} from './options';

export const storageOptions = {
  savedData: {label: 'Saved data', values: ['none', 'few', 'many']},
} as const satisfies ScenarioOptions;

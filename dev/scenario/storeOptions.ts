import type {ScenarioOptions} from './options';

export const storeOptions = {
  store: {
    label: 'Store',
    values: [
      'success',
      'trial',
      'cancelled',
      'pending',
      'unavailable',
      'slow',
      'offline',
      'expired',
    ],
  },
  subscription: {label: 'Subscription', values: ['none', 'annual', 'weekly']},
} as const satisfies ScenarioOptions;

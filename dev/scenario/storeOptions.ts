import type {ScenarioOptions} from './options';

export const storeOptions = {
  /**
   * `trial` and `success` sell with and without the free trial. `refused`
   * lists the plans and declines the payment; `unavailable` answers nothing.
   * `slow` (queries) and `sheetOpen` (payment) wait until the value changes.
   */
  store: {
    label: 'Store',
    values: [
      'trial',
      'success',
      'cancelled',
      'pending',
      'refused',
      'sheetOpen',
      'unavailable',
      'slow',
      'offline',
      'expired',
    ],
  },
  /** What the store account owns. A change approves a pending purchase. */
  subscription: {
    label: 'Subscription',
    values: ['none', 'annual', 'weekly', 'annualTrial'],
  },
} as const satisfies ScenarioOptions;

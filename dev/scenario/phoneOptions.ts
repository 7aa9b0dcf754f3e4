import type {ScenarioOptions} from './options';

export const phoneOptions = {
  phone: {
    label: 'Phone',
    values: ['iphonePro', 'iphone', 'pixel', 'budgetAndroid'],
  },
  androidVersion: {label: 'Android version', values: ['current', '11']},
  locale: {label: 'Region', values: ['en-US', 'en-GB', 'de-DE', 'en-IN']},
  cable: {label: 'Cable', values: ['unplugged', 'charging']},
  textScale: {label: 'Text size', values: ['1', '1.5', '2']},
} as const satisfies ScenarioOptions;

import type {ScenarioOptions} from './options';

export const storageOptions = {
  savedData: {label: 'Saved data', values: ['none', 'few', 'many']},
  diskSpace: {label: 'Disk space', values: ['available', 'full']},
  databaseFile: {
    label: 'Database at launch',
    values: ['healthy', 'corrupt', 'newerVersion', 'unopenable'],
  },
  keychain: {label: 'Keychain', values: ['healthy', 'readError', 'writeError']},
  pdfRendering: {
    label: 'PDF rendering',
    values: ['healthy', 'fails', 'hangs', 'extraPage'],
  },
  shareOutcome: {
    label: 'Share sheet',
    values: ['shared', 'cancelled', 'fails'],
  },
} as const satisfies ScenarioOptions;

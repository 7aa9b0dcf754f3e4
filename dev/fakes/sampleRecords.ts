import type {
  IdentityAnswer,
  InspectionAction,
  TestAnswer,
} from '../../src/domain/inspection/actions';
import {HARDWARE_TESTS} from '../../src/domain/inspection/checks';
import {createInspectionRecord} from '../../src/domain/inspection/createInspectionRecord';
import type {InspectionSetup} from '../../src/domain/inspection/createInspectionRecord';
import {reduceInspection} from '../../src/domain/inspection/reducer';
import type {InspectionRecord} from '../../src/domain/inspection/types';

const IMEI = '490154203237518';
const ANSWERED = {
  result: 'pass',
  value: '',
  sourceImagePath: null,
  source: 'user',
} as const;

function answerIdentity(answer: IdentityAnswer): InspectionAction {
  return {type: 'answerIdentityCheck', answer};
}

function answerTest(
  key: TestAnswer['key'],
  fields: Partial<TestAnswer> = {},
): InspectionAction {
  const blank = {measurement: null, unit: null, detail: '', attempts: 1};
  return {
    type: 'answerTest',
    answer: {...blank, key, result: 'pass', source: 'user', ...fields},
  };
}

function measureTest(
  key: TestAnswer['key'],
  measurement: number,
  unit: string,
  fields: Partial<TestAnswer> = {},
): InspectionAction {
  return answerTest(key, {measurement, unit, source: 'measured', ...fields});
}

function answerBattery(capacityPercent: number): InspectionAction {
  return answerIdentity({
    ...ANSWERED,
    kind: 'battery',
    result: capacityPercent < 80 ? 'warn' : 'pass',
    value: `${capacityPercent}%`,
    source: 'image',
    details: {cycleCount: (100 - capacityPercent) * 34, notices: []},
  });
}

const IMEI_MATCH = answerIdentity({
  ...ANSWERED,
  kind: 'imei',
  value: IMEI,
  details: {labelImeis: [IMEI], settingsImeis: [IMEI]},
});

const IDENTITY_PASSES = [
  IMEI_MATCH,
  answerIdentity({...ANSWERED, kind: 'activationLock'}),
  answerIdentity({...ANSWERED, kind: 'findMy'}),
  answerIdentity({...ANSWERED, kind: 'carrierLock'}),
  answerIdentity({...ANSWERED, kind: 'parts', details: {parts: []}}),
  answerBattery(91),
];

const GUIDED_PASSES = HARDWARE_TESTS.map(({key}) => answerTest(key));

const MEASUREMENTS = [
  measureTest('magnetometer', 112, '°'),
  measureTest('gps', 9, 'm', {attempts: 2}),
  measureTest('audio', 34, 'dB', {
    components: [
      {key: 'microphone', result: 'pass', measurement: 27, unit: 'dB'},
      {key: 'speaker', result: 'pass', measurement: 34, unit: 'dB'},
    ],
    bandLevelsDb: [
      14, 19, 25, 30, 34, 37, 39, 38, 40, 42, 41, 39, 40, 37, 35, 31,
    ],
  }),
];

export type SampleName = 'negotiate' | 'buy' | 'walkAway' | 'incomplete';

const SAMPLES: Record<
  SampleName,
  {setup: Partial<InspectionSetup>; actions: InspectionAction[]}
> = {
  negotiate: {
    setup: {
      target: 'thisPhone',
      device: {
        model: 'iPhone 13 Pro',
        modelId: 'iPhone14,2',
        os: 'iOS 18.2',
        storageGb: 256,
      },
    },
    actions: [
      ...IDENTITY_PASSES,
      ...GUIDED_PASSES,
      ...MEASUREMENTS,
      answerBattery(76),
      answerIdentity({
        ...ANSWERED,
        kind: 'parts',
        result: 'warn',
        source: 'image',
        details: {parts: [{name: 'Display', status: 'unknown'}]},
      }),
      answerTest('haptics', {result: 'skipped'}),
      {
        type: 'answerChecklistItem',
        answer: {key: 'imeiBlacklist', result: 'pass'},
      },
    ],
  },
  buy: {
    setup: {title: 'Pixel 8, blue', phoneFamily: 'pixel', askingPrice: 310},
    actions: [...IDENTITY_PASSES, ...GUIDED_PASSES],
  },
  walkAway: {
    setup: {title: 'iPhone 15, station meet', askingPrice: 480},
    actions: [
      IMEI_MATCH,
      answerIdentity({...ANSWERED, kind: 'activationLock', result: 'fail'}),
    ],
  },
  incomplete: {
    setup: {title: 'Galaxy S23', phoneFamily: 'samsung', askingPrice: null},
    actions: [...IDENTITY_PASSES, ...GUIDED_PASSES.slice(0, 6)],
  },
};

export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];

const SAMPLE_DURATION_MS = 520_000;

/** Returns a saved inspection whose verdict the real rules calculated. */
export function buildSampleRecord(
  name: SampleName,
  id = `sample-${name}`,
  createdAtMs = Date.parse('2027-01-10T14:00:00Z'),
): InspectionRecord {
  const {setup, actions} = SAMPLES[name];
  const draft = createInspectionRecord(
    {
      title: 'iPhone 13 Pro',
      mode: 'buying',
      askingPrice: 420,
      currencyCode: 'USD',
      target: 'anotherPhone',
      phoneFamily: 'iphone',
      isQuick: false,
      ...setup,
    },
    id,
    new Date(createdAtMs).toISOString(),
  );
  const completedAt = new Date(createdAtMs + SAMPLE_DURATION_MS).toISOString();
  const record = reduceInspection(actions.reduce(reduceInspection, draft), {
    type: 'complete',
    completedAt,
  });
  return {...record, inspection: {...record.inspection, status: 'saved'}};
}

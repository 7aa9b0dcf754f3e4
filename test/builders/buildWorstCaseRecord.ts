import {CHECKS} from '../../src/domain/inspection/checks';
import {buildInspection} from './buildInspection';

export const HOSTILE_TITLE =
  '<script>alert(1)</script>\'"; DROP TABLE --/../😀';

const CHECKLIST_KEYS = [
  'listingMatch',
  'deviceManagement',
  'imeiBlacklist',
  'voiceCall',
  'wiredCharging',
  'physicalCondition',
  'proofOfPurchase',
] as const;

const PART_NAMES = [
  'Display',
  'Camera',
  'Face ID',
  'Rear glass',
  'Logic board',
];

/** A saved inspection with the widest title and a finding for everything. */
export function buildWorstCaseRecord(notes = '') {
  return buildInspection({
    title: 'W'.repeat(60),
    status: 'saved',
    askingPrice: 100_000,
    notes,
    checks: {
      ...Object.fromEntries(CHECKS.map(({key}) => [key, 'fail'])),
      battery: {result: 'warn', value: '61%'},
      parts: {
        result: 'warn',
        details: {parts: PART_NAMES.map(name => ({name, status: 'unknown'}))},
      },
    },
    checklistAnswers: CHECKLIST_KEYS.map(key => ({key, result: 'fail'})),
  });
}

import {HARDWARE_TESTS, IDENTITY_CHECKS} from './checks';
import type {Inspection, InspectionRecord} from './types';

/** The fields that the Setup screen supplies. */
export type InspectionSetup = Pick<
  Inspection,
  | 'title'
  | 'mode'
  | 'askingPrice'
  | 'currencyCode'
  | 'target'
  | 'phoneFamily'
  | 'device'
  | 'isQuick'
>;

/** Returns a draft in which every check is pending. */
export function createInspectionRecord(
  setup: InspectionSetup,
  id: string,
  createdAt: string,
): InspectionRecord {
  return {
    inspection: {
      ...setup,
      id,
      status: 'draft',
      createdAt,
      completedAt: null,
      verdict: null,
      suggestedDiscountPct: 0,
      notes: '',
    },
    identityChecks: IDENTITY_CHECKS.map(({key}) => ({
      id: `${id}:${key}`,
      inspectionId: id,
      kind: key,
      result: 'pending',
      value: '',
      sourceImagePath: null,
    })),
    testResults: HARDWARE_TESTS.map(({key}, index) => ({
      id: `${id}:${key}`,
      inspectionId: id,
      step: index + 1,
      key,
      result: 'pending',
      measurement: null,
      unit: null,
      detail: '',
      attempts: 0,
    })),
    checklistAnswers: [],
  };
}

import {createInspectionRecord} from '../../src/domain/inspection/createInspectionRecord';
import type {
  CheckKey,
  CheckResult,
  ChecklistAnswer,
  IdentityCheck,
  Inspection,
  InspectionRecord,
  TestResult,
} from '../../src/domain/inspection/types';

export interface InspectionOptions extends Partial<Inspection> {
  /** The result of every check that `checks` does not list. Default: `pass`. */
  defaultResult?: 'pass' | 'skipped' | 'pending';
  /** A result, or the fields to override, for individual checks. */
  checks?: Partial<
    Record<CheckKey, CheckResult | Partial<IdentityCheck | TestResult>>
  >;
  checklistAnswers?: ChecklistAnswer[];
}

const PASSING_VALUES: Partial<Record<CheckKey, string>> = {
  imei: '490154203237518',
  battery: '91%',
};

/** Builds a draft for another iPhone. The `verdict` field is not calculated. */
export function buildInspection({
  defaultResult = 'pass',
  checks = {},
  checklistAnswers = [],
  ...inspectionFields
}: InspectionOptions = {}): InspectionRecord {
  const record = createInspectionRecord(
    {
      title: 'iPhone 13 Pro',
      mode: 'buying',
      askingPrice: 420,
      currencyCode: 'USD',
      target: 'anotherPhone',
      phoneFamily: 'iphone',
      isQuick: false,
    },
    inspectionFields.id ?? '00000000-0000-4000-8000-000000000001',
    '2027-01-10T14:00:00.000Z',
  );

  function getFields(key: CheckKey): object {
    const override = checks[key] ?? defaultResult;
    const fields = typeof override === 'string' ? {result: override} : override;
    const result = fields.result ?? defaultResult;
    const value = result === 'pass' ? PASSING_VALUES[key] : undefined;
    return {
      ...(result !== 'pending' && {result, source: 'user'}),
      ...(value && {value}),
      ...fields,
    };
  }

  return {
    inspection: {...record.inspection, ...inspectionFields},
    identityChecks: record.identityChecks.map(check => ({
      ...check,
      ...getFields(check.kind),
    })),
    testResults: record.testResults.map(testResult => ({
      ...testResult,
      ...getFields(testResult.key),
    })),
    checklistAnswers,
  };
}

import type {
  IdentityCheck,
  Inspection,
  InspectionRecord,
  TestResult,
} from '../../domain/inspection/types';
import type {SqlStatement, SqlValue} from '../device/database';
import {normalizeSearchText} from './summaries';

const CHILD_TABLES = [
  'identity_checks',
  'test_results',
  'checklist_answers',
  'report_files',
];

type Row = Record<string, SqlValue>;

/** Returns at most one statement, since each is a round trip to the native module. */
function buildTableWrites(table: string, rows: Row[]): SqlStatement[] {
  if (rows.length === 0) {
    return [];
  }
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  return [
    {
      sql: `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES ${rows.map(() => placeholders).join()}`,
      parameters: rows.flatMap(row => columns.map(column => row[column])),
    },
  ];
}

function buildInspectionRow(inspection: Inspection): Row {
  return {
    id: inspection.id,
    title: inspection.title,
    search_title: normalizeSearchText(inspection.title),
    mode: inspection.mode,
    asking_price: inspection.askingPrice,
    currency_code: inspection.currencyCode,
    target: inspection.target,
    phone_family: inspection.phoneFamily,
    status: inspection.status,
    created_at: inspection.createdAt,
    completed_at: inspection.completedAt,
    verdict: inspection.verdict,
    suggested_discount_pct: inspection.suggestedDiscountPct,
    notes: inspection.notes,
    optional_fields: JSON.stringify({device: inspection.device}),
  };
}

function buildIdentityCheckRow(check: IdentityCheck): Row {
  const {id, inspectionId, kind, result, value, sourceImagePath, ...optional} =
    check;
  return {
    inspection_id: inspectionId,
    kind,
    id,
    result,
    value,
    source_image_path: sourceImagePath,
    optional_fields: JSON.stringify(optional),
  };
}

function buildTestResultRow({
  id,
  inspectionId,
  step,
  key,
  result,
  measurement,
  unit,
  detail,
  attempts,
  ...optional
}: TestResult): Row {
  return {
    inspection_id: inspectionId,
    step,
    id,
    key,
    result,
    measurement,
    unit,
    detail,
    attempts,
    optional_fields: JSON.stringify(optional),
  };
}

/** Writes the child rows of `record` that `previous` does not share by reference. */
function buildChildWrites(
  record: InspectionRecord,
  previous?: InspectionRecord,
): SqlStatement[] {
  const changedAnswers =
    record.checklistAnswers === previous?.checklistAnswers
      ? []
      : record.checklistAnswers;
  const identityRows = record.identityChecks
    .filter(check => !previous?.identityChecks.includes(check))
    .map(buildIdentityCheckRow);
  const testRows = record.testResults
    .filter(testResult => !previous?.testResults.includes(testResult))
    .map(buildTestResultRow);
  const checklistRows = changedAnswers.map(({key, result}, position) => ({
    inspection_id: record.inspection.id,
    key,
    position,
    result,
  }));
  return [
    ...buildTableWrites('identity_checks', identityRows),
    ...buildTableWrites('test_results', testRows),
    ...buildTableWrites('checklist_answers', checklistRows),
  ];
}

/** Deletes the stored PDF's row, so that the next export renders a new one. */
export function buildReportFileDelete(inspectionId: string): SqlStatement {
  return {
    sql: 'DELETE FROM report_files WHERE inspection_id = ?',
    parameters: [inspectionId],
  };
}

export function buildRecordInsert(record: InspectionRecord): SqlStatement[] {
  return [
    ...buildTableWrites('inspections', [buildInspectionRow(record.inspection)]),
    ...buildChildWrites(record),
  ];
}

function buildOutcomeUpdate(inspection: Inspection): SqlStatement {
  const {id, status, completedAt, verdict, suggestedDiscountPct} = inspection;
  return {
    sql: `UPDATE inspections
      SET status = ?, completed_at = ?, verdict = ?, suggested_discount_pct = ?
      WHERE id = ?`,
    parameters: [status, completedAt, verdict, suggestedDiscountPct, id],
  };
}

/** Writes what an answer or a save has changed. */
export function buildRecordUpdate(
  record: InspectionRecord,
  previous: InspectionRecord,
): SqlStatement[] {
  const childWrites = buildChildWrites(record, previous);
  return record.inspection === previous.inspection
    ? childWrites
    : [buildOutcomeUpdate(record.inspection), ...childWrites];
}

export function buildTitleUpdate(id: string, title: string): SqlStatement[] {
  return [
    {
      sql: 'UPDATE inspections SET title = ?, search_title = ? WHERE id = ?',
      parameters: [title, normalizeSearchText(title), id],
    },
    buildReportFileDelete(id),
  ];
}

export function buildNotesUpdate(id: string, notes: string): SqlStatement[] {
  return [
    {
      sql: 'UPDATE inspections SET notes = ? WHERE id = ?',
      parameters: [notes, id],
    },
    buildReportFileDelete(id),
  ];
}

export function buildRecordDelete(id: string): SqlStatement[] {
  return [
    ...CHILD_TABLES.map(
      table => `DELETE FROM ${table} WHERE inspection_id = ?`,
    ),
    'DELETE FROM inspections WHERE id = ?',
  ].map(sql => ({sql, parameters: [id]}));
}

export function buildAllRecordsDelete(): SqlStatement[] {
  return [...CHILD_TABLES, 'inspections'].map(table => ({
    sql: `DELETE FROM ${table}`,
  }));
}

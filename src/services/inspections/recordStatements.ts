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

function buildRowWrite(
  table: string,
  row: Record<string, SqlValue>,
): SqlStatement {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return {
    sql: `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    parameters: Object.values(row),
  };
}

function buildInspectionWrite(inspection: Inspection): SqlStatement {
  return buildRowWrite('inspections', {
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
  });
}

function buildIdentityCheckWrite(check: IdentityCheck): SqlStatement {
  const {id, inspectionId, kind, result, value, sourceImagePath, ...optional} =
    check;
  return buildRowWrite('identity_checks', {
    inspection_id: inspectionId,
    kind,
    id,
    result,
    value,
    source_image_path: sourceImagePath,
    optional_fields: JSON.stringify(optional),
  });
}

function buildTestResultWrite({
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
}: TestResult): SqlStatement {
  return buildRowWrite('test_results', {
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
  });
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
  return [
    ...record.identityChecks
      .filter(check => !previous?.identityChecks.includes(check))
      .map(buildIdentityCheckWrite),
    ...record.testResults
      .filter(testResult => !previous?.testResults.includes(testResult))
      .map(buildTestResultWrite),
    ...changedAnswers.map(({key, result}, position) =>
      buildRowWrite('checklist_answers', {
        inspection_id: record.inspection.id,
        key,
        position,
        result,
      }),
    ),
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
  return [buildInspectionWrite(record.inspection), ...buildChildWrites(record)];
}

/** Writes what an answer or a save can change. */
export function buildRecordUpdate(
  record: InspectionRecord,
  previous: InspectionRecord,
): SqlStatement[] {
  const {id, status, completedAt, verdict, suggestedDiscountPct} =
    record.inspection;
  return [
    {
      sql: `UPDATE inspections
        SET status = ?, completed_at = ?, verdict = ?, suggested_discount_pct = ?
        WHERE id = ?`,
      parameters: [status, completedAt, verdict, suggestedDiscountPct, id],
    },
    ...buildChildWrites(record, previous),
  ];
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

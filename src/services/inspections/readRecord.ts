import {getCheckIndex} from '../../domain/inspection/checks';
import type {
  ChecklistAnswer,
  IdentityCheck,
  Inspection,
  InspectionRecord,
  TestResult,
} from '../../domain/inspection/types';
import type {Database} from '../device/database';

const SELECT_INSPECTION = `
  SELECT id, title, mode, asking_price AS askingPrice,
    currency_code AS currencyCode, target, phone_family AS phoneFamily, status,
    created_at AS createdAt, completed_at AS completedAt, verdict,
    suggested_discount_pct AS suggestedDiscountPct, notes, optional_fields
  FROM inspections WHERE id = ?`;

const SELECT_IDENTITY_CHECKS = `
  SELECT id, inspection_id AS inspectionId, kind, result, value,
    source_image_path AS sourceImagePath, optional_fields
  FROM identity_checks WHERE inspection_id = ?`;

const SELECT_TEST_RESULTS = `
  SELECT id, inspection_id AS inspectionId, step, key, result, measurement,
    unit, detail, attempts, optional_fields
  FROM test_results WHERE inspection_id = ? ORDER BY step`;

const SELECT_CHECKLIST_ANSWERS = `
  SELECT key, result
  FROM checklist_answers WHERE inspection_id = ? ORDER BY position`;

/** Merges each row's `optional_fields` JSON into its other columns. */
async function queryEntities<Entity>(
  database: Database,
  sql: string,
  inspectionId: string,
): Promise<Entity[]> {
  const rows = await database.query<{optional_fields: string}>(sql, [
    inspectionId,
  ]);
  return rows.map(({optional_fields: json, ...columns}) => ({
    ...columns,
    ...JSON.parse(json),
  }));
}

export async function readRecord(
  database: Database,
  id: string,
): Promise<InspectionRecord | null> {
  const [[inspection], identityChecks, testResults, checklistAnswers] =
    await Promise.all([
      queryEntities<Omit<Inspection, 'isQuick'>>(
        database,
        SELECT_INSPECTION,
        id,
      ),
      queryEntities<IdentityCheck>(database, SELECT_IDENTITY_CHECKS, id),
      queryEntities<TestResult>(database, SELECT_TEST_RESULTS, id),
      database.query<ChecklistAnswer>(SELECT_CHECKLIST_ANSWERS, [id]),
    ]);
  if (!inspection) {
    return null;
  }
  identityChecks.sort(
    (first, second) => getCheckIndex(first.kind) - getCheckIndex(second.kind),
  );
  return {
    inspection: {...inspection, isQuick: false},
    identityChecks,
    testResults,
    checklistAnswers,
  };
}

/** Returns the one inspection that is not saved yet, if there is one. */
export async function readDraft(
  database: Database,
): Promise<InspectionRecord | null> {
  const [row] = await database.query<{id: string}>(
    "SELECT id FROM inspections WHERE status IN ('draft', 'completed') LIMIT 1",
  );
  return row ? readRecord(database, row.id) : null;
}

export async function readInspectionIds(database: Database): Promise<string[]> {
  const rows = await database.query<{id: string}>('SELECT id FROM inspections');
  return rows.map(row => row.id);
}

import type {InspectionRecord} from '../../src/domain/inspection/types';
import {openStorage} from '../../src/services/inspections/openStorage';
import type {StorageServices} from '../../src/services/inspections/openStorage';
import {buildRecordInsert} from '../../src/services/inspections/recordStatements';
import type {Scenario} from '../scenario/scenario';
import {buildSampleRecord, SAMPLE_NAMES} from './sampleRecords';

const SAVED_COUNTS: Record<Scenario['savedData'], number> = {
  none: 0,
  few: 4,
  many: 120,
};

const RECORD_INTERVAL_MS = 53 * 60 * 60 * 1000;

/** Returns `count` saved inspections, newest first, cycling through the verdicts. */
export function buildSampleRecords(count: number): InspectionRecord[] {
  const newestAtMs = Date.now() - 60 * 60 * 1000;
  return Array.from({length: count}, (_, index) => {
    const record = buildSampleRecord(
      SAMPLE_NAMES[index % SAMPLE_NAMES.length],
      `sample-${index}`,
      newestAtMs - index * RECORD_INTERVAL_MS,
    );
    if (index >= SAMPLE_NAMES.length) {
      record.inspection.title += ` (${index + 1})`;
    }
    return record;
  });
}

/** Stores `records` as earlier launches would have. A saved one uses the free save. */
export async function seedRecords(
  records: InspectionRecord[],
  services: StorageServices,
): Promise<void> {
  const outcome = await openStorage(services);
  // A second launch must not bring back the records that were deleted.
  if (
    outcome.status !== 'ready' ||
    outcome.storage.freeSave.getState().isFreeSaveUsed
  ) {
    return;
  }
  const {database, freeSave} = outcome.storage;
  const savedId = records.find(({inspection}) => inspection.status === 'saved')
    ?.inspection.id;
  await database.executeBatch([
    ...records.flatMap(buildRecordInsert),
    ...(savedId ? freeSave.buildUsageStatements(savedId) : []),
  ]);
  if (savedId) {
    await freeSave.confirmUsage(savedId);
  }
}

/** Fills a new disk for the `savedData` option. Call it before the app renders. */
export async function seedSavedData(
  savedData: Scenario['savedData'],
  services: StorageServices,
): Promise<void> {
  if (savedData !== 'none') {
    await seedRecords(buildSampleRecords(SAVED_COUNTS[savedData]), services);
  }
}

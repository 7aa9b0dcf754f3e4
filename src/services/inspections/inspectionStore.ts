import type {InspectionRecord} from '../../domain/inspection/types';
import type {SqlStatement} from '../device/database';
import {logCleanupFailure} from './inspectionFiles';
import type {InspectionFiles} from './inspectionFiles';
import type {InspectionSession} from './inspectionSession';
import {readRecord} from './readRecord';
import {
  buildAllRecordsDelete,
  buildNotesUpdate,
  buildRecordDelete,
  buildTitleUpdate,
} from './recordStatements';
import {buildSettingWrite, readSetting} from './settings';
import type {PreferenceKey} from './settings';
import type {StorageContext} from './storageContext';
import {readSummaryPage} from './summaries';
import type {SummaryPage, SummaryQuery} from './summaries';

/** Saved inspections and preferences. A write that rejects changes nothing. */
export interface InspectionStore extends Pick<
  InspectionFiles,
  'importImage' | 'getImageUri'
> {
  listSummaries(query?: SummaryQuery): Promise<SummaryPage>;
  /** Resolves to null when no inspection has `id`. */
  loadRecord(id: string): Promise<InspectionRecord | null>;
  renameInspection(id: string, title: string): Promise<void>;
  updateNotes(id: string, notes: string): Promise<void>;
  /** Resolves once the rows are deleted. The removal of the files is queued behind it. */
  deleteInspection(id: string): Promise<void>;
  /** Keeps the preferences, the free-save flag and the entitlement. */
  deleteAllData(): Promise<void>;
  getPreference(key: PreferenceKey): Promise<string | null>;
  setPreference(key: PreferenceKey, value: string): Promise<void>;
  /** Calls `listener` after each change to a saved inspection. */
  subscribe(listener: () => void): () => void;
}

export function createInspectionStore(
  {database, files, enqueueWrite, notifyListChanged}: StorageContext,
  session: InspectionSession,
  subscribe: InspectionStore['subscribe'],
): InspectionStore {
  function commitChange(
    statements: SqlStatement[],
    onCommit?: () => void | Promise<void>,
  ): Promise<void> {
    return enqueueWrite(async () => {
      await database.executeBatch(statements);
      await onCommit?.();
      notifyListChanged();
    });
  }

  async function removeAllFiles(): Promise<void> {
    await files.removeAllFiles();
    await files.removeTemporaryFiles(Date.now());
  }

  return {
    subscribe,
    importImage: files.importImage,
    getImageUri: files.getImageUri,
    listSummaries: query => readSummaryPage(database, query),
    // The four queries of a record must not interleave with a write.
    loadRecord: id => enqueueWrite(() => readRecord(database, id)),
    renameInspection: (id, title) => commitChange(buildTitleUpdate(id, title)),
    updateNotes: (id, notes) => commitChange(buildNotesUpdate(id, notes)),
    deleteInspection: id =>
      commitChange(buildRecordDelete(id), () => {
        enqueueWrite(() => files.removeInspectionFiles(id)).catch(
          logCleanupFailure,
        );
      }),
    deleteAllData: () =>
      commitChange(buildAllRecordsDelete(), async () => {
        session.clearState();
        await removeAllFiles().catch(logCleanupFailure);
      }),
    getPreference: key => readSetting(database, key),
    setPreference: (key, value) =>
      database.executeBatch([buildSettingWrite(key, value)]),
  };
}

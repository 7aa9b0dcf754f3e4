import uuid from 'react-native-uuid';
import type {InspectionAction} from '../../domain/inspection/actions';
import {createInspectionRecord} from '../../domain/inspection/createInspectionRecord';
import type {InspectionSetup} from '../../domain/inspection/createInspectionRecord';
import {reduceInspection} from '../../domain/inspection/reducer';
import type {InspectionRecord} from '../../domain/inspection/types';
import {createObservable} from '../createObservable';
import type {Observable} from '../createObservable';
import {logCleanupFailure} from './inspectionFiles';
import {
  buildRecordDelete,
  buildRecordInsert,
  buildRecordUpdate,
} from './recordStatements';
import type {StorageContext} from './storageContext';

export type SaveOutcome =
  {status: 'saved'; inspectionId: string} | {status: 'blocked'};

export interface SessionState {
  /** The running inspection. */
  record: InspectionRecord | null;
  /** The stored inspection that is not saved yet. */
  draft: InspectionRecord | null;
  /** True from a blocked save until the next save or the end of the run. */
  isSavePending: boolean;
}

/** A method that rejects leaves the state and the stored data as they were. */
export interface InspectionSession extends Observable<SessionState> {
  /** A full inspection replaces the draft; a Quick Check writes nothing. */
  startInspection(setup: InspectionSetup): Promise<void>;
  resumeDraft(): void;
  /**
   * Stores `actions` in one transaction. `onStored` runs synchronously with the state
   * change, so that React renders its updates together with the new record. It must not throw.
   */
  applyActions(
    actions: InspectionAction[],
    onStored?: () => void,
  ): Promise<void>;
  saveInspection(isPremium: boolean): Promise<SaveOutcome>;
  /** Clears `record` and removes the files of an unsaved Quick Check. */
  endInspection(): void;
  /** Drops `record` and `draft` after their rows were deleted. */
  clearState(): void;
}

export function createInspectionSession(
  {database, files, freeSave, enqueueWrite, notifyListChanged}: StorageContext,
  storedDraft: InspectionRecord | null,
): InspectionSession {
  const {getState, subscribe, updateState} = createObservable<SessionState>({
    record: null,
    draft: storedDraft,
    isSavePending: false,
  });

  function getRunningRecord(): InspectionRecord {
    const {record} = getState();
    if (!record) {
      throw new Error('No inspection is running');
    }
    return record;
  }

  /** The run can end during a write, so `changed` replaces only its own copies. */
  function publishRecord(changed: InspectionRecord): void {
    const {record, draft} = getState();
    const {id, status} = changed.inspection;
    const isSaved = status === 'saved';
    updateState({
      ...(record?.inspection.id === id && {record: changed}),
      ...(draft?.inspection.id === id && {draft: isSaved ? null : changed}),
    });
    if (isSaved) {
      notifyListChanged();
    }
  }

  function replaceRecord(nextRecord: InspectionRecord | null): void {
    const endedInspection = getState().record?.inspection;
    updateState({record: nextRecord, isSavePending: false});
    if (endedInspection) {
      const endedAtMs = Date.now();
      enqueueWrite(async () => {
        await files.removeTemporaryFiles(endedAtMs);
        if (endedInspection.isQuick) {
          await files.removeCachedFiles(endedInspection.id);
        }
      }).catch(logCleanupFailure);
    }
  }

  async function replaceDraft(nextDraft: InspectionRecord): Promise<void> {
    const previousId = getState().draft?.inspection.id;
    await database.executeBatch([
      ...(previousId ? buildRecordDelete(previousId) : []),
      ...buildRecordInsert(nextDraft),
    ]);
    updateState({draft: nextDraft});
    if (previousId) {
      if (getState().record?.inspection.id === previousId) {
        replaceRecord(null);
      }
      await files.removeInspectionFiles(previousId).catch(logCleanupFailure);
    }
  }

  async function writeSavedRecord(record: InspectionRecord): Promise<void> {
    const {id, isQuick} = record.inspection;
    const savedRecord: InspectionRecord = {
      ...record,
      inspection: {...record.inspection, status: 'saved', isQuick: false},
    };
    await files.persistImages(record);
    await database.executeBatch([
      ...(isQuick
        ? buildRecordInsert(savedRecord)
        : buildRecordUpdate(savedRecord, record)),
      ...freeSave.buildUsageStatements(id),
    ]);
    publishRecord(savedRecord);
    await freeSave.confirmUsage(id);
  }

  return {
    getState,
    subscribe,
    startInspection: setup =>
      enqueueWrite(async () => {
        const createdAt = new Date().toISOString();
        const record = createInspectionRecord(setup, uuid.v4(), createdAt);
        if (!setup.isQuick) {
          await replaceDraft(record);
        }
        replaceRecord(record);
      }),
    resumeDraft: () => replaceRecord(getState().draft),
    applyActions: (actions, onStored) =>
      enqueueWrite(async () => {
        const previous = getRunningRecord();
        const record = actions.reduce(reduceInspection, previous);
        if (!record.inspection.isQuick) {
          await database.executeBatch(buildRecordUpdate(record, previous));
        }
        publishRecord(record);
        onStored?.();
      }),
    saveInspection: isPremium =>
      enqueueWrite(async (): Promise<SaveOutcome> => {
        const record = getRunningRecord();
        updateState({isSavePending: false});
        if (record.inspection.status !== 'saved') {
          if (!isPremium && !(await freeSave.checkAvailability())) {
            updateState({isSavePending: getState().record === record});
            return {status: 'blocked'};
          }
          await writeSavedRecord(record);
        }
        return {status: 'saved', inspectionId: record.inspection.id};
      }),
    endInspection: () => replaceRecord(null),
    clearState: () =>
      updateState({record: null, draft: null, isSavePending: false}),
  };
}

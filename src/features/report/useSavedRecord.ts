import {useEffect, useState} from 'react';
import type {InspectionRecord} from '../../domain/inspection/types';
import {useInspectionStore} from '../../shared/providers/StorageProvider';

export type SavedRecordState =
  | {status: 'loading' | 'missing' | 'failed'}
  | {status: 'loaded'; record: InspectionRecord};

/** Loads the inspection `inspectionId` unless `initialRecord` is given, and after each change. */
export function useSavedRecord(
  inspectionId: string,
  initialRecord: InspectionRecord | null,
): {
  state: SavedRecordState;
  retry: () => void;
} {
  const store = useInspectionStore();
  const [state, setState] = useState<SavedRecordState>(
    initialRecord
      ? {status: 'loaded', record: initialRecord}
      : {status: 'loading'},
  );
  const hasInitialRecord = initialRecord !== null;
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    function loadRecord(): void {
      store.loadRecord(inspectionId).then(
        record =>
          setState(previous => {
            if (record) {
              return {status: 'loaded', record};
            }
            // A deleted report stays visible while its screen animates out.
            return previous.status === 'loaded'
              ? previous
              : {status: 'missing'};
          }),
        () => setState({status: 'failed'}),
      );
    }
    if (!hasInitialRecord || attemptIndex > 0) {
      loadRecord();
    }
    return store.subscribe(loadRecord);
  }, [store, inspectionId, hasInitialRecord, attemptIndex]);

  return {
    state,
    retry() {
      setState({status: 'loading'});
      setAttemptIndex(attemptIndex + 1);
    },
  };
}

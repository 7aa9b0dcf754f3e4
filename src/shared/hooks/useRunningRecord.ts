import {useState} from 'react';
import type {InspectionRecord} from '../../domain/inspection/types';
import {useActiveInspection} from '../providers/ActiveInspectionProvider';

/**
 * Returns the running inspection for a screen that opens only during one. The last
 * value is kept while the screen animates out after the inspection has ended.
 */
export function useRunningRecord(): InspectionRecord {
  const {record} = useActiveInspection();
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) {
    setLastRecord(record);
  }
  const runningRecord = record ?? lastRecord;
  if (!runningRecord) {
    throw new Error(
      'useRunningRecord was called while no inspection is running',
    );
  }
  return runningRecord;
}

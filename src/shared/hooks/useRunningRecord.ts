import {useState} from 'react';
import {BLANK_RECORD} from '../../domain/inspection/blankRecord';
import type {InspectionRecord} from '../../domain/inspection/types';
import {useActiveInspection} from '../providers/ActiveInspectionProvider';

/**
 * Returns the running inspection for a screen that is shown only during one. A page
 * that is pre-rendered before the start receives a blank record, and a screen that
 * animates out after the end keeps the last one.
 */
export function useRunningRecord(): InspectionRecord {
  const {record} = useActiveInspection();
  const [lastRecord, setLastRecord] = useState(record ?? BLANK_RECORD);
  if (record && record !== lastRecord) {
    setLastRecord(record);
  }
  return record ?? lastRecord;
}

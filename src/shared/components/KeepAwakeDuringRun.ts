import {useEffect} from 'react';
import {useActiveInspection} from '../providers/ActiveInspectionProvider';
import {useServices} from '../providers/ServicesProvider';

/** Suspends the screen timeout while an inspection runs: a locked phone needs its owner. */
export function KeepAwakeDuringRun(): null {
  const {deviceControls} = useServices();
  const {record} = useActiveInspection();
  const isRunning = record !== null && record.inspection.status !== 'saved';
  useEffect(() => {
    if (isRunning) {
      deviceControls.setKeepAwake(true);
      return () => deviceControls.setKeepAwake(false);
    }
  }, [deviceControls, isRunning]);
  return null;
}

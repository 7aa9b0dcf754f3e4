import {useEffect, useState} from 'react';
import {
  MAGNETOMETER,
  SENSOR_GRADING_INTERVAL_MS,
} from '../../../../config/sensors';
import {getTestResult} from '../../../../domain/inspection/progress';
import type {InspectionRecord} from '../../../../domain/inspection/types';
import {gradeMagnetometer} from '../../../../domain/sensors/gradeMagnetometer';
import type {MagnetometerGrade} from '../../../../domain/sensors/gradeMagnetometer';
import {createObservable} from '../../../../services/createObservable';
import type {Observable} from '../../../../services/createObservable';
import {useIsScreenActive} from '../../../../shared/hooks/useIsScreenActive';
import {useRunningRecord} from '../../../../shared/hooks/useRunningRecord';
import {useServices} from '../../../../shared/providers/ServicesProvider';
import {startSensorRecorder} from '../sensors/startSensorRecorder';

export interface CompassReadout {
  progressDeg: number;
  fieldMicrotesla: number | null;
  remainingMs: number;
}

export interface MagnetometerTest {
  /** Null while measuring. */
  grade: MagnetometerGrade | null;
  /** Updates without re-rendering the caller. */
  readout: Observable<CompassReadout>;
}

function hasGyroscopePassed(record: InspectionRecord): boolean {
  const {components = []} = getTestResult(record, 'motionSensors');
  return components.some(
    ({key, result}) => key === 'gyroscope' && result === 'pass',
  );
}

export function useMagnetometerTest(): MagnetometerTest {
  const {motionSensors, deviceInfo} = useServices();
  const isGyroscopeTrusted = hasGyroscopePassed(useRunningRecord());
  const [grade, setGrade] = useState<MagnetometerGrade | null>(null);
  const [readout] = useState(() =>
    createObservable<CompassReadout>({
      progressDeg: 0,
      fieldMicrotesla: null,
      remainingMs: MAGNETOMETER.timeoutMs,
    }),
  );
  const isMeasuring = useIsScreenActive() && grade === null;

  useEffect(() => {
    if (!isMeasuring) {
      return;
    }
    const magnetometer = startSensorRecorder(motionSensors, 'magnetometer');
    const gyroscope = isGyroscopeTrusted
      ? startSensorRecorder(motionSensors, 'gyroscope')
      : null;
    const deadlineMs = Date.now() + MAGNETOMETER.timeoutMs;
    const interval = setInterval(() => {
      const currentGrade = gradeMagnetometer(
        magnetometer.getRecording(),
        gyroscope?.getRecording() ?? null,
        deviceInfo.platform === 'ios',
      );
      const {progressDeg, fieldMicrotesla, isFinal} = currentGrade;
      const remainingMs = deadlineMs - Date.now();
      readout.updateState({progressDeg, fieldMicrotesla, remainingMs});
      if (isFinal || remainingMs <= 0) {
        clearInterval(interval);
        setGrade(currentGrade);
      }
    }, SENSOR_GRADING_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      magnetometer.stop();
      gyroscope?.stop();
    };
  }, [deviceInfo, isGyroscopeTrusted, isMeasuring, motionSensors, readout]);

  return {grade, readout};
}

import {useEffect, useEffectEvent, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {REST, SENSOR_SAMPLE_INTERVAL_MS} from '../../../../config/sensors';
import type {
  MotionGrade,
  MotionGrades,
} from '../../../../domain/sensors/gradeMotion';
import {isFinalMotionGrade} from '../../../../domain/sensors/motionPhase';
import type {MotionPhase} from '../../../../domain/sensors/motionPhase';
import {
  buildVector,
  DEGREES_PER_RADIAN,
  ZERO_VECTOR,
} from '../../../../domain/sensors/signals';
import type {Vector} from '../../../../domain/sensors/types';
import {createObservable} from '../../../../services/createObservable';
import type {Observable} from '../../../../services/createObservable';
import {useIsScreenActive} from '../../../../shared/hooks/useIsScreenActive';
import {useServices} from '../../../../shared/providers/ServicesProvider';
import {MOTION_KEYS, startMotionMeasurement} from './startMotionMeasurement';
import type {MotionComponentGrades} from './startMotionMeasurement';

export interface MotionReadout {
  magnitudeG: number | null;
  rotationSpansDeg: Vector;
  remainingMs: number;
}

interface MotionStatus {
  phaseName: MotionPhase['name'];
  /** The components that are decided. */
  grades: MotionComponentGrades;
}

/** Only `phaseName` and `grades` re-render the caller. */
export interface MotionTest extends MotionStatus {
  /** The smoothed acceleration, updated on every sample. */
  tiltG: SharedValue<Vector>;
  /** The recent rotation, which decays to zero; updated on every sample. */
  rotationDeg: SharedValue<Vector>;
  readout: Observable<MotionReadout>;
  /** Measures the components that have not passed, or all if none is left. */
  retryMeasurement(): void;
}

const TILT_SMOOTHING_FACTOR = 0.25;
const ROTATION_DECAY_FACTOR = 0.99;
const DEGREES_PER_RATE_SAMPLE =
  (DEGREES_PER_RADIAN * SENSOR_SAMPLE_INTERVAL_MS) / 1000;

function filterGrades(
  grades: MotionComponentGrades,
  predicate: (grade: MotionGrade) => boolean,
): MotionComponentGrades {
  return Object.fromEntries(
    MOTION_KEYS.flatMap(key =>
      grades[key] && predicate(grades[key]) ? [[key, grades[key]]] : [],
    ),
  );
}

function isPass(grade: MotionGrade): boolean {
  return grade.result === 'pass';
}

export function useMotionTest(): MotionTest {
  const {motionSensors, deviceInfo} = useServices();
  const [status, setStatus] = useState<MotionStatus>({
    phaseName: 'rest',
    grades: {},
  });
  const [retryCount, setRetryCount] = useState(0);
  const [readout] = useState(() =>
    createObservable<MotionReadout>({
      magnitudeG: null,
      rotationSpansDeg: ZERO_VECTOR,
      remainingMs: REST.timeoutMs,
    }),
  );
  const tiltG = useSharedValue(ZERO_VECTOR);
  const rotationDeg = useSharedValue(ZERO_VECTOR);
  const isMeasuring = useIsScreenActive() && status.phaseName !== 'finished';

  const showProgress = useEffectEvent(
    (
      allGrades: MotionGrades,
      phaseName: MotionPhase['name'],
      remainingMs: number,
    ) => {
      readout.updateState({
        magnitudeG: allGrades.accelerometer.measurement,
        rotationSpansDeg: allGrades.rotationSpansDeg,
        remainingMs,
      });
      const grades = filterGrades(
        allGrades,
        grade => phaseName === 'finished' || isFinalMotionGrade(grade),
      );
      if (
        phaseName !== status.phaseName ||
        MOTION_KEYS.some(
          key => grades[key]?.reason !== status.grades[key]?.reason,
        )
      ) {
        setStatus({phaseName, grades});
      }
    },
  );
  const getPassedGrades = useEffectEvent(() =>
    filterGrades(status.grades, isPass),
  );

  useEffect(() => {
    if (!isMeasuring) {
      return;
    }
    // Local copies, because reading a shared value blocks on the UI thread.
    let tilt = ZERO_VECTOR;
    let rotation = ZERO_VECTOR;
    return startMotionMeasurement({
      motionSensors,
      isGyroscopeRequired: deviceInfo.platform === 'ios',
      retainedGrades: getPassedGrades(),
      onAcceleration(sample) {
        tilt = buildVector(
          axis =>
            tilt[axis] + TILT_SMOOTHING_FACTOR * (sample[axis] - tilt[axis]),
        );
        tiltG.set(tilt);
      },
      onRotationRate(sample) {
        rotation = buildVector(
          axis =>
            ROTATION_DECAY_FACTOR * rotation[axis] +
            DEGREES_PER_RATE_SAMPLE * sample[axis],
        );
        rotationDeg.set(rotation);
      },
      onProgress: (...progress) => showProgress(...progress),
    });
  }, [deviceInfo, isMeasuring, motionSensors, retryCount, rotationDeg, tiltG]);

  function retryMeasurement(): void {
    const hasNothingToRetest = MOTION_KEYS.every(key =>
      ['responsive', 'missing'].includes(status.grades[key]?.reason ?? ''),
    );
    setStatus({
      phaseName: 'rest',
      grades: hasNothingToRetest ? {} : filterGrades(status.grades, isPass),
    });
    setRetryCount(count => count + 1);
  }

  return {...status, tiltG, rotationDeg, readout, retryMeasurement};
}

import {
  MAX_SENSOR_SAMPLE_COUNT,
  SENSOR_SILENCE_TIMEOUT_MS,
} from '../../../../config/sensors';
import type {
  SensorKind,
  SensorRecording,
  SensorSample,
} from '../../../../domain/sensors/types';
import type {MotionSensors} from '../../../../services/device/motionSensors';

export interface SensorRecorder {
  getRecording(): SensorRecording;
  stop(): void;
}

/** Keeps the first `MAX_SENSOR_SAMPLE_COUNT` samples; `onSample` receives all. */
export function startSensorRecorder(
  motionSensors: MotionSensors,
  kind: SensorKind,
  onSample?: (sample: SensorSample) => void,
): SensorRecorder {
  const samples: SensorSample[] = [];
  let lastActivityAtMs = Date.now();
  let isMissing = false;

  const stop = motionSensors.subscribe(kind, {
    onSample(sample) {
      lastActivityAtMs = Date.now();
      if (samples.length < MAX_SENSOR_SAMPLE_COUNT) {
        samples.push(sample);
      }
      onSample?.(sample);
    },
    onUnavailable() {
      isMissing = true;
    },
  });

  function getRecording(): SensorRecording {
    if (isMissing) {
      return {status: 'missing', samples};
    }
    const isSilent = Date.now() - lastActivityAtMs >= SENSOR_SILENCE_TIMEOUT_MS;
    return {status: isSilent ? 'silent' : 'streaming', samples};
  }

  return {getRecording, stop};
}

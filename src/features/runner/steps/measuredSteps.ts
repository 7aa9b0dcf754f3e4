import type {ComponentType} from 'react';
import type {TestKey} from '../../../domain/inspection/types';

/** The steps that drive this phone's own hardware. */
export const MEASURED_STEPS: Partial<Record<TestKey, ComponentType>> = {
  // deadPixels

  // multitouch

  // cameras and flashlight

  // motionSensors, magnetometer, gps

  // buttons, haptics

  // biometrics

  // audio

  // connectivity
};

import type {TestKey} from '../../../domain/inspection/types';
import {
  flashlightGuide,
  frontCameraGuide,
  telephotoCameraGuide,
  ultrawideCameraGuide,
  wideCameraGuide,
} from './cameraGuides';
import {
  audioGuide,
  buttonsGuide,
  connectivityGuide,
  hapticsGuide,
} from './controlGuides';
import {deadPixelsGuide, multitouchGuide} from './displayGuides';
import {
  biometricsGuide,
  gpsGuide,
  magnetometerGuide,
  motionSensorsGuide,
} from './sensorGuides';
import type {TestGuide} from './testGuide';

export const TEST_GUIDES: Record<TestKey, TestGuide> = {
  deadPixels: deadPixelsGuide,
  multitouch: multitouchGuide,
  frontCamera: frontCameraGuide,
  wideCamera: wideCameraGuide,
  ultrawideCamera: ultrawideCameraGuide,
  telephotoCamera: telephotoCameraGuide,
  flashlight: flashlightGuide,
  motionSensors: motionSensorsGuide,
  magnetometer: magnetometerGuide,
  gps: gpsGuide,
  buttons: buttonsGuide,
  haptics: hapticsGuide,
  biometrics: biometricsGuide,
  audio: audioGuide,
  connectivity: connectivityGuide,
};

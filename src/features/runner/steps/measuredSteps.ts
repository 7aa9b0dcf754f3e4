import type {ComponentType} from 'react';
import type {TestKey} from '../../../domain/inspection/types';
import {BiometricsStep} from './biometrics/BiometricsStep';
import {ConnectivityStep} from './connectivity/ConnectivityStep';
import {GpsStep} from './gps/GpsStep';
import {MagnetometerStep} from './magnetometer/MagnetometerStep';
import {MotionStep} from './motion/MotionStep';
import {AudioStep} from './audio/AudioStep';
import {DeadPixelsStep} from './deadPixels/DeadPixelsStep';
import {MultitouchStep} from './multitouch/MultitouchStep';
import {
  FrontCameraStep,
  TelephotoCameraStep,
  UltrawideCameraStep,
  WideCameraStep,
} from './camera/CameraStep';
import {FlashlightStep} from './flashlight/FlashlightStep';
import {ButtonsStep} from './buttons/ButtonsStep';
import {HapticsStep} from './haptics/HapticsStep';

/** The steps that drive this phone's own hardware. */
export const MEASURED_STEPS: Partial<Record<TestKey, ComponentType>> = {
  deadPixels: DeadPixelsStep,

  multitouch: MultitouchStep,

  frontCamera: FrontCameraStep,
  wideCamera: WideCameraStep,
  ultrawideCamera: UltrawideCameraStep,
  telephotoCamera: TelephotoCameraStep,
  flashlight: FlashlightStep,

  motionSensors: MotionStep,
  magnetometer: MagnetometerStep,
  gps: GpsStep,

  buttons: ButtonsStep,
  haptics: HapticsStep,

  biometrics: BiometricsStep,

  audio: AudioStep,

  connectivity: ConnectivityStep,
};

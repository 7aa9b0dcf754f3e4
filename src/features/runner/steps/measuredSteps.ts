import type {ComponentType} from 'react';
import type {TestKey} from '../../../domain/inspection/types';
import {AudioStep} from './audio/AudioStep';
import {BiometricsStep} from './biometrics/BiometricsStep';
import {ButtonsStep} from './buttons/ButtonsStep';
import {
  FrontCameraStep,
  TelephotoCameraStep,
  UltrawideCameraStep,
  WideCameraStep,
} from './camera/CameraStep';
import {ConnectivityStep} from './connectivity/ConnectivityStep';
import {DeadPixelsStep} from './deadPixels/DeadPixelsStep';
import {FlashlightStep} from './flashlight/FlashlightStep';
import {GpsStep} from './gps/GpsStep';
import {HapticsStep} from './haptics/HapticsStep';
import {MagnetometerStep} from './magnetometer/MagnetometerStep';
import {MotionStep} from './motion/MotionStep';
import {MultitouchStep} from './multitouch/MultitouchStep';

/** The steps that drive this phone's own hardware. */
export const MEASURED_STEPS: Record<TestKey, ComponentType> = {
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

import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  setFullBrightness(isEnabled: boolean): void;
  setKeepAwake(isEnabled: boolean): void;
  getVolumeLevel(): Promise<number>;
  setVolumeButtonEventsEnabled(isEnabled: boolean): void;
  setPowerButtonEventsEnabled(isEnabled: boolean): void;
  /** The payload is `volumeUp` or `volumeDown`. */
  readonly onVolumeButtonPress: CodegenTypes.EventEmitter<string>;
  readonly onPowerButtonPress: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDeviceControls');

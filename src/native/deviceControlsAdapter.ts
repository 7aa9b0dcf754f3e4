import type {CodegenTypes} from 'react-native';
import type {VolumeButton} from '../domain/buttons/gradeButtons';
import type {DeviceControls} from '../services/device/deviceControls';
import NativeDeviceControls from './specs/NativeDeviceControls';

/** Keeps the native event source enabled while it has at least one listener. */
function createSubscriber<Payload>(
  addListener: CodegenTypes.EventEmitter<Payload>,
  setEventsEnabled: (isEnabled: boolean) => void,
): (listener: (payload: Payload) => void) => () => void {
  const subscriptions = new Set<unknown>();
  return listener => {
    const subscription = addListener(listener);
    subscriptions.add(subscription);
    if (subscriptions.size === 1) {
      setEventsEnabled(true);
    }
    return () => {
      subscription.remove();
      if (subscriptions.delete(subscription) && subscriptions.size === 0) {
        setEventsEnabled(false);
      }
    };
  };
}

export function createDeviceControlsAdapter(): DeviceControls {
  return {
    setFullBrightness: isEnabled =>
      NativeDeviceControls.setFullBrightness(isEnabled),
    setKeepAwake: isEnabled => NativeDeviceControls.setKeepAwake(isEnabled),
    getVolumeLevel: () => NativeDeviceControls.getVolumeLevel(),
    subscribeToVolumeButtons: createSubscriber<VolumeButton>(
      listener =>
        NativeDeviceControls.onVolumeButtonPress(button =>
          listener(button as VolumeButton),
        ),
      isEnabled => NativeDeviceControls.setVolumeButtonEventsEnabled(isEnabled),
    ),
    subscribeToPowerButton: createSubscriber<void>(
      listener => NativeDeviceControls.onPowerButtonPress(listener),
      isEnabled => NativeDeviceControls.setPowerButtonEventsEnabled(isEnabled),
    ),
  };
}

import type {AudioDevicesInfo} from 'react-native-audio-api';

/** `AVAudioSession.Port` values. */
const IOS_BUILT_IN_PORTS = ['Speaker', 'MicrophoneBuiltIn'];

/** The library names a few `AudioDeviceInfo` types and numbers the others. */
const ANDROID_EXTERNAL_OUTPUTS = [
  'Wired Headset',
  'Wired Headphones',
  'Bluetooth A2DP',
  'Other (5)', // TYPE_LINE_ANALOG
  'Other (6)', // TYPE_LINE_DIGITAL
  'Other (9)', // TYPE_HDMI
  'Other (11)', // TYPE_USB_DEVICE
  'Other (12)', // TYPE_USB_ACCESSORY
  'Other (13)', // TYPE_DOCK
  'Other (19)', // TYPE_AUX_LINE
  'Other (22)', // TYPE_USB_HEADSET
  'Other (23)', // TYPE_HEARING_AID
  'Other (26)', // TYPE_BLE_HEADSET
  'Other (27)', // TYPE_BLE_SPEAKER
  'Other (30)', // TYPE_BLE_BROADCAST
];

/**
 * iOS reports the current route. Android leaves the current lists empty and
 * sends media to any external output that is connected.
 */
export function isBuiltInRoute(devices: AudioDevicesInfo): boolean {
  return (
    [...devices.currentInputs, ...devices.currentOutputs].every(port =>
      IOS_BUILT_IN_PORTS.includes(port.category),
    ) &&
    !devices.availableOutputs.some(output =>
      ANDROID_EXTERNAL_OUTPUTS.includes(output.category),
    )
  );
}

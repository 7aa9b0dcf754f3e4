import type {DeviceInfo} from '../../../../services/device/deviceInfo';
import type {Permission} from '../../../../shared/hooks/usePermission';
import type {ConnectivityTest} from './useConnectivityTest';

interface ConnectivityPrompt {
  title: string;
  instruction: string;
  /** Labels the button that stops waiting for the missing route. */
  endWaitLabel?: string;
}

/** Indexed by the number of radios that passed. */
const RESULT_TITLES = [
  'No connection seen',
  'One of three connects',
  'Two of three connect',
  'All three connect',
];

export function getConnectivityPrompt(
  {observations, grades}: ConnectivityTest,
  platform: DeviceInfo['platform'],
  permissionState: Permission['state'],
): ConnectivityPrompt {
  const panel =
    platform === 'ios' ? '**Control Centre**' : '**Quick Settings**';
  if (permissionState === 'notAsked') {
    return {
      title: 'Start with Bluetooth',
      instruction: 'Wi-Fi and cellular need no permission.',
    };
  }
  if (observations.connectionType === null) {
    return {
      title: 'Checking the radios',
      instruction: 'Wi-Fi, Bluetooth and cellular each get their own result.',
    };
  }
  if (grades.wifi.result === 'pending') {
    return {
      title: 'Join a Wi-Fi network',
      instruction: `Turn Wi-Fi on in ${panel}. Your own phone’s hotspot works too.`,
      endWaitLabel: 'There is no Wi-Fi here',
    };
  }
  if (grades.cellular.result === 'pending') {
    return {
      title:
        observations.connectionType === 'wifi'
          ? 'Now turn Wi-Fi off'
          : 'Turn mobile data on',
      instruction: `Use ${panel}. Cellular needs a SIM, and shows only while Wi-Fi is off.`,
      endWaitLabel: 'This phone has no SIM',
    };
  }
  switch (grades.bluetooth.reason) {
    case 'working':
    case 'denied':
    case 'missing':
      return {
        title:
          RESULT_TITLES[
            Object.values(grades).filter(({result}) => result === 'pass').length
          ],
        instruction: 'You can put Wi-Fi back as it was.',
      };
    case 'locationOff':
      return {
        title: 'Now turn Location on',
        instruction: `Use ${panel}. Android 11 and earlier scan for Bluetooth devices only while Location is on.`,
      };
    default:
      return {
        title: 'Now check Bluetooth',
        instruction: `Make sure it is on in ${panel}, with another phone or earbuds close by.`,
      };
  }
}

import type {DeviceInfo} from '../../../../services/device/deviceInfo';
import type {ConnectivityTest} from './useConnectivityTest';

interface ConnectivityPrompt {
  title: string;
  instruction: string;
  /** Labels the button that stops waiting for the missing route. */
  endWaitLabel?: string;
}

export function getConnectivityPrompt(
  {observations, grades}: ConnectivityTest,
  platform: DeviceInfo['platform'],
): ConnectivityPrompt {
  const panel =
    platform === 'ios' ? '**Control Centre**' : '**Quick Settings**';
  if (observations.connectionType === null) {
    return {
      title: 'Checking the radios',
      instruction: 'Wi-Fi, Bluetooth and cellular each get their own result.',
    };
  }
  if (!observations.hasSeenWifi) {
    return {
      title: 'Join a Wi-Fi network',
      instruction: `Turn Wi-Fi on in ${panel}. Your own phone’s hotspot works too.`,
      endWaitLabel: 'There is no Wi-Fi here',
    };
  }
  if (!observations.hasSeenCellular) {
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
      return {
        title: 'All three connect',
        instruction: 'You can put Wi-Fi back as it was.',
      };
    case 'denied':
    case 'missing':
      return {
        title: 'Two of three connect',
        instruction: 'You can put Wi-Fi back as it was.',
      };
    default:
      return {
        title: 'Now check Bluetooth',
        instruction: `Make sure it is on in ${panel}, with another phone or earbuds close by.`,
      };
  }
}

import {Vibration} from 'react-native';
import {stop, trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../services/device/haptics';

const FEEDBACK_TYPES = {
  light: 'impactLight',
  heavy: 'impactHeavy',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createHapticsAdapter(): Haptics {
  return {
    playFeedback: () => trigger(FEEDBACK_TYPES.light),
    playPattern(pattern) {
      if (pattern === 'buzz') {
        Vibration.vibrate();
      } else {
        trigger(FEEDBACK_TYPES[pattern], {ignoreAndroidSystemSettings: true});
      }
    },
    cancelPattern() {
      stop();
      Vibration.cancel();
    },
  };
}

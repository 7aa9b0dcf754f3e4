import {Vibration} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {createHapticsAdapter} from '../hapticsAdapter';

jest.mock('react-native-haptic-feedback', () => ({
  trigger: jest.fn(),
  stop: jest.fn(),
}));

describe('createHapticsAdapter', () => {
  it('plays a test pattern in silent mode too', () => {
    createHapticsAdapter().playPattern('heavy');
    expect(trigger).toHaveBeenLastCalledWith('impactHeavy', {
      ignoreAndroidSystemSettings: true,
    });
  });

  it('leaves result feedback to the system settings', () => {
    createHapticsAdapter().playFeedback();
    expect(trigger).toHaveBeenLastCalledWith('impactLight');
  });

  it('plays the buzz on the vibration motor', () => {
    createHapticsAdapter().playPattern('buzz');
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });
});

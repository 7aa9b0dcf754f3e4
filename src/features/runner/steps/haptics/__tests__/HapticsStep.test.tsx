import {screen} from '@testing-library/react-native';
import {resumeInspection} from '../../../../../../test/resumeInspection';
import {advanceTime, pressControl} from '../../../../../../test/userActions';
import {
  HAPTIC_PATTERN_INTERVAL_MS,
  HAPTIC_START_DELAY_MS,
} from '../../../../../config/controls';

const SEQUENCE_DURATION_MS =
  HAPTIC_START_DELAY_MS + 4 * HAPTIC_PATTERN_INTERVAL_MS;

async function openHapticsStep() {
  const app = await resumeInspection({
    target: 'thisPhone',
    checks: {haptics: 'pending'},
  });
  await screen.findByText('Can you feel these?');
  const {calls} = app.services.haptics;
  return {
    ...app,
    getPlaybackCalls: () => calls.filter(call => call !== 'feedback'),
  };
}

describe('HapticsStep', () => {
  it('plays each of the four patterns once without a tap', async () => {
    const app = await openHapticsStep();
    await advanceTime(2 * SEQUENCE_DURATION_MS);

    expect(app.getPlaybackCalls()).toEqual([
      'light',
      'heavy',
      'success',
      'buzz',
    ]);
  });

  it('leaves the result to the user', async () => {
    await openHapticsStep();
    await advanceTime(SEQUENCE_DURATION_MS);

    expect(screen.queryByText(/^Result:/)).toBeNull();
  });

  it('plays a tapped pattern in place of the rest of the sequence', async () => {
    const app = await openHapticsStep();
    await advanceTime(HAPTIC_START_DELAY_MS);
    await pressControl('Play Buzz');
    await advanceTime(SEQUENCE_DURATION_MS);

    expect(app.getPlaybackCalls()).toEqual(['light', 'buzz']);
  });

  it('stops the motor in the background', async () => {
    const app = await openHapticsStep();
    await advanceTime(HAPTIC_START_DELAY_MS);
    await app.setAppState('background');
    await advanceTime(SEQUENCE_DURATION_MS);

    expect(app.getPlaybackCalls()).toEqual(['light', 'cancel']);
  });

  it('resumes the sequence in the foreground', async () => {
    const app = await openHapticsStep();
    await advanceTime(HAPTIC_START_DELAY_MS);
    await app.setAppState('background');
    await app.setAppState('active');
    await advanceTime(SEQUENCE_DURATION_MS);

    expect(app.getPlaybackCalls()).toEqual([
      'light',
      'cancel',
      'heavy',
      'success',
      'buzz',
    ]);
  });

  it('stops the motor when the step is left', async () => {
    const app = await openHapticsStep();
    await advanceTime(HAPTIC_START_DELAY_MS);
    await pressControl('Pass');
    await advanceTime(SEQUENCE_DURATION_MS);

    expect(app.getPlaybackCalls()).toEqual(['light', 'cancel']);
  });

  it('starts the sequence again on Retry', async () => {
    const app = await openHapticsStep();
    await advanceTime(SEQUENCE_DURATION_MS);
    await pressControl('Retry');
    await advanceTime(HAPTIC_START_DELAY_MS);

    expect(app.getPlaybackCalls().slice(-2)).toEqual(['cancel', 'light']);
  });
});

import {screen} from '@testing-library/react-native';
import {resumeInspection} from '../resumeInspection';
import {advanceTime, pressControl} from '../userActions';

async function testMicrophoneInLoudRoom() {
  const app = await resumeInspection(
    {target: 'thisPhone', checks: {audio: 'pending'}},
    {room: 'loud'},
  );
  await pressControl('Start');
  await advanceTime(3000);
  return app;
}

describe('6. Noisy microphone test', () => {
  it('shows Warn and offers Retry', async () => {
    await testMicrophoneInLoudRoom();

    expect(screen.getByText('Warn')).toBeOnTheScreen();
    expect(
      screen.getByText('Too noisy, retry in a quieter place.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
  });

  it('passes on Retry in a quieter place', async () => {
    const app = await testMicrophoneInLoudRoom();

    await app.updateScenario({room: 'quiet'});
    await pressControl('Retry');
    await advanceTime(14_500);

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });
});

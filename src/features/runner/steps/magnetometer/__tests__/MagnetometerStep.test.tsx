import {screen} from '@testing-library/react-native';
import {advanceTime} from '../../../../../../test/userActions';
import {openSensorStep} from '../../sensors/__tests__/openSensorStep';

async function measureTurn(scenario, durationMs, gyroscopeResult = 'pass') {
  await openSensorStep('magnetometer', scenario, gyroscopeResult);
  await advanceTime(durationMs);
}

describe('MagnetometerStep', () => {
  it.each([
    ['iphonePro', 'pass'],
    ['pixel', 'pass'],
    ['iphonePro', 'skipped'],
  ])(
    'passes a healthy %s (gyroscope: %s) within 2.6 s',
    async (phone, gyroscopeResult) => {
      await measureTurn({phone}, 2600, gyroscopeResult);

      expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
    },
  );

  it('gives a still phone 10 s, then is inconclusive', async () => {
    await measureTurn({handling: 'motionless'}, 9800);
    expect(screen.getByText('1 s')).toBeOnTheScreen();

    await advanceTime(200);
    expect(screen.getByText('Could not be confirmed')).toBeOnTheScreen();
  });

  it('fails a stuck sensor when the gyroscope saw the turn', async () => {
    await measureTurn({magnetometer: 'stuck'}, 10_000);

    expect(screen.getByText('Result: Fail')).toBeOnTheScreen();
  });

  it('does not rely on a gyroscope that failed', async () => {
    await measureTurn({gyroscope: 'stuck'}, 2600, 'fail');

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it('times out on a silent sensor', async () => {
    await measureTurn({magnetometer: 'silent'}, 3000);

    expect(screen.getByText('The compass sent no readings.')).toBeOnTheScreen();
  });

  it.each([
    ['pixel', 'Result: Unsupported'],
    ['iphonePro', 'Result: Warn'],
  ])('grades a missing sensor on %s as "%s"', async (phone, expected) => {
    await measureTurn({phone, magnetometer: 'missing'}, 200);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

import {screen} from '@testing-library/react-native';
import {advanceTime, pressControl} from '../../../../../../test/userActions';
import {openSensorStep} from '../../sensors/__tests__/openSensorStep';

async function measureMotion(scenario, durationMs) {
  const app = await openSensorStep('motionSensors', scenario);
  await advanceTime(durationMs);
  return app;
}

describe('MotionStep', () => {
  it('asks for the rotation as soon as the phone has rested', async () => {
    await measureMotion({}, 800);
    expect(screen.getByText('Hold the phone still')).toBeOnTheScreen();

    await advanceTime(400);
    expect(screen.getByText('Now tilt and turn it')).toBeOnTheScreen();
  });

  it.each(['iphonePro', 'pixel'])(
    'passes a healthy %s within 4.2 s',
    async phone => {
      await measureMotion({phone}, 4200);

      expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
      expect(screen.getByText('1.00 g')).toBeOnTheScreen();
    },
  );

  it('passes a phone that has no gyroscope', async () => {
    await measureMotion({phone: 'budgetAndroid'}, 4200);

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
    expect(screen.getByText('Gyroscope: Unsupported')).toBeOnTheScreen();
  });

  it('warns on an iPhone that reports no gyroscope', async () => {
    await measureMotion({gyroscope: 'missing'}, 4200);

    expect(screen.getByText('Result: Warn')).toBeOnTheScreen();
  });

  it('fails only the sensor that is stuck', async () => {
    await measureMotion({accelerometer: 'stuck'}, 16_400);

    expect(screen.getByText('Accelerometer: Fail')).toBeOnTheScreen();
    expect(screen.getByText('Gyroscope: Pass')).toBeOnTheScreen();
  });

  it.each([
    ['motionless', 16_400, /was not moved far enough/],
    ['shaking', 8000, /was not held still/],
  ])('is inconclusive on a %s phone', async (handling, durationMs, detail) => {
    await measureMotion({handling}, durationMs);

    expect(screen.getByText('Could not be confirmed')).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  it('times out on silent sensors and passes on Retry', async () => {
    const app = await measureMotion(
      {accelerometer: 'silent', gyroscope: 'silent'},
      3000,
    );
    expect(
      screen.getByText(/accelerometer sent no readings/),
    ).toBeOnTheScreen();

    await app.updateScenario({accelerometer: 'healthy', gyroscope: 'healthy'});
    await pressControl('Retry');
    await advanceTime(4200);
    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it('keeps a component that passed across the background', async () => {
    const app = await measureMotion({gyroscope: 'stuck'}, 4200);
    await app.setAppState('background');
    await app.updateScenario({handling: 'motionless'});
    await app.setAppState('active');
    await advanceTime(2000);

    expect(screen.getByText('Accelerometer: Pass')).toBeOnTheScreen();
  });

  it('measures both sensors again on Retry after a pass', async () => {
    await measureMotion({}, 4200);
    await pressControl('Retry');

    expect(screen.queryByText(/: Pass$/)).toBeNull();
  });
});

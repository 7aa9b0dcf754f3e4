import {screen} from '@testing-library/react-native';
import {advanceTime, pressControl} from '../../../../../../test/userActions';
import {openSensorStep} from '../../sensors/__tests__/openSensorStep';

async function promptForBiometrics(scenario) {
  const app = await openSensorStep('biometrics', scenario);
  await advanceTime(1000);
  return app;
}

describe('BiometricsStep', () => {
  it('prompts by itself and passes on a match', async () => {
    await promptForBiometrics({});

    expect(screen.getByText('Face ID')).toBeOnTheScreen();
    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it.each([
    ['notEnrolled', /enrol to test/],
    ['cancelled', /prompt closed/],
    ['mismatched', /Nobody was recognised/],
    ['lockedOut', /too many attempts/],
    ['unavailable', /did not let the app/],
  ])('is inconclusive, never Fail, when %s', async (biometrics, detail) => {
    await promptForBiometrics({biometrics});

    expect(screen.getByText('Could not be confirmed')).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  it('is Unsupported without a sensor', async () => {
    await promptForBiometrics({phone: 'budgetAndroid'});

    expect(screen.getByText('Result: Unsupported')).toBeOnTheScreen();
  });

  it('offers Open Settings when iOS refuses the sensor', async () => {
    const app = await promptForBiometrics({biometrics: 'unavailable'});
    await pressControl('Open Settings');

    expect(app.services.permissions.getOpenSettingsCount()).toBe(1);
  });

  it('prompts again on Retry', async () => {
    const app = await promptForBiometrics({biometrics: 'cancelled'});
    await app.updateScenario({biometrics: 'matched'});
    await pressControl('Retry');
    await advanceTime(1000);

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it.each(['inactive', 'background'])(
    'opens no second prompt after the app was %s',
    async appState => {
      const app = await openSensorStep('biometrics');
      await app.setAppState(appState);
      await app.setAppState('active');
      expect(app.services.biometrics.getOpenHandleCount()).toBe(1);

      await advanceTime(1000);
      expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
      expect(app.services.biometrics.getOpenHandleCount()).toBe(0);
    },
  );

  it('times out when the prompt never calls back', async () => {
    const app = await promptForBiometrics({});
    app.services.biometrics.authenticate = () => new Promise(() => {});
    await pressControl('Retry');
    await advanceTime(45_000);

    expect(screen.getByText('Could not be confirmed')).toBeOnTheScreen();
  });
});

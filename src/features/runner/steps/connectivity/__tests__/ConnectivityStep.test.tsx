import {screen} from '@testing-library/react-native';
import {advanceTime, pressControl} from '../../../../../../test/userActions';
import {openSensorStep} from '../../sensors/__tests__/openSensorStep';

const ANDROID_11 = {phone: 'pixel', androidVersion: '11'};

async function checkRadios(scenario, durationMs) {
  const app = await openSensorStep('connectivity', scenario);
  await advanceTime(durationMs);
  return app;
}

describe('ConnectivityStep', () => {
  it('asks for Wi-Fi off, then passes all three radios', async () => {
    await checkRadios({}, 2000);
    expect(screen.getByText('Now turn Wi-Fi off')).toBeOnTheScreen();

    await advanceTime(500);
    expect(
      screen.getByText('Wi-Fi, Bluetooth and cellular work.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('7 devices nearby')).toBeOnTheScreen();
  });

  it('asks for Wi-Fi when it starts on cellular', async () => {
    const app = await checkRadios({wifi: 'off'}, 1000);
    expect(screen.getByText('Join a Wi-Fi network')).toBeOnTheScreen();

    await app.updateScenario({wifi: 'on'});
    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it('leaves cellular Not verified at once when the user has no SIM', async () => {
    await checkRadios({cellular: 'noSim'}, 1000);
    await pressControl('This phone has no SIM');

    expect(screen.getByText('Result: Not verified')).toBeOnTheScreen();
    expect(screen.getByText(/^Wi-Fi and Bluetooth work/)).toBeOnTheScreen();
  });

  it('still accepts a route that appears after the timeout', async () => {
    const app = await checkRadios({wifi: 'on'}, 15_100);
    expect(screen.getByText('Result: Not verified')).toBeOnTheScreen();

    await app.updateScenario({wifi: 'off'});
    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it('keeps the Wi-Fi pass while the user is in Settings', async () => {
    const app = await checkRadios({wifi: 'on'}, 1000);
    await app.setAppState('background');
    await app.updateScenario({wifi: 'off'});
    await app.setAppState('active');
    await advanceTime(100);

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it('asks for Bluetooth and scans once it is turned on', async () => {
    const app = await checkRadios({bluetooth: 'off'}, 3000);
    expect(screen.getByText('Turn Bluetooth on')).toBeOnTheScreen();

    await app.updateScenario({bluetooth: 'on'});
    await advanceTime(500);
    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it.each([
    ['noDevices', 10_100, /found no device/],
    ['scanError', 2500, /Bluetooth scan did not run/],
  ])(
    'is inconclusive and stops scanning after %s',
    async (bluetooth, durationMs, detail) => {
      const app = await checkRadios({bluetooth}, durationMs);

      expect(screen.getByText('Could not be confirmed')).toBeOnTheScreen();
      expect(screen.getByText(detail)).toBeOnTheScreen();
      expect(app.services.bluetooth.getOpenHandleCount()).toBe(0);
    },
  );

  it('keeps the Wi-Fi and cellular passes on Retry', async () => {
    const app = await checkRadios({bluetooth: 'scanError'}, 2500);
    await app.updateScenario({bluetooth: 'on', wifi: 'off'});
    await pressControl('Retry');
    await advanceTime(500);

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it('checks the other radios and offers Open Settings when Bluetooth is denied', async () => {
    await checkRadios({bluetoothPermission: 'blocked'}, 2500);

    expect(
      screen.getByRole('button', {name: 'Open Settings'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Wi-Fi and cellular work. Bluetooth access was off.'),
    ).toBeOnTheScreen();
  });
});

describe('with Location off', () => {
  it('asks for Location on Android 11, and leaves Bluetooth Not verified', async () => {
    await checkRadios({...ANDROID_11, gps: 'locationOff'}, 15_000);

    expect(screen.getByText('Now turn Location on')).toBeOnTheScreen();
    expect(screen.getByText('Result: Not verified')).toBeOnTheScreen();
  });

  it('scans once Location is turned on, even after the scan timeout', async () => {
    const app = await checkRadios({...ANDROID_11, gps: 'locationOff'}, 15_000);
    await app.updateScenario({gps: 'healthy'});
    await advanceTime(500);

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it('passes on Android 12 and later', async () => {
    await checkRadios({phone: 'pixel', gps: 'locationOff'}, 2500);

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });
});

describe('the permission prompt', () => {
  it.each([
    ['Bluetooth', {bluetoothPermission: 'blocked'}],
    ['Nearby devices', {phone: 'pixel', bluetoothPermission: 'denied'}],
    ['Location', {...ANDROID_11, locationPermission: 'denied'}],
  ])('names %s as the permission to allow', async (label, scenario) => {
    await checkRadios({...scenario, permissionDialog: 'refuse'}, 0);
    if (scenario.phone) {
      await pressControl(`Continue to the ${label.toLowerCase()} permission`);
      await pressControl('Ask again');
    }

    expect(screen.getByText(`${label} access is off`)).toBeOnTheScreen();
    expect(
      screen.getByText(new RegExp(`Allow ${label} in Settings`)),
    ).toBeOnTheScreen();
  });

  it('explains the location dialog on Android 11', async () => {
    await checkRadios({...ANDROID_11, locationPermission: 'notAsked'}, 0);

    expect(
      screen.getByText(/ask for Location before any Bluetooth scan/),
    ).toBeOnTheScreen();
  });

  it('scans on Android 11 once location is allowed', async () => {
    await checkRadios({...ANDROID_11, locationPermission: 'notAsked'}, 0);
    await pressControl('Continue to the location permission');
    await advanceTime(2500);

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });
});

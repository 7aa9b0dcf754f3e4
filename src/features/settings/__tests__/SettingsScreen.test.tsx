import {screen} from '@testing-library/react-native';
import {KEYCHAIN_DISK_PREFIX} from '../../../../dev/fakes/fakeSecureStorage';
import {renderApp, TEST_START_TIME} from '../../../../test/renderApp';
import {pressControl} from '../../../../test/userActions';
import {darkColors} from '../../../config/designTokens';
import {DAY_MS} from '../../../config/subscription';

async function openSettings(scenario = {}) {
  const app = await renderApp({scenario});
  await pressControl('Settings');
  return app;
}

async function deleteAllData() {
  await pressControl(/^Delete all data/);
  await pressControl('Delete everything');
  await screen.findByText('Deleted');
}

describe('subscription', () => {
  it.each([
    [
      {subscription: 'annualTrial'},
      'Premium · annual',
      'Free trial until 17 Jan 2027',
    ],
    [{subscription: 'weekly'}, 'Premium · weekly', 'Paid until 17 Jan 2027'],
    [
      {subscription: 'annual', phone: 'pixel'},
      'Premium · annual',
      'Active, confirmed 10 Jan 2027',
    ],
    [{}, 'Upgrade to Premium', 'Free plan · 1 free save left'],
  ])('describes %p', async (scenario, title, caption) => {
    await openSettings({...scenario, locale: 'en-GB'});
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  it('explains premium that lapsed offline', async () => {
    const app = await renderApp({scenario: {subscription: 'annual'}});
    jest.setSystemTime(TEST_START_TIME.getTime() + 8 * DAY_MS);
    await app.relaunch({network: 'offline'});
    await pressControl('Settings');
    expect(screen.getByText('Premium is paused')).toBeOnTheScreen();
  });

  it('opens the management page of the store', async () => {
    const app = await openSettings({subscription: 'annual'});
    await pressControl(/^Manage subscription/);
    expect(app.services.billing.getManagementPageCount()).toBe(1);
  });

  it.each([
    [{subscription: 'annual'}, 'Premium restored'],
    [{}, 'Nothing to restore'],
    [{network: 'offline'}, 'No connection'],
  ])('restores with %p and shows "%s"', async (scenario, expected) => {
    await openSettings(scenario);
    await pressControl(/^Restore purchases/);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it.each([
    ['granted', 'Location, GPS test, Allowed'],
    ['notAsked', 'Location, GPS test, Not asked'],
    ['blocked', 'Location, Turned off, Open Settings'],
    ['approximate', 'Location, Approximate only, Open Settings'],
  ])('shows the state %s', async (locationPermission, name) => {
    await openSettings({locationPermission});
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  });

  it.each([
    ['current', 'Nearby devices, Connectivity test, Allowed'],
    ['11', 'Location for Bluetooth, Connectivity test, Allowed'],
  ])(
    'names the Bluetooth permission on Android %s',
    async (androidVersion, name) => {
      await openSettings({phone: 'pixel', androidVersion});
      expect(screen.getByRole('button', {name})).toBeOnTheScreen();
    },
  );

  it('shows the change after a return from the system settings', async () => {
    const app = await openSettings({cameraPermission: 'blocked'});
    await pressControl(/^Camera.*Open Settings/);
    await app.setAppState('background');
    await app.updateScenario({cameraPermission: 'granted'});
    await app.setAppState('active');
    expect(
      screen.getByRole('button', {name: /^Camera.*Allowed/}),
    ).toBeOnTheScreen();
  });
});

describe('theme', () => {
  it('keeps the choice after a relaunch', async () => {
    const app = await openSettings();
    await pressControl(/^Theme/);
    await pressControl('Dark', 'radio');
    await app.relaunch();
    expect(screen.getByText('OnceOver')).toHaveStyle({color: darkColors.text});
  });

  it('reports a choice that could not be stored', async () => {
    const app = await openSettings();
    await app.updateScenario({diskSpace: 'full'});
    await pressControl(/^Theme/);
    await pressControl('Dark', 'radio');
    expect(screen.getByText(/theme could not be saved/)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('deletes nothing until it is confirmed', async () => {
    await openSettings({savedData: 'few'});
    await pressControl(/^Delete all data/);
    await pressControl('Cancel');
    await pressControl('Back');
    expect(screen.getByText('Galaxy S23')).toBeOnTheScreen();
  });

  it('empties Home', async () => {
    await openSettings({savedData: 'few'});
    await deleteAllData();
    await pressControl('Back');
    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  });

  it('does not return the free save', async () => {
    const app = await openSettings({savedData: 'few'});
    await deleteAllData();
    await app.relaunch();
    await pressControl('Settings');
    expect(screen.getByText('Free plan · free save used')).toBeOnTheScreen();
  });

  it('keeps the entitlement', async () => {
    const app = await openSettings({subscription: 'annual'});
    await deleteAllData();
    await app.relaunch({network: 'offline'});
    expect(screen.getByText('Premium')).toBeOnTheScreen();
  });

  it('shows a failure', async () => {
    const app = await openSettings({savedData: 'few'});
    app.disk.setWriteFault({writeIndex: 0, kind: 'error'});
    await pressControl(/^Delete all data/);
    await pressControl('Delete everything');
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  });
});

it('returns the free save after a reinstall that keeps the keychain', async () => {
  const app = await openSettings({savedData: 'few'});
  expect(screen.getByText('Free plan · free save used')).toBeOnTheScreen();
  for (const key of app.disk.listKeys()) {
    if (!key.startsWith(KEYCHAIN_DISK_PREFIX)) {
      await app.disk.remove(key);
    }
  }
  await app.relaunch({savedData: 'none'});
  await pressControl('Settings');
  expect(screen.getByText('Free plan · 1 free save left')).toBeOnTheScreen();
});

it('shows the version', async () => {
  await openSettings();
  expect(screen.getByText(/^OnceOver \d+\.\d+/)).toBeOnTheScreen();
});

it('shows the licence of the font', async () => {
  await openSettings({network: 'offline'});
  await pressControl(/^Licences/);
  await pressControl(/^SIL Open Font License/);
  expect(screen.getByText('Inter')).toBeOnTheScreen();
  expect(screen.getByText(/PERMISSION & CONDITIONS/)).toBeOnTheScreen();
});

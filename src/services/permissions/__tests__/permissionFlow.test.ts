import {createFakePermissions} from '../../../../dev/fakes/fakePermissions';
import {createScenarioStore} from '../../../../dev/scenario/scenario';
import {createPermissionFlow} from '../permissionFlow';

function createHarness(platform, cameraPermission) {
  const scenarioStore = createScenarioStore({
    phone: platform === 'ios' ? 'iphone' : 'pixel',
    cameraPermission,
    permissionDialog: 'refuse',
  });
  const values = new Map();
  const flow = createPermissionFlow('camera', {
    platform,
    permissions: createFakePermissions(scenarioStore),
    preferences: {
      getPreference: async key => values.get(key) ?? null,
      setPreference: async (key, value) => void values.set(key, value),
    },
  });
  const setSystemState = state =>
    scenarioStore.updateScenario({cameraPermission: state});
  return {flow, scenarioStore, setSystemState};
}

describe('on iOS', () => {
  it.each([
    ['notAsked', 'notAsked'],
    ['denied', 'blocked'],
    ['restricted', 'restricted'],
    ['granted', 'granted'],
  ])('reads the system state %s as %s', async (systemState, expected) => {
    const {flow} = createHarness('ios', systemState);
    expect(await flow.readState()).toBe(expected);
  });

  it('asks again after the privacy settings are reset', async () => {
    const {flow, setSystemState} = createHarness('ios', 'notAsked');
    await flow.request();
    setSystemState('notAsked');
    expect(await flow.readState()).toBe('notAsked');
  });
});

describe('on Android', () => {
  it('reads one refusal as denied', async () => {
    const {flow} = createHarness('android', 'notAsked');
    await flow.request();
    expect(await flow.readState()).toBe('denied');
  });

  it('reads two refusals as blocked', async () => {
    const {flow} = createHarness('android', 'notAsked');
    await flow.request();
    await flow.request();
    expect(await flow.readState()).toBe('blocked');
  });

  it('allows a new request after the first dialog was dismissed', async () => {
    const {flow, scenarioStore} = createHarness('android', 'notAsked');
    scenarioStore.updateScenario({permissionDialog: 'dismiss'});
    await flow.request();
    expect(await flow.readState()).toBe('denied');
  });

  it('allows a new request after Settings was opened', async () => {
    const {flow} = createHarness('android', 'blocked');
    await flow.request();
    await flow.request();
    await flow.openSettings();
    expect(await flow.readState()).toBe('denied');
  });

  it('clears the refusal once the permission is granted', async () => {
    const {flow, setSystemState} = createHarness('android', 'blocked');
    await flow.request();
    setSystemState('granted');
    await flow.readState();
    setSystemState('notAsked');
    expect(await flow.readState()).toBe('notAsked');
  });
});

it('applies a location refusal to Bluetooth on Android 11', async () => {
  const values = new Map();
  const dependencies = {
    platform: 'android',
    permissions: createFakePermissions(
      createScenarioStore({
        phone: 'pixel',
        androidVersion: '11',
        locationPermission: 'notAsked',
        permissionDialog: 'refuse',
      }),
    ),
    preferences: {
      getPreference: async key => values.get(key) ?? null,
      setPreference: async (key, value) => void values.set(key, value),
    },
  };
  await createPermissionFlow('location', dependencies).request();
  expect(
    await createPermissionFlow('bluetooth', dependencies).readState(),
  ).toBe('denied');
});

import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../../test/renderApp';
import {
  openCheck,
  pressControl,
  startInspection,
} from '../../../../test/userActions';

const REQUEST_BUTTON = 'Continue to the camera permission';
const RESTART_WARNING = /can restart the app/;

async function openCameraStep(scenario, isQuick = false) {
  const app = await renderApp({scenario});
  await startInspection({phone: 'This phone', isQuick});
  await openCheck('frontCamera');
  return app;
}

function queryButton(name) {
  return screen.queryByRole('button', {name});
}

it('gives the reason before the system dialog', async () => {
  const app = await openCameraStep({cameraPermission: 'notAsked'});
  expect(screen.getByText('Camera access needed')).toBeOnTheScreen();
  expect(app.scenarioStore.getScenario().cameraPermission).toBe('notAsked');
});

it('disappears when the request is allowed', async () => {
  await openCameraStep({cameraPermission: 'notAsked'});
  await pressControl(REQUEST_BUTTON);
  expect(screen.queryByText(/^Camera access/)).toBeNull();
});

it('offers only Open Settings after a refusal on iOS', async () => {
  const app = await openCameraStep({
    cameraPermission: 'notAsked',
    permissionDialog: 'refuse',
  });
  await pressControl(REQUEST_BUTTON);
  expect(queryButton('Ask again')).toBeNull();
  await pressControl('Open Settings');
  expect(app.services.permissions.getOpenSettingsCount()).toBe(1);
});

it('offers a second request on Android, and no third', async () => {
  await openCameraStep({
    phone: 'pixel',
    cameraPermission: 'notAsked',
    permissionDialog: 'refuse',
  });
  await pressControl(REQUEST_BUTTON);
  await pressControl('Ask again');
  expect(queryButton('Ask again')).toBeNull();
  expect(queryButton('Open Settings')).toBeOnTheScreen();
});

it('checks again on a return to the foreground', async () => {
  const app = await openCameraStep({cameraPermission: 'blocked'});
  await app.setAppState('background');
  await app.updateScenario({cameraPermission: 'granted'});
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await app.setAppState('active');
  expect(screen.queryByText('Camera access is off')).toBeNull();
});

it('says that a restriction is not a hardware fault', async () => {
  await openCameraStep({cameraPermission: 'restricted'});
  expect(screen.getByText(/not a hardware fault/)).toBeOnTheScreen();
});

it.each([
  [true, 1],
  [false, 0],
])(
  'with isQuick %s shows %i restart warnings',
  async (isQuick, expectedCount) => {
    await openCameraStep({cameraPermission: 'blocked'}, isQuick);
    expect(screen.queryAllByText(RESTART_WARNING)).toHaveLength(expectedCount);
  },
);

import {fireEvent, screen} from '@testing-library/react-native';
import {resumeInspection} from '../../../../../../test/resumeInspection';
import {
  advanceTime,
  openCheck,
  pressControl,
} from '../../../../../../test/userActions';
import {CAMERA_START_TIMEOUT_MS} from '../../../../../config/camera';

const SETTLE_MS = 400;

async function openStep(key, scenario = {}) {
  const checks = {[key]: 'pending', haptics: 'pending'};
  const app = await resumeInspection({target: 'thisPhone', checks}, scenario);
  await advanceTime(SETTLE_MS);
  return {...app, ...app.services};
}

async function takePhoto() {
  await pressControl('Take photo');
  await advanceTime(SETTLE_MS);
}

function listPhotos(fileSystem) {
  return fileSystem.listFiles().filter(path => path.endsWith('.jpg'));
}

describe('the preview', () => {
  it('lists no camera while the permission check is pending', async () => {
    const {permissions, camera} = await openStep('haptics');
    jest
      .spyOn(permissions, 'checkPermission')
      .mockReturnValue(new Promise(() => {}));
    const listDevices = jest.spyOn(camera, 'listDevices');

    await openCheck('wideCamera');

    expect(screen.getByLabelText('Starting the camera')).toBeOnTheScreen();
    expect(listDevices).not.toHaveBeenCalled();
  });

  it.each([
    ['frontCamera', 'iphonePro', 'front', 1],
    ['wideCamera', 'iphonePro', 'back-wide', 1],
    ['ultrawideCamera', 'iphonePro', 'back-ultrawide', 1],
    ['telephotoCamera', 'iphonePro', 'back-telephoto', 1],
    ['ultrawideCamera', 'pixel', '0', 0.5],
  ])('of %s on %s opens device %s', async (key, phone, deviceId, zoom) => {
    const {camera} = await openStep(key, {phone});
    expect(camera.getActiveView()).toMatchObject({deviceId, zoom});
  });

  it('focuses on the tapped point', async () => {
    const {camera} = await openStep('wideCamera');
    const preview = screen.getByRole('button', {name: /Tap to focus/});
    fireEvent(preview, 'pressIn', {
      nativeEvent: {locationX: 40, locationY: 90},
    });
    await pressControl(/Tap to focus/);
    expect(camera.getFocusPoints()).toEqual([{x: 40, y: 90}]);
  });
});

describe('the test photo', () => {
  it('is shown with the camera released', async () => {
    const {camera, fileSystem} = await openStep('wideCamera');
    await takePhoto();
    expect(screen.getByText('Is it sharp and clean?')).toBeOnTheScreen();
    expect(listPhotos(fileSystem)).toHaveLength(1);
    expect(camera.getOpenHandleCount()).toBe(0);
  });

  it.each(['Pass', 'Retry'])('is deleted on %s', async action => {
    const {fileSystem} = await openStep('wideCamera');
    await takePhoto();
    await pressControl(action);
    expect(listPhotos(fileSystem)).toEqual([]);
  });

  it('is deleted when it arrives after the step was left', async () => {
    const {fileSystem, pressAndroidBack} = await openStep('wideCamera');
    const writeFile = jest.spyOn(fileSystem, 'writeTemporaryFile');
    await pressControl('Take photo');
    await pressAndroidBack();
    await advanceTime(SETTLE_MS);
    expect(writeFile).toHaveBeenCalledTimes(1);
    expect(listPhotos(fileSystem)).toEqual([]);
  });

  it('can be taken again after a failure', async () => {
    const app = await openStep('wideCamera', {camera: 'photoFails'});
    await takePhoto();
    expect(screen.getByText('The photo was not taken')).toBeOnTheScreen();
    await app.updateScenario({camera: 'healthy'});
    await takePhoto();
    expect(screen.getByText('Is it sharp and clean?')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it.each(['frontCamera', 'wideCamera', 'ultrawideCamera', 'telephotoCamera'])(
    'is released when %s is left',
    async key => {
      const {camera} = await openStep(key);
      expect(camera.getOpenHandleCount()).toBe(1);
      await openCheck('findMy');
      expect(camera.getOpenHandleCount()).toBe(0);
    },
  );

  it('is released in the background and opened again on return', async () => {
    const {camera, setAppState} = await openStep('wideCamera');
    await setAppState('background');
    expect(camera.getOpenHandleCount()).toBe(0);
    await setAppState('active');
    expect(await screen.findByText('Wide · Live')).toBeOnTheScreen();
  });

  it('stays open while the app is inactive', async () => {
    const {camera, setAppState} = await openStep('wideCamera');
    await setAppState('inactive');
    expect(camera.getOpenHandleCount()).toBe(1);
  });

  it('is not opened without the permission', async () => {
    const {camera} = await openStep('wideCamera', {
      cameraPermission: 'blocked',
    });
    expect(
      screen.getByRole('button', {name: 'Open Settings'}),
    ).toBeOnTheScreen();
    expect(camera.getOpenHandleCount()).toBe(0);
  });
});

describe('a fault', () => {
  it('warns when this iPhone model has the lens but lists none', async () => {
    await openStep('telephotoCamera', {camera: 'missingLens'});
    expect(screen.getByText('Result: Warn')).toBeOnTheScreen();
  });

  it.each([
    ['emptyList', 'No camera was found'],
    ['inUse', 'The camera is busy'],
    ['failsToOpen', 'The camera did not start'],
    ['noFrames', 'The camera did not start'],
  ])('of %s is an error without a result', async (fault, message) => {
    const {camera} = await openStep('telephotoCamera', {camera: fault});
    await advanceTime(CAMERA_START_TIMEOUT_MS);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText(/^Result:/)).toBeNull();
    expect(camera.getOpenHandleCount()).toBe(0);
  });

  it.each(['wideCamera', 'flashlight'])('in %s shows one Retry', async key => {
    await openStep(key, {camera: 'emptyList'});
    expect(screen.getAllByRole('button', {name: /^Retry/})).toHaveLength(1);
  });

  it('clears on Retry once the camera works', async () => {
    const app = await openStep('wideCamera', {camera: 'emptyList'});
    await app.updateScenario({camera: 'healthy'});
    await pressControl('Retry');
    expect(await screen.findByText('Wide · Live')).toBeOnTheScreen();
  });
});

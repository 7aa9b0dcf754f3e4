import {render, screen} from '@testing-library/react-native';
import React, {createRef} from 'react';
import {NativeModules, Platform} from 'react-native';
import {Camera as VisionCamera} from 'react-native-vision-camera';
import {createCameraAdapter} from '../cameraAdapter';

const mockTakePhoto = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera/src/hooks/useCameraFormat'),
  ...jest.requireActual('react-native-vision-camera/src/hooks/useCodeScanner'),
  Camera: class extends require('react').Component {
    static getAvailableCameraDevices = jest.fn();
    takePhoto = mockTakePhoto;
    render = () => null;
  },
}));

function buildFormat(photoWidth, photoHeight, videoWidth, videoHeight) {
  return {
    photoWidth,
    photoHeight,
    videoWidth,
    videoHeight,
    minFps: 1,
    maxFps: 30,
  };
}

const IOS_DEVICE = {
  id: 'com.apple.avfoundation.avcapturedevice.built-in_video:6',
  name: 'Back Dual Wide Camera',
  physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera'],
  position: 'back',
  hasFlash: true,
  hasTorch: true,
  isMultiCam: true,
  supportsFocus: true,
  minZoom: 1,
  maxZoom: 123.75,
  neutralZoom: 2,
  formats: [
    buildFormat(4032, 3024, 640, 480),
    buildFormat(2016, 1512, 1920, 1440),
    buildFormat(4032, 3024, 1920, 1440),
    buildFormat(8064, 6048, 4032, 3024),
  ],
};

const ANDROID_DEVICE = {
  ...IOS_DEVICE,
  id: '0',
  name: '0 (BACK) androidx.camera.camera2',
  physicalDevices: ['wide-angle-camera', 'telephoto-camera'],
  minZoom: 0.49,
  maxZoom: 30,
  neutralZoom: 1,
  formats: [],
};

function listDevices(camera, platform, devices) {
  jest.replaceProperty(Platform, 'OS', platform);
  VisionCamera.getAvailableCameraDevices.mockReturnValue(
    platform === 'ios' ? devices : [],
  );
  NativeModules.CameraDevices = {
    getAvailableCameraDevices: async () => devices,
  };
  return camera.listDevices();
}

async function renderView(props = {}, device = IOS_DEVICE) {
  const camera = createCameraAdapter();
  await listDevices(camera, 'ios', [device]);
  render(
    <camera.CameraView
      deviceId={device.id}
      isActive
      zoom={1}
      photoResolution="full"
      {...props}
    />,
  );
  return screen.UNSAFE_getByType(VisionCamera).props;
}

describe('listDevices', () => {
  it('converts the iOS devices and omits an external camera', async () => {
    const devices = [IOS_DEVICE, {...IOS_DEVICE, position: 'external'}];
    expect(await listDevices(createCameraAdapter(), 'ios', devices)).toEqual([
      {
        id: IOS_DEVICE.id,
        position: 'back',
        lensTypes: ['ultrawide', 'wide'],
        hasTorch: true,
        supportsFocus: true,
        minZoom: 1,
        maxZoom: 123.75,
        neutralZoom: 2,
      },
    ]);
  });

  it('waits for the Android list while the constant one is empty', async () => {
    const devices = await listDevices(createCameraAdapter(), 'android', [
      ANDROID_DEVICE,
    ]);
    expect(devices).toMatchObject([
      {id: '0', lensTypes: ['wide', 'telephoto']},
    ]);
  });
});

describe('CameraView', () => {
  it.each([
    ['full', 4032],
    ['reduced', 2016],
  ])(
    'takes %s photos %d pixels wide, with a sharp preview',
    async (photoResolution, photoWidth) => {
      const {format} = await renderView({photoResolution});
      expect(format).toMatchObject({photoWidth, videoWidth: 1920});
    },
  );

  it('opens a device that lists no format', async () => {
    expect((await renderView({}, ANDROID_DEVICE)).format).toBeUndefined();
  });

  it.each([
    [
      'file:///private/var/mobile/tmp/5B1C.jpg',
      'file:///private/var/mobile/tmp/5B1C.jpg',
    ],
    [
      '/data/user/0/app.onceover/cache/mrousavy17.jpg',
      'file:///data/user/0/app.onceover/cache/mrousavy17.jpg',
    ],
  ])('returns the photo path %s as a URI', async (path, uri) => {
    mockTakePhoto.mockResolvedValue({
      path,
      width: 4032,
      height: 3024,
      isRawPhoto: false,
    });
    const ref = createRef();
    await renderView({ref});
    expect(await ref.current.takePhoto()).toEqual({uri});
  });

  it('reports the barcodes that have a value', async () => {
    const onBarcodesScanned = jest.fn();
    const {codeScanner} = await renderView({onBarcodesScanned});
    codeScanner.onCodeScanned(
      [{type: 'code-128', value: '490154203237518'}, {type: 'unknown'}],
      {width: 1920, height: 1440},
    );
    expect(onBarcodesScanned).toHaveBeenCalledWith(['490154203237518']);
  });

  it('runs no scanner without a listener', async () => {
    expect((await renderView()).codeScanner).toBeUndefined();
  });

  it.each([
    ['device/camera-already-in-use', 'inUse'],
    ['system/camera-is-restricted', 'restricted'],
    ['device/fatal-error', 'failed'],
  ])('reports %s as %s', async (code, reason) => {
    const onError = jest.fn();
    (await renderView({onError})).onError({code});
    expect(onError).toHaveBeenCalledWith(reason);
  });
});

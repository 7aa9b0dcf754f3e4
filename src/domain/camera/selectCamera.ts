import {TELEPHOTO_ZOOM} from '../../config/camera';
import type {
  CameraDevice,
  CameraPhone,
  CameraSelection,
  Lens,
  LensType,
} from './types';

function selectDevice(device?: CameraDevice): CameraSelection | null {
  return device
    ? {device, zoom: device.neutralZoom, isReachedByZoom: false}
    : null;
}

function isSingleLens({lensTypes}: CameraDevice, lensType: LensType): boolean {
  return lensTypes.length === 1 && lensTypes[0] === lensType;
}

function listBackDevices(devices: CameraDevice[]): CameraDevice[] {
  return devices.filter(({position}) => position === 'back');
}

/** `maxZoom` includes digital zoom, so a telephoto must be listed to count. */
function selectByZoom(
  device: CameraDevice,
  lensType: LensType,
): CameraSelection | null {
  if (lensType === 'ultrawide') {
    return device.minZoom > 0 && device.minZoom < 1
      ? {device, zoom: device.minZoom, isReachedByZoom: true}
      : null;
  }
  const zoom = Math.min(TELEPHOTO_ZOOM, device.maxZoom);
  return device.lensTypes.length > 1 && device.lensTypes.includes('telephoto')
    ? {device, zoom, isReachedByZoom: true}
    : null;
}

/** Android labels lenses by field of view, and lists the main camera first. */
function selectAndroidLens(
  [mainDevice, ...otherDevices]: CameraDevice[],
  lensType: LensType,
): CameraSelection | null {
  if (lensType === 'wide' || !mainDevice) {
    return selectDevice(mainDevice);
  }
  // A macro or depth camera has a telephoto's field of view, but a fixed focus.
  const standaloneDevice = otherDevices.find(
    device =>
      isSingleLens(device, lensType) &&
      (lensType !== 'telephoto' || device.supportsFocus),
  );
  return selectDevice(standaloneDevice) ?? selectByZoom(mainDevice, lensType);
}

/** Returns the camera that shows exactly `lens`, or null; never a substitute lens. */
export function selectLensCamera(
  devices: CameraDevice[],
  lens: Lens,
  platform: CameraPhone['platform'],
): CameraSelection | null {
  if (lens === 'front') {
    return selectDevice(devices.find(({position}) => position === 'front'));
  }
  const backDevices = listBackDevices(devices);
  // An iOS multi-camera device can crop the wide lens in place of another.
  return platform === 'ios'
    ? selectDevice(backDevices.find(device => isSingleLens(device, lens)))
    : selectAndroidLens(backDevices, lens);
}

/** Prefers a camera that switches to its ultrawide lens, which focuses closer. */
export function selectScannerCamera(
  devices: CameraDevice[],
): CameraSelection | null {
  const backDevices = listBackDevices(devices);
  const wideDevices = backDevices.filter(({lensTypes}) =>
    lensTypes.includes('wide'),
  );
  return selectDevice(
    wideDevices.find(({lensTypes}) => lensTypes.includes('ultrawide')) ??
      wideDevices[0] ??
      backDevices[0],
  );
}

export function selectTorchCamera(
  devices: CameraDevice[],
): CameraSelection | null {
  return selectDevice(listBackDevices(devices).find(({hasTorch}) => hasTorch));
}

import {
  selectLensCamera,
  selectScannerCamera,
  selectTorchCamera,
} from '../selectCamera';

function buildDevice(id, lensTypes, overrides = {}) {
  const limits = {minZoom: 1, maxZoom: 10, neutralZoom: 1};
  return {
    id,
    lensTypes,
    position: 'back',
    hasTorch: true,
    supportsFocus: true,
    ...limits,
    ...overrides,
  };
}

const WIDE = buildDevice('wide', ['wide']);
const FRONT = buildDevice('front', ['wide'], {position: 'front'});
const TELEPHOTO = buildDevice('telephoto', ['telephoto']);
const TRIPLE = buildDevice('triple', ['ultrawide', 'wide', 'telephoto'], {
  neutralZoom: 2,
});

describe('selectLensCamera on iOS', () => {
  it('selects the single lens and not a multi-camera device', () => {
    const selection = selectLensCamera(
      [TRIPLE, WIDE, TELEPHOTO],
      'telephoto',
      'ios',
    );
    expect(selection).toEqual({
      device: TELEPHOTO,
      zoom: 1,
      isReachedByZoom: false,
    });
  });

  it('selects nothing when only a multi-camera device has the lens', () => {
    expect(selectLensCamera([TRIPLE, WIDE], 'telephoto', 'ios')).toBeNull();
  });

  it('selects the first wide device and not the LiDAR device after it', () => {
    const devices = [FRONT, WIDE, buildDevice('lidar', ['wide'])];
    expect(selectLensCamera(devices, 'wide', 'ios').device).toBe(WIDE);
  });

  it('does not substitute a rear camera for the front one', () => {
    expect(selectLensCamera([WIDE], 'front', 'ios')).toBeNull();
  });
});

describe('selectLensCamera on Android', () => {
  const logicalDevice = buildDevice('0', ['wide', 'ultrawide', 'telephoto'], {
    minZoom: 0.5,
    maxZoom: 30,
  });

  it('prefers a standalone lens to zoom', () => {
    expect(
      selectLensCamera([logicalDevice, TELEPHOTO], 'telephoto', 'android')
        .device,
    ).toBe(TELEPHOTO);
  });

  it.each([
    ['wide', 1, false],
    ['ultrawide', 0.5, true],
    ['telephoto', 6, true],
  ])(
    'reaches the %s lens of a logical camera at zoom %d',
    (lens, zoom, isReachedByZoom) => {
      expect(selectLensCamera([logicalDevice], lens, 'android')).toEqual({
        device: logicalDevice,
        zoom,
        isReachedByZoom,
      });
    },
  );

  it.each([
    ['digital zoom', 'telephoto', [buildDevice('0', ['wide'], {maxZoom: 30})]],
    [
      'a fixed-focus macro camera',
      'telephoto',
      [WIDE, {...TELEPHOTO, supportsFocus: false}],
    ],
    [
      'an unreported minZoom',
      'ultrawide',
      [buildDevice('0', ['wide'], {minZoom: 0})],
    ],
    [
      'a front camera',
      'ultrawide',
      [WIDE, {...FRONT, lensTypes: ['ultrawide']}],
    ],
  ])('does not take %s for the %s lens', (_, lens, devices) => {
    expect(selectLensCamera(devices, lens, 'android')).toBeNull();
  });

  it('treats the main camera as wide whatever its field of view', () => {
    const mainDevice = buildDevice('0', ['telephoto']);
    expect(selectLensCamera([mainDevice], 'wide', 'android').device).toBe(
      mainDevice,
    );
  });
});

describe('selectScannerCamera', () => {
  it('selects a camera that focuses close, at its wide zoom', () => {
    expect(selectScannerCamera([FRONT, WIDE, TRIPLE])).toMatchObject({
      device: TRIPLE,
      zoom: 2,
    });
  });
});

describe('selectTorchCamera', () => {
  it('selects the first rear camera that has a torch', () => {
    const devices = [FRONT, {...WIDE, hasTorch: false}, TELEPHOTO];
    expect(selectTorchCamera(devices).device).toBe(TELEPHOTO);
  });
});

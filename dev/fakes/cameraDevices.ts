import type {CameraDevice, LensType} from '../../src/domain/camera/types';
import type {Scenario} from '../scenario/scenario';

function createDevice(
  id: string,
  position: CameraDevice['position'],
  lensTypes: LensType[],
  overrides: Partial<CameraDevice> = {},
): CameraDevice {
  return {
    id,
    position,
    lensTypes,
    hasTorch: position === 'back',
    supportsFocus: position === 'back',
    minZoom: 1,
    maxZoom: 10,
    neutralZoom: 1,
    ...overrides,
  };
}

/** iOS lists each lens, each combination, and the TrueDepth camera as a second wide. */
const IPHONE_DEVICES = [
  createDevice('back-wide', 'back', ['wide']),
  createDevice('front', 'front', ['wide']),
  createDevice('front-true-depth', 'front', ['wide']),
  createDevice('back-dual-wide', 'back', ['ultrawide', 'wide'], {
    neutralZoom: 2,
  }),
  createDevice('back-ultrawide', 'back', ['ultrawide']),
];

const DEVICES_BY_PHONE: Record<Scenario['phone'], CameraDevice[]> = {
  iphone: IPHONE_DEVICES,
  iphonePro: [
    createDevice('back-dual', 'back', ['wide', 'telephoto']),
    ...IPHONE_DEVICES,
    createDevice('back-telephoto', 'back', ['telephoto']),
    createDevice('back-triple', 'back', ['ultrawide', 'wide', 'telephoto'], {
      neutralZoom: 2,
    }),
  ],
  // Android lists the logical camera itself before its physical lenses.
  pixel: [
    createDevice('0', 'back', ['wide', 'wide', 'ultrawide', 'telephoto'], {
      minZoom: 0.5,
      maxZoom: 30,
    }),
    createDevice('1', 'front', ['ultrawide']),
  ],
  budgetAndroid: [
    createDevice('0', 'back', ['wide'], {maxZoom: 4}),
    createDevice('1', 'front', ['wide'], {maxZoom: 4}),
  ],
};

export function listScenarioDevices({phone, camera}: Scenario): CameraDevice[] {
  const devices = DEVICES_BY_PHONE[phone];
  switch (camera) {
    case 'emptyList':
      return [];
    case 'missingLens':
      return devices.filter(
        ({position, lensTypes}) =>
          position === 'front' ||
          lensTypes.every(lensType => lensType === 'wide'),
      );
    case 'noFlashlight':
      return devices.map(device => ({...device, hasTorch: false}));
    default:
      return devices;
  }
}

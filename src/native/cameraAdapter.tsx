import React, {useImperativeHandle, useRef} from 'react';
import {NativeModules, Platform} from 'react-native';
import {
  Camera as VisionCamera,
  useCameraFormat,
  useCodeScanner,
} from 'react-native-vision-camera';
import type {
  CameraDevice as VisionDevice,
  CameraRuntimeError,
  CodeType,
  FormatFilter,
  PhysicalCameraDeviceType,
} from 'react-native-vision-camera';
import {MAX_OCR_IMAGE_SIDE_PX} from '../config/ocr';
import type {CameraDevice, LensType} from '../domain/camera/types';
import type {
  Camera,
  CameraErrorReason,
  CameraViewProps,
} from '../services/device/camera';
import {convertPathToUri} from './fileUri';

const LENS_TYPES: Record<PhysicalCameraDeviceType, LensType> = {
  'ultra-wide-angle-camera': 'ultrawide',
  'wide-angle-camera': 'wide',
  'telephoto-camera': 'telephoto',
};

const ERROR_REASONS: Partial<
  Record<CameraRuntimeError['code'], CameraErrorReason>
> = {
  'device/camera-already-in-use': 'inUse',
  'system/max-cameras-in-use': 'inUse',
  'permission/camera-permission-denied': 'restricted',
  'system/camera-is-restricted': 'restricted',
  'system/do-not-disturb-bug': 'restricted',
};

/** Android throws for `itf-14` and the GS1 types. */
const CODE_TYPES: CodeType[] = ['code-128', 'code-39', 'qr', 'data-matrix'];

/** The video stream feeds the preview and the iOS barcode scanner. */
const PREVIEW_FILTER: FormatFilter = {
  videoResolution: {width: 1920, height: 1440},
};

const FORMAT_FILTERS: Record<
  CameraViewProps['photoResolution'],
  FormatFilter[]
> = {
  full: [{photoResolution: {width: 4032, height: 3024}}, PREVIEW_FILTER],
  reduced: [
    {
      photoResolution: {
        width: MAX_OCR_IMAGE_SIDE_PX,
        height: MAX_OCR_IMAGE_SIDE_PX * 0.75,
      },
    },
    PREVIEW_FILTER,
  ],
};

/** Android's constant list is empty until CameraX starts; our patch adds this method. */
async function listVisionDevices(): Promise<VisionDevice[]> {
  return Platform.OS === 'android'
    ? NativeModules.CameraDevices.getAvailableCameraDevices()
    : VisionCamera.getAvailableCameraDevices();
}

function convertDevice(device: VisionDevice): CameraDevice[] {
  const {id, position, hasTorch, supportsFocus} = device;
  const {minZoom, maxZoom, neutralZoom} = device;
  const lensTypes = device.physicalDevices.map(type => LENS_TYPES[type]);
  return position === 'external'
    ? []
    : [
        {
          id,
          position,
          lensTypes,
          hasTorch,
          supportsFocus,
          minZoom,
          maxZoom,
          neutralZoom,
        },
      ];
}

function DeviceView({
  ref,
  device,
  isActive,
  isTorchOn,
  zoom,
  photoResolution,
  onBarcodesScanned,
  onStarted,
  onError,
  style,
}: CameraViewProps & {device: VisionDevice}): React.JSX.Element {
  const cameraRef = useRef<VisionCamera>(null);
  // `useCameraFormat` throws for a device without formats, which still opens.
  const format = useCameraFormat(
    device.formats.length > 0 ? device : undefined,
    FORMAT_FILTERS[photoResolution],
  );
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned: codes =>
      onBarcodesScanned?.(codes.flatMap(({value}) => value ?? [])),
  });

  useImperativeHandle(ref, () => {
    function getCamera(): VisionCamera {
      if (!cameraRef.current) {
        throw new Error('The camera view is not mounted');
      }
      return cameraRef.current;
    }
    return {
      async takePhoto() {
        const {path} = await getCamera().takePhoto({
          flash: 'off',
          enableShutterSound: false,
        });
        return {uri: convertPathToUri(path)};
      },
      focus: async point => getCamera().focus(point),
    };
  }, []);

  return (
    <VisionCamera
      ref={cameraRef}
      device={device}
      format={format}
      isActive={isActive}
      photo
      torch={isTorchOn ? 'on' : 'off'}
      zoom={zoom}
      codeScanner={onBarcodesScanned ? codeScanner : undefined}
      // A phone held flat over a table has no reliable device orientation.
      outputOrientation="preview"
      // A surface view ignores the rounded corners of its parent.
      androidPreviewViewType="texture-view"
      onStarted={onStarted}
      onError={error => onError(ERROR_REASONS[error.code] ?? 'failed')}
      style={style}
    />
  );
}

export function createCameraAdapter(): Camera {
  const devicesById = new Map<string, VisionDevice>();

  function CameraView(props: CameraViewProps): React.JSX.Element {
    const device = devicesById.get(props.deviceId);
    if (!device) {
      throw new Error(`deviceId "${props.deviceId}" is not from listDevices`);
    }
    return <DeviceView {...props} device={device} />;
  }

  return {
    CameraView,
    async listDevices() {
      const devices = await listVisionDevices();
      devices.forEach(device => devicesById.set(device.id, device));
      return devices.flatMap(convertDevice);
    },
  };
}

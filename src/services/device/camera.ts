import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {CameraDevice} from '../../domain/camera/types';

export type CameraErrorReason = 'inUse' | 'restricted' | 'failed';

export interface CameraPhoto {
  /** The `file://` URI of a temporary file, which the caller deletes. */
  uri: string;
}

/** A position in points from the top left corner of the view. */
export interface FocusPoint {
  x: number;
  y: number;
}

/** The view must stay mounted until each returned promise settles. */
export interface CameraViewHandle {
  takePhoto(): Promise<CameraPhoto>;
  focus(point: FocusPoint): Promise<void>;
}

export interface CameraViewProps {
  ref?: Ref<CameraViewHandle>;
  /** An `id` from `listDevices`. */
  deviceId: string;
  isActive: boolean;
  isTorchOn: boolean;
  zoom: number;
  /** `reduced` photos are scaled down for text recognition. */
  photoResolution: 'full' | 'reduced';
  /** Enables the scanner; receives the values of all barcodes in one frame. */
  onBarcodesScanned?: (values: string[]) => void;
  /** Called each time that the capture session starts. */
  onStarted: () => void;
  onError: (reason: CameraErrorReason) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  /** An empty list means that enumeration failed, not that there is no camera. */
  listDevices(): Promise<CameraDevice[]>;
  CameraView: ComponentType<CameraViewProps>;
}

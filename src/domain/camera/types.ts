export type LensType = 'ultrawide' | 'wide' | 'telephoto';

export interface CameraDevice {
  id: string;
  position: 'front' | 'back';
  /** One entry for a single lens; several for a logical camera. */
  lensTypes: LensType[];
  hasTorch: boolean;
  supportsFocus: boolean;
  minZoom: number;
  maxZoom: number;
  /** The zoom factor at which a logical camera uses its wide lens. */
  neutralZoom: number;
}

export type Lens = 'front' | LensType;

export interface CameraSelection {
  device: CameraDevice;
  zoom: number;
  /** True when only `zoom` asks a logical camera for the lens, which it may ignore. */
  isReachedByZoom: boolean;
}

export interface CameraPhone {
  platform: 'ios' | 'android';
  model: string;
  modelId: string;
}

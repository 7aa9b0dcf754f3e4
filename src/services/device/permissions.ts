export const PERMISSION_NAMES = [
  'camera',
  'microphone',
  'location',
  'bluetooth',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** The entry in the system's dialog and Settings that controls a permission. */
export type PermissionGroup = PermissionName | 'nearbyDevices';

/**
 * - `approximate`: location is granted without precise accuracy.
 * - `denied`: not granted, and a request can show the system dialog.
 * - `blocked`: only the system settings can grant it.
 * - `unavailable`: restricted by Screen Time or device management. It is no
 *   evidence that the hardware is missing.
 */
export type PermissionStatus =
  'granted' | 'approximate' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Bluetooth is in `nearbyDevices` from Android 12, and in `location` before it. */
  getPermissionGroup(name: PermissionName): PermissionGroup;
  /** On Android a blocked permission reads as `denied`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** `blocked` is also any refusal on iOS, and a dismissed first dialog on Android. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

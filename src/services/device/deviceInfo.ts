export interface PhoneIdentity {
  platform: 'ios' | 'android';
  manufacturer: string;
  model: string;
  /** Hardware identifier, such as `iPhone14,2`. */
  modelId: string;
  systemVersion: string;
  /** File-system size; zero or negative when the platform cannot report it. */
  diskCapacityBytes: number;
}

export interface DeviceInfo {
  readonly platform: PhoneIdentity['platform'];
  getPhoneIdentity(): PhoneIdentity;
  getAppVersion(): string;
  /** Reports whether a charger is connected: once at first, then repeatedly. */
  subscribeToCharging(listener: (isCharging: boolean) => void): () => void;
}

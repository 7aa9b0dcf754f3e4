import type {PhoneIdentity} from '../../domain/device/describePhone';

export interface DeviceInfo {
  readonly platform: PhoneIdentity['platform'];
  getPhoneIdentity(): PhoneIdentity;
  getAppVersion(): string;
  /** Reports whether a charger is connected: once at first, then repeatedly. */
  subscribeToCharging(listener: (isCharging: boolean) => void): () => void;
}

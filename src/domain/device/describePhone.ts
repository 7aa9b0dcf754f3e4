import type {DeviceSummary, PhoneFamily} from '../inspection/types';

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

const BYTES_PER_GB = 1e9;

export function getPhoneFamily({
  platform,
  manufacturer,
}: PhoneIdentity): PhoneFamily {
  if (platform === 'ios') {
    return 'iphone';
  }
  switch (manufacturer.toLowerCase()) {
    case 'samsung':
      return 'samsung';
    case 'google':
      return 'pixel';
    default:
      return 'otherAndroid';
  }
}

/** Phones are sold in powers of two, of which the file system holds more than half. */
export function getMarketedStorageGb(diskCapacityBytes: number): number | null {
  return diskCapacityBytes > 0
    ? 2 ** Math.ceil(Math.log2(diskCapacityBytes / BYTES_PER_GB))
    : null;
}

/** Prefixes the maker where the model alone says little, as in `Samsung SM-S911B`. */
function getModelName(phone: PhoneIdentity): string {
  const {manufacturer, model} = phone;
  const isSelfExplanatory =
    ['iphone', 'pixel'].includes(getPhoneFamily(phone)) ||
    model.toLowerCase().startsWith(manufacturer.toLowerCase());
  return isSelfExplanatory
    ? model
    : `${manufacturer.charAt(0).toUpperCase()}${manufacturer.slice(1)} ${model}`;
}

export function createDeviceSummary(phone: PhoneIdentity): DeviceSummary {
  return {
    model: getModelName(phone),
    modelId: phone.modelId,
    os: `${phone.platform === 'ios' ? 'iOS' : 'Android'} ${phone.systemVersion}`,
    storageGb: getMarketedStorageGb(phone.diskCapacityBytes),
  };
}

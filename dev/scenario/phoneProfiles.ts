import type {PhoneIdentity} from '../../src/domain/device/describePhone';
import type {Scenario} from './scenario';

export const PHONE_PROFILES: Record<Scenario['phone'], PhoneIdentity> = {
  iphonePro: {
    platform: 'ios',
    manufacturer: 'Apple',
    model: 'iPhone 13 Pro',
    modelId: 'iPhone14,2',
    systemVersion: '18.2',
    diskCapacityBytes: 255_866_785_792,
  },
  iphone: {
    platform: 'ios',
    manufacturer: 'Apple',
    model: 'iPhone 15',
    modelId: 'iPhone15,4',
    systemVersion: '18.2',
    diskCapacityBytes: 127_870_980_096,
  },
  pixel: {
    platform: 'android',
    manufacturer: 'Google',
    model: 'Pixel 8 Pro',
    modelId: 'husky',
    systemVersion: '16',
    diskCapacityBytes: 118_015_107_072,
  },
  budgetAndroid: {
    platform: 'android',
    manufacturer: 'motorola',
    model: 'moto e13',
    modelId: 'sabahl',
    systemVersion: '13',
    diskCapacityBytes: 54_760_833_024,
  },
};

export function isAndroid11({phone, androidVersion}: Scenario): boolean {
  return (
    PHONE_PROFILES[phone].platform === 'android' && androidVersion === '11'
  );
}

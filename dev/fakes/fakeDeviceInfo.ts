import {version} from '../../package.json';
import type {DeviceInfo} from '../../src/services/device/deviceInfo';
import {isAndroid11, PHONE_PROFILES} from '../scenario/phoneProfiles';
import type {ScenarioStore} from '../scenario/scenario';

export interface FakeDeviceInfo extends DeviceInfo {
  getOpenHandleCount(): number;
}

export function createFakeDeviceInfo({
  getScenario,
  subscribe,
}: ScenarioStore): FakeDeviceInfo {
  let subscriptionCount = 0;
  return {
    get platform() {
      return PHONE_PROFILES[getScenario().phone].platform;
    },
    getPhoneIdentity() {
      const profile = PHONE_PROFILES[getScenario().phone];
      return isAndroid11(getScenario())
        ? {...profile, systemVersion: '11'}
        : profile;
    },
    getAppVersion: () => version,
    subscribeToCharging(listener) {
      const reportState = () => listener(getScenario().cable === 'charging');
      const unsubscribe = subscribe(reportState);
      subscriptionCount += 1;
      reportState();
      return () => {
        unsubscribe();
        subscriptionCount -= 1;
      };
    },
    getOpenHandleCount: () => subscriptionCount,
  };
}

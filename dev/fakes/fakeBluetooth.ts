import type {BluetoothState} from '../../src/domain/sensors/types';
import type {Bluetooth} from '../../src/services/device/bluetooth';
import {isAndroid11} from '../scenario/phoneProfiles';
import type {Scenario, ScenarioStore} from '../scenario/scenario';

export interface FakeBluetooth extends Bluetooth {
  getOpenHandleCount(): number;
}

const ADVERTISING_INTERVAL_MS = 200;
const NEARBY_DEVICE_COUNT = 7;

type Condition = Scenario['bluetooth'] | 'locationOff';

const STATES: Record<Condition, BluetoothState> = {
  on: 'poweredOn',
  off: 'poweredOff',
  noDevices: 'poweredOn',
  scanError: 'poweredOn',
  unsupported: 'unsupported',
  locationOff: 'locationOff',
};

function getCondition(scenario: Scenario): Condition {
  const isScanPrevented =
    STATES[scenario.bluetooth] === 'poweredOn' &&
    scenario.gps === 'locationOff' &&
    isAndroid11(scenario);
  return isScanPrevented ? 'locationOff' : scenario.bluetooth;
}

export function createFakeBluetooth(
  scenarioStore: ScenarioStore,
): FakeBluetooth {
  const intervals = new Set<ReturnType<typeof setInterval>>();
  return {
    startScan({onStateChange, onDeviceCountChange, onScanError}) {
      let previousCondition: Condition | undefined;
      let deviceCount = 0;
      const interval = setInterval(() => {
        const condition = getCondition(scenarioStore.getScenario());
        if (condition !== previousCondition) {
          previousCondition = condition;
          onStateChange(STATES[condition]);
          if (condition === 'scanError') {
            onScanError();
          }
        } else if (condition === 'on' && deviceCount < NEARBY_DEVICE_COUNT) {
          onDeviceCountChange(++deviceCount);
        }
      }, ADVERTISING_INTERVAL_MS);
      intervals.add(interval);
      return () => {
        clearInterval(interval);
        intervals.delete(interval);
      };
    },
    getOpenHandleCount: () => intervals.size,
  };
}

import type {NetworkState} from '../../src/domain/sensors/types';
import type {Network} from '../../src/services/device/network';
import type {Scenario, ScenarioStore} from '../scenario/scenario';

export interface FakeNetwork extends Network {
  getOpenHandleCount(): number;
}

/** The simulated person turns Wi-Fi off this long after a subscription starts. */
const WIFI_OFF_DELAY_MS = 2500;

function getState(scenario: Scenario, hasPersonActed: boolean): NetworkState {
  const isOnline = scenario.network === 'online';
  const isWifiOn =
    scenario.wifi === 'on' ||
    (scenario.wifi === 'turnedOffWhenAsked' && !hasPersonActed);
  if (isOnline && isWifiOn) {
    return {connectionType: 'wifi', cellularGeneration: null};
  }
  if (isOnline && scenario.cellular === 'inService') {
    const cellularGeneration = scenario.phone === 'budgetAndroid' ? '4G' : '5G';
    return {connectionType: 'cellular', cellularGeneration};
  }
  return {connectionType: 'none', cellularGeneration: null};
}

export function createFakeNetwork(scenarioStore: ScenarioStore): FakeNetwork {
  const subscriptions = new Set<() => void>();
  return {
    isConnected: async () =>
      getState(scenarioStore.getScenario(), false).connectionType !== 'none',
    subscribe(listener) {
      let hasPersonActed = false;
      const emitState = () =>
        listener(getState(scenarioStore.getScenario(), hasPersonActed));
      const initialTimeout = setTimeout(emitState, 0);
      const wifiOffTimeout = setTimeout(() => {
        hasPersonActed = true;
        emitState();
      }, WIFI_OFF_DELAY_MS);
      const unsubscribeFromScenario = scenarioStore.subscribe(emitState);
      subscriptions.add(emitState);
      return () => {
        clearTimeout(initialTimeout);
        clearTimeout(wifiOffTimeout);
        unsubscribeFromScenario();
        subscriptions.delete(emitState);
      };
    },
    getOpenHandleCount: () => subscriptions.size,
  };
}

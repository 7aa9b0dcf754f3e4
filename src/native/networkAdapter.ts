import NetInfo from '@react-native-community/netinfo';
import type {NetInfoState} from '@react-native-community/netinfo';
import type {NetworkState} from '../domain/sensors/types';
import type {Network} from '../services/device/network';

function convertNetworkState(state: NetInfoState): NetworkState {
  if (!state.isConnected) {
    return {connectionType: 'none', cellularGeneration: null};
  }
  if (state.type === 'cellular') {
    return {
      connectionType: 'cellular',
      cellularGeneration:
        state.details.cellularGeneration?.toUpperCase() ?? null,
    };
  }
  return {
    connectionType: state.type === 'wifi' ? 'wifi' : 'other',
    cellularGeneration: null,
  };
}

export function createNetworkAdapter(): Network {
  let isConfigured = false;

  /** Must precede every other call, or iOS polls a remote endpoint. */
  function disableReachabilityRequests() {
    if (!isConfigured) {
      NetInfo.configure({reachabilityShouldRun: () => false});
      isConfigured = true;
    }
  }

  return {
    async isConnected() {
      disableReachabilityRequests();
      return (await NetInfo.refresh()).isConnected === true;
    },
    subscribe(listener) {
      disableReachabilityRequests();
      const unsubscribe = NetInfo.addEventListener(state =>
        listener(convertNetworkState(state)),
      );
      // The cached state misses changes made while the app was suspended.
      void NetInfo.refresh();
      return unsubscribe;
    },
  };
}

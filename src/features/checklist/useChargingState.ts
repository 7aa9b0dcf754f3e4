import {useEffect, useState} from 'react';
import {useIsScreenActive} from '../../shared/hooks/useIsScreenActive';
import {useServices} from '../../shared/providers/ServicesProvider';

export type ChargingState = 'unmonitored' | 'waiting' | 'charging';

/** Subscribes to this phone's charging state while `isEnabled` and the screen is active. */
export function useChargingState(isEnabled: boolean): ChargingState {
  const {deviceInfo} = useServices();
  const isScreenActive = useIsScreenActive();
  const [isCharging, setIsCharging] = useState(false);
  useEffect(
    () =>
      isEnabled && isScreenActive
        ? deviceInfo.subscribeToCharging(setIsCharging)
        : undefined,
    [deviceInfo, isEnabled, isScreenActive],
  );
  if (!isEnabled) {
    return 'unmonitored';
  }
  return isCharging ? 'charging' : 'waiting';
}

import type {LucideIcon} from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Clock from 'lucide-react-native/icons/clock';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import React from 'react';
import {formatCount} from '../../../../domain/format/formatText';
import {COMPONENT_TITLES} from '../../../../domain/inspection/checks';
import {RADIO_KEYS} from '../../../../domain/sensors/gradeConnectivity';
import type {
  RadioKey,
  RadioReason,
} from '../../../../domain/sensors/gradeConnectivity';
import {ListRow} from '../../../../shared/components/ListRow';
import {Pill} from '../../../../shared/components/Pill';
import {ResultPill} from '../../../../shared/components/ResultPill';
import {RowGroup} from '../../../../shared/components/RowGroup';
import {RESULT_APPEARANCE} from '../../../../shared/theme/resultAppearance';
import type {ConnectivityTest} from './useConnectivityTest';

const ICONS: Record<RadioKey, LucideIcon> = {
  wifi: Wifi,
  bluetooth: Bluetooth,
  cellular: Signal,
};

const BLUETOOTH_OBSTACLES: Partial<Record<RadioReason, string>> = {
  poweredOff: 'Turn Bluetooth on',
  locationOff: 'Turn Location on',
  denied: 'Access is off',
  noDevices: 'No device nearby',
  scanError: 'The scan did not run',
  missing: 'Not found on this phone',
};

function getCaption(
  key: RadioKey,
  {observations, grades}: ConnectivityTest,
): string {
  const {connectionType, cellularGeneration, deviceCount, bluetoothState} =
    observations;
  const {result, reason} = grades[key];
  if (result === 'pass') {
    return {
      wifi: 'Joined a network',
      bluetooth: `${formatCount(deviceCount, 'device')} nearby`,
      cellular: `Connected on ${cellularGeneration ?? 'mobile data'}`,
    }[key];
  }
  return {
    wifi: 'Not on a network',
    bluetooth:
      BLUETOOTH_OBSTACLES[reason] ??
      (bluetoothState === 'poweredOn' ? 'Looking for devices' : 'Not started'),
    cellular:
      connectionType === 'wifi' ? 'Needs Wi-Fi off' : 'No SIM or mobile data',
  }[key];
}

export function RadioRows({test}: {test: ConnectivityTest}): React.JSX.Element {
  return (
    <RowGroup>
      {RADIO_KEYS.map(key => {
        const {result} = test.grades[key];
        const isPending = result === 'pending';
        return (
          <ListRow
            key={key}
            icon={ICONS[key]}
            tone={isPending ? 'accent' : RESULT_APPEARANCE[result].tone}
            title={COMPONENT_TITLES[key]}
            caption={getCaption(key, test)}
            trailing={
              isPending ? (
                <Pill icon={Clock} label="Waiting" />
              ) : (
                <ResultPill result={result} />
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}

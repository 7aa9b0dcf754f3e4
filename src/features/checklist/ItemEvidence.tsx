import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Cable from 'lucide-react-native/icons/cable';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/designTokens';
import type {
  ChecklistKey,
  DeviceSummary,
  InspectionRecord,
} from '../../domain/inspection/types';
import {formatStorage, getSettingsImeis} from '../../domain/report';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Notice} from '../../shared/components/Notice';
import {StatTile} from '../../shared/components/StatTile';
import {WrappingRow} from '../../shared/components/WrappingRow';
import type {ChargingState} from './useChargingState';

interface ItemEvidenceProps {
  itemKey: ChecklistKey;
  record: InspectionRecord;
  chargingState: ChargingState;
}

/** What the app itself knows about an item, if anything. */
export function ItemEvidence({
  itemKey,
  record,
  chargingState,
}: ItemEvidenceProps): React.JSX.Element | null {
  const {target, device, phoneFamily} = record.inspection;
  if (itemKey === 'imeiBlacklist') {
    return <ImeiCard imeis={getSettingsImeis(record)} />;
  }
  if (target !== 'thisPhone') {
    return null;
  }
  if (itemKey === 'listingMatch' && device) {
    return (
      <DetectedPhone device={device} isIphone={phoneFamily === 'iphone'} />
    );
  }
  if (itemKey === 'eraseAndActivate') {
    return (
      <Notice
        tone="warn"
        icon={TriangleAlert}
        title="Send the PDF first"
        message="Erasing this phone removes OnceOver and this report, so the answer cannot be recorded."
      />
    );
  }
  return chargingState === 'unmonitored' ? null : (
    <ChargingStatus isCharging={chargingState === 'charging'} />
  );
}

function ImeiCard({imeis}: {imeis: readonly string[]}): React.JSX.Element {
  if (imeis.length === 0) {
    return (
      <Notice
        title="No IMEI was recorded"
        message="Dial *#06# on the phone to show it."
      />
    );
  }
  return (
    <Card style={styles.imeiCard}>
      <AppText variant="label" color="secondaryText">
        {imeis.length > 1 ? 'Look up both IMEIs' : 'IMEI to look up'}
      </AppText>
      {imeis.map(imei => (
        // Without spaces, the whole number is selected at once and fits any checker's field.
        <AppText
          key={imei}
          selectable
          variant="title"
          isCentered
          style={styles.imei}>
          {imei}
        </AppText>
      ))}
      <AppText variant="caption" color="secondaryText">
        Press and hold to copy
      </AppText>
    </Card>
  );
}

function DetectedPhone({
  device,
  isIphone,
}: {
  device: DeviceSummary;
  isIphone: boolean;
}): React.JSX.Element {
  return (
    <>
      <WrappingRow>
        <StatTile label="Detected model" value={device.model} />
        <StatTile label="System" value={device.os} />
        <StatTile
          label="Storage"
          value={
            device.storageGb ? formatStorage(device.storageGb) : 'Not read'
          }
        />
      </WrappingRow>
      {isIphone ? (
        <Notice
          tone="pass"
          message={
            'This phone runs iOS. An “iPhone” that runs Android is a fake.'
          }
        />
      ) : (
        <Notice
          tone="warn"
          icon={TriangleAlert}
          message="This phone runs Android. If it is offered as an iPhone, it is a fake."
        />
      )}
    </>
  );
}

function ChargingStatus({
  isCharging,
}: {
  isCharging: boolean;
}): React.JSX.Element {
  return isCharging ? (
    <Notice
      tone="pass"
      icon={BatteryCharging}
      title="Charging detected"
      message="Move the plug gently and see that this stays green."
      isAnnounced
    />
  ) : (
    <Notice
      icon={Cable}
      title="Waiting for a cable"
      message="This turns green when the phone charges. A charge limit, such as 80%, can keep it waiting."
      isAnnounced
    />
  );
}

const styles = StyleSheet.create({
  imeiCard: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  // At this size, 15 digits fit one line of a 390-point window at the largest font scale.
  imei: {
    maxWidth: '100%',
    fontSize: 23,
    letterSpacing: 0,
    fontVariant: ['tabular-nums'],
  },
});

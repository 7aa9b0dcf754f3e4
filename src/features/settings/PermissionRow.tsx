import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import React from 'react';
import type {PermissionName} from '../../services/device/permissions';
import {AppText} from '../../shared/components/AppText';
import {ListRow} from '../../shared/components/ListRow';
import {Pill} from '../../shared/components/Pill';
import {usePermission} from '../../shared/hooks/usePermission';
import {
  PERMISSION_APPEARANCE,
  PERMISSION_GROUP_LABELS,
} from '../../shared/theme/permissionAppearance';

const PILLS = {
  granted: {label: 'Allowed', tone: 'pass', icon: Check},
  notAsked: {label: 'Not asked', tone: 'neutral', icon: Minus},
} as const;

const LIMITATION_CAPTIONS = {
  denied: 'Turned off',
  blocked: 'Turned off',
  restricted: 'Restricted on this phone',
  approximate: 'Approximate only',
};

export function PermissionRow({
  name,
}: {
  name: PermissionName;
}): React.JSX.Element {
  const {group, state, request, openSettings} = usePermission(name);
  const {icon, purpose} = PERMISSION_APPEARANCE[name];
  const label =
    name === 'bluetooth' && group === 'location'
      ? 'Location for Bluetooth'
      : PERMISSION_GROUP_LABELS[group];

  if (state === 'checking') {
    return <ListRow icon={icon} title={label} caption={purpose} />;
  }
  if (state === 'granted' || state === 'notAsked') {
    return (
      <ListRow
        icon={icon}
        title={label}
        caption={purpose}
        trailing={<Pill {...PILLS[state]} />}
        trailingLabel={PILLS[state].label}
        // iOS lists a permission in Settings only after it was requested.
        onPress={state === 'notAsked' ? request : openSettings}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      title={label}
      caption={LIMITATION_CAPTIONS[state]}
      trailing={
        <AppText variant="bodyStrong" color="accent">
          Open Settings
        </AppText>
      }
      trailingLabel="Open Settings"
      onPress={openSettings}
    />
  );
}

import React from 'react';
import {formatList} from '../../domain/format/formatText';
import type {InspectionTarget} from '../../domain/inspection/types';
import {Notice} from '../../shared/components/Notice';
import {usePermission} from '../../shared/hooks/usePermission';
import {PERMISSION_GROUP_LABELS} from '../../shared/theme/permissionAppearance';

/** A permission change can restart the app, so it is best made before a Quick Check starts. */
export function BlockedPermissionsNotice({
  target,
}: {
  target: InspectionTarget;
}): React.JSX.Element | null {
  const camera = usePermission('camera');
  const microphone = usePermission('microphone');
  const location = usePermission('location');
  const bluetooth = usePermission('bluetooth');
  const neededPermissions =
    target === 'thisPhone'
      ? [camera, microphone, location, bluetooth]
      : [camera];
  const blockedPermissions = neededPermissions.filter(
    ({state}) => state === 'blocked',
  );
  if (blockedPermissions.length === 0) {
    return null;
  }
  const labels = [
    ...new Set(
      blockedPermissions.map(({group}) => PERMISSION_GROUP_LABELS[group]),
    ),
  ];
  return (
    <Notice
      tone="warn"
      title={`${formatList(labels)} access is turned off`}
      message="Turn it on before you start. A change in Settings can restart the app, which ends a Quick Check."
      action={{
        label: 'Open Settings',
        onPress: blockedPermissions[0].openSettings,
      }}
    />
  );
}

import React from 'react';
import type {PermissionState} from '../../services/permissions/permissionFlow';
import {useAnnouncement} from '../hooks/useAnnouncement';
import type {Permission} from '../hooks/usePermission';
import {useRetryableAction} from '../hooks/useRetryableAction';
import {
  PERMISSION_APPEARANCE,
  PERMISSION_GROUP_LABELS,
} from '../theme/permissionAppearance';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {CardTitle} from './CardTitle';
import {OpenSettingsButton} from './OpenSettingsButton';

interface PermissionPromptProps {
  permission: Permission;
  /** One sentence that says what the step does with the permission. */
  reason: string;
}

type PromptState = Exclude<PermissionState, 'granted'>;

function getInstruction(label: string, state: PromptState): string {
  return {
    notAsked: '',
    denied: '',
    blocked: `Allow ${label} in Settings.`,
    restricted:
      'Screen Time or a work profile limits access on this phone. That is not a hardware fault.',
    approximate: 'Turn on precise location in Settings.',
  }[state];
}

function getTitle(label: string, state: PromptState): string {
  return {
    notAsked: `${label} access needed`,
    denied: `${label} access is off`,
    blocked: `${label} access is off`,
    restricted: `${label} access is restricted`,
    approximate: 'Precise location is off',
  }[state];
}

/**
 * Explains a permission that is not fully granted and offers a request or Open Settings.
 * Skip is in the footer of the screen that shows it.
 */
export function PermissionPrompt({
  permission,
  reason,
}: PermissionPromptProps): React.JSX.Element | null {
  const {runOperation} = useRetryableAction();
  const {state} = permission;
  const {icon} = PERMISSION_APPEARANCE[permission.name];
  const label = PERMISSION_GROUP_LABELS[permission.group];
  const isHidden = state === 'checking' || state === 'granted';
  useAnnouncement(isHidden ? null : getTitle(label, state));
  if (isHidden) {
    return null;
  }

  const isFirstRequest = state === 'notAsked';
  const requestPermission = () => void runOperation(permission.request);
  return (
    <Card>
      <CardTitle
        title={getTitle(label, state)}
        icon={icon}
        tone={isFirstRequest ? 'accent' : 'warn'}
      />
      <AppText color="secondaryText">
        {`${reason} ${getInstruction(label, state)}`.trim()}
      </AppText>
      {state === 'denied' && (
        <Button label="Ask again" onPress={requestPermission} />
      )}
      {isFirstRequest ? (
        // App Review refuses "Allow" on a button that precedes the system dialog.
        <Button
          label="Continue"
          accessibilityLabel={`Continue to the ${label.toLowerCase()} permission`}
          onPress={requestPermission}
        />
      ) : (
        <OpenSettingsButton onPress={permission.openSettings} />
      )}
    </Card>
  );
}

import React from 'react';
import {PermissionPrompt} from '../../../../shared/components/PermissionPrompt';
import {usePermission} from '../../../../shared/hooks/usePermission';
import {StepFrame} from '../../StepFrame';

interface CameraPermissionGateProps {
  title: string;
  reason: string;
  children: (hasPermission: boolean) => React.JSX.Element;
}

/**
 * Renders the prompt if the camera permission is missing, and `children` otherwise.
 * That includes the wait for the check, so that a granted step mounts its frame once.
 */
export function CameraPermissionGate({
  title,
  reason,
  children,
}: CameraPermissionGateProps): React.JSX.Element {
  const permission = usePermission('camera');
  return permission.isGranted || permission.state === 'checking' ? (
    children(permission.isGranted)
  ) : (
    <StepFrame title={title} isBlocked>
      <PermissionPrompt permission={permission} reason={reason} />
    </StepFrame>
  );
}

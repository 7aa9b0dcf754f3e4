import React from 'react';
import {PermissionPrompt} from '../../../../shared/components/PermissionPrompt';
import {usePermission} from '../../../../shared/hooks/usePermission';
import {StepFrame} from '../../StepFrame';

interface CameraPermissionGateProps {
  title: string;
  reason: string;
  children: React.JSX.Element;
}

/** Renders `children` once the camera permission is granted, and the prompt until then. */
export function CameraPermissionGate({
  title,
  reason,
  children,
}: CameraPermissionGateProps): React.JSX.Element {
  const permission = usePermission('camera');
  return permission.isGranted ? (
    children
  ) : (
    <StepFrame title={title} isBlocked={permission.state !== 'checking'}>
      <PermissionPrompt permission={permission} reason={reason} />
    </StepFrame>
  );
}

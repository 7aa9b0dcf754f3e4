import React from 'react';
import {PermissionPrompt} from '../../../../shared/components/PermissionPrompt';
import {usePermission} from '../../../../shared/hooks/usePermission';
import {GuideIllustration} from '../../guided/GuideIllustration';
import {TEST_GUIDES} from '../../guided/testGuides';
import {useStepAttempt} from '../../stepContext';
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
  const {testKey} = useStepAttempt();
  const permission = usePermission('camera');
  return permission.isGranted || permission.state === 'checking' ? (
    children(permission.isGranted)
  ) : (
    <StepFrame title={title} isBlocked>
      <PermissionPrompt permission={permission} reason={reason} />
      <GuideIllustration guide={TEST_GUIDES[testKey]} />
    </StepFrame>
  );
}

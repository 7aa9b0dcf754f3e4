import React from 'react';
import {Button} from '../../../../shared/components/Button';
import {PermissionPrompt} from '../../../../shared/components/PermissionPrompt';
import {useAnnouncement} from '../../../../shared/hooks/useAnnouncement';
import {usePermission} from '../../../../shared/hooks/usePermission';
import {useServices} from '../../../../shared/providers/ServicesProvider';
import {StepFrame} from '../../StepFrame';
import {
  createConnectivityProposal,
  listRadioComponents,
} from './describeConnectivity';
import {getConnectivityPrompt} from './getConnectivityPrompt';
import {RadioDiagram} from './RadioDiagram';
import {RadioRows} from './RadioRows';
import {useConnectivityTest} from './useConnectivityTest';

const SCAN_REASON = 'The test counts nearby devices and keeps no names.';
const LOCATION_REASON =
  'Android 11 and earlier ask for Location before any Bluetooth scan. The test only counts nearby devices.';

export function ConnectivityStep(): React.JSX.Element {
  const {deviceInfo} = useServices();
  const permission = usePermission('bluetooth');
  const test = useConnectivityTest(permission);
  const {title, instruction, endWaitLabel} = getConnectivityPrompt(
    test,
    deviceInfo.platform,
    permission.state,
  );
  const proposal = createConnectivityProposal(test);
  useAnnouncement(proposal ? null : title);
  const needsPermission =
    !permission.isGranted && permission.state !== 'checking';
  const permissionPrompt = needsPermission && (
    <PermissionPrompt
      permission={permission}
      reason={permission.group === 'location' ? LOCATION_REASON : SCAN_REASON}
    />
  );
  return (
    <StepFrame
      title={title}
      instruction={instruction}
      proposal={proposal}
      partialComponents={listRadioComponents(test)}
      // The default Retry discards every result, which is right only when all passed.
      onRetry={
        proposal?.result === 'pass'
          ? undefined
          : () => test.dispatch({type: 'retried'})
      }>
      {!needsPermission && <RadioDiagram grades={test.grades} />}
      {!proposal && permissionPrompt}
      <RadioRows test={test} />
      {/* A result scrolls to the end, so the prompt moves beside it. */}
      {proposal && permissionPrompt}
      {endWaitLabel && (
        <Button
          label={endWaitLabel}
          variant="outline"
          onPress={() => test.dispatch({type: 'networkWaitEnded'})}
        />
      )}
    </StepFrame>
  );
}

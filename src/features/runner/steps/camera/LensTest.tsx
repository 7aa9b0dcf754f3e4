import Camera from 'lucide-react-native/icons/camera';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../../config/designTokens';
import {gradeAbsentLens} from '../../../../domain/camera/gradeAbsentHardware';
import {selectLensCamera} from '../../../../domain/camera/selectCamera';
import type {Lens} from '../../../../domain/camera/types';
import {Notice} from '../../../../shared/components/Notice';
import {Pill} from '../../../../shared/components/Pill';
import {Viewfinder} from '../../../../shared/components/viewfinder/Viewfinder';
import {useCameraSession} from '../../../../shared/hooks/useCameraSession';
import {useServices} from '../../../../shared/providers/ServicesProvider';
import {StepFrame} from '../../StepFrame';
import {CameraModuleCard} from './CameraModuleCard';
import {LENS_CONTENT, ZOOMED_LENS_INSTRUCTION} from './lensContent';
import {PhotoReview} from './PhotoReview';
import {useCameraRetryAction} from './useCameraRetryAction';
import {useTestPhoto} from './useTestPhoto';

interface LensTestProps {
  lens: Lens;
  hasPermission: boolean;
}

/** Shows exactly `lens`, then a photo from it for the user to judge. */
export function LensTest({
  lens,
  hasPermission,
}: LensTestProps): React.JSX.Element {
  const {deviceInfo} = useServices();
  const {state, capture} = useTestPhoto();
  const session = useCameraSession(
    devices => selectLensCamera(devices, lens, deviceInfo.platform),
    {hasPermission, isPaused: state.status === 'captured'},
  );
  const retryAction = useCameraRetryAction(session);
  const {name, title, instruction} = LENS_CONTENT[lens];

  if (session.status === 'absent') {
    const proposal = gradeAbsentLens(lens, deviceInfo.getPhoneIdentity());
    const isExpected = proposal.result === 'warn';
    return (
      <StepFrame
        title={isExpected ? 'A camera is missing' : `No ${lens} to test`}
        instruction={isExpected ? undefined : 'It does not affect the verdict.'}
        proposal={proposal}>
        <CameraModuleCard
          devices={session.devices}
          absentPart={lens}
          isExpected={isExpected}
        />
      </StepFrame>
    );
  }

  if (state.status === 'captured') {
    return (
      <StepFrame
        title="Is it sharp and clean?"
        instruction="Look for blur, dark spots and coloured lines. The photo is deleted when you move on.">
        <PhotoReview photo={state.photo} />
      </StepFrame>
    );
  }

  const takePhotoAction = {
    label: 'Take photo',
    icon: Camera,
    isDisabled: session.status !== 'running',
    isBusy: state.status === 'capturing',
    onPress: () => void capture(session.takePhoto),
  };
  const liveInstruction = session.selection?.isReachedByZoom
    ? ZOOMED_LENS_INSTRUCTION
    : instruction;
  const hasError = session.status === 'error';
  return (
    <StepFrame
      title={hasError ? 'No picture yet' : title}
      instruction={hasError ? undefined : liveInstruction}
      primaryAction={retryAction ?? takePhotoAction}>
      {state.status === 'failed' && (
        <Notice
          tone="warn"
          title="The photo was not taken"
          message="Check that the phone has free storage, then take it again."
          isAnnounced
        />
      )}
      <Viewfinder
        session={session}
        label={`${name} camera preview`}
        photoResolution="full"
        style={styles.picture}>
        <View style={styles.badge}>
          <Pill tone="neutral" label={`${name} · Live`} />
        </View>
      </Viewfinder>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  picture: {flexGrow: 1, minHeight: 220},
  badge: {padding: spacing.md, pointerEvents: 'none'},
});

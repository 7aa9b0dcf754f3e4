import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {fixedColors, spacing} from '../../../../config/designTokens';
import {gradeAbsentTorch} from '../../../../domain/camera/gradeAbsentHardware';
import {selectTorchCamera} from '../../../../domain/camera/selectCamera';
import {Button} from '../../../../shared/components/Button';
import {Viewfinder} from '../../../../shared/components/viewfinder/Viewfinder';
import {useCameraSession} from '../../../../shared/hooks/useCameraSession';
import {useServices} from '../../../../shared/providers/ServicesProvider';
import {StepFrame} from '../../StepFrame';
import {CameraModuleCard} from '../camera/CameraModuleCard';
import {CameraPermissionGate} from '../camera/CameraPermissionGate';
import {useCameraRetryAction} from '../camera/useCameraRetryAction';
import {FlashlightIllustration} from './FlashlightIllustration';

const TITLE = 'Does the light work?';

export function FlashlightStep(): React.JSX.Element {
  return (
    <CameraPermissionGate
      title={TITLE}
      reason="The flashlight is part of the camera. No photo is taken.">
      {hasPermission => <FlashlightTest hasPermission={hasPermission} />}
    </CameraPermissionGate>
  );
}

/** Neither platform reports whether the lamp lit, so the user gives the result. */
function FlashlightTest({
  hasPermission,
}: {
  hasPermission: boolean;
}): React.JSX.Element {
  const {deviceInfo} = useServices();
  const session = useCameraSession(selectTorchCamera, {hasPermission});
  const retryAction = useCameraRetryAction(session);
  const [isTorchOn, setIsTorchOn] = useState(true);

  if (session.status === 'absent') {
    const proposal = gradeAbsentTorch(deviceInfo.getPhoneIdentity());
    return (
      <StepFrame title="No flashlight was found" proposal={proposal}>
        <CameraModuleCard
          devices={session.devices}
          absentPart="flashlight"
          isExpected={proposal.result === 'warn'}
        />
      </StepFrame>
    );
  }

  return (
    <StepFrame
      title={TITLE}
      instruction="Shine it on your hand. A hot or nearly flat phone may keep it off."
      primaryAction={retryAction}>
      <Viewfinder
        session={session}
        photoResolution="full"
        isTorchOn={isTorchOn}
        style={styles.card}>
        <View style={styles.cover}>
          <View style={styles.illustration}>
            <FlashlightIllustration isLit={isTorchOn} />
          </View>
          <Button
            label={isTorchOn ? 'Turn it off' : 'Turn it on'}
            icon={isTorchOn ? FlashlightOff : Flashlight}
            variant="inverse"
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </Viewfinder>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, minHeight: 220},
  cover: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: fixedColors.viewfinder,
  },
  illustration: {flexGrow: 1, minHeight: 120},
});

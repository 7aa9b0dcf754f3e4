import React from 'react';
import {StyleSheet} from 'react-native';
import {gradeBiometrics} from '../../../../domain/sensors/gradeBiometrics';
import {AppText} from '../../../../shared/components/AppText';
import {Card} from '../../../../shared/components/Card';
import {useRunningRecord} from '../../../../shared/hooks/useRunningRecord';
import {useServices} from '../../../../shared/providers/ServicesProvider';
import {StepFrame} from '../../StepFrame';
import {createSensorProposal} from '../sensors/createSensorProposal';
import {BiometricScanner} from './BiometricScanner';
import {
  BIOMETRY_NAMES,
  FIRST_PROMPTS,
  getBiometricsPrompt,
  OUTCOME_DETAILS,
} from './describeBiometrics';
import {FaceIdSettingsButton} from './FaceIdSettingsButton';
import {useBiometricsTest} from './useBiometricsTest';

export function BiometricsStep(): React.JSX.Element {
  const {deviceInfo} = useServices();
  const {mode} = useRunningRecord().inspection;
  // The system prompt can cover the heading, so it repeats the request.
  const {kind, outcome} = useBiometricsTest(FIRST_PROMPTS[mode].title);
  const isIos = deviceInfo.platform === 'ios';
  const grade = outcome && {result: gradeBiometrics(outcome), reason: outcome};
  return (
    <StepFrame
      {...getBiometricsPrompt(outcome, mode, deviceInfo.platform)}
      proposal={
        grade &&
        createSensorProposal([grade], {detail: OUTCOME_DETAILS[grade.reason]})
      }>
      <Card style={styles.card}>
        <BiometricScanner
          isFace={isIos && kind !== 'touchId'}
          result={grade?.result ?? null}
        />
        <AppText variant="value" isCentered>
          {BIOMETRY_NAMES[kind]}
        </AppText>
      </Card>
      {isIos && outcome === 'unavailable' && <FaceIdSettingsButton />}
    </StepFrame>
  );
}

const styles = StyleSheet.create({card: {alignItems: 'center'}});

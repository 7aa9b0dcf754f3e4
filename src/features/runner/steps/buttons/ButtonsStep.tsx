import BellOff from 'lucide-react-native/icons/bell-off';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../../config/designTokens';
import {
  BUTTON_LABELS,
  BUTTON_TEST_ORDER,
} from '../../../../domain/buttons/gradeButtons';
import type {HardwareButton} from '../../../../domain/buttons/gradeButtons';
import {Card} from '../../../../shared/components/Card';
import {Notice} from '../../../../shared/components/Notice';
import {Pill} from '../../../../shared/components/Pill';
import {useAnnouncement} from '../../../../shared/hooks/useAnnouncement';
import {useRunningRecord} from '../../../../shared/hooks/useRunningRecord';
import {RESULT_APPEARANCE} from '../../../../shared/theme/resultAppearance';
import {StepFrame} from '../../StepFrame';
import {ButtonDiagram} from './ButtonDiagram';
import {useButtonTest} from './useButtonTest';

const ANDROID_INSTRUCTIONS: Record<HardwareButton, string> = {
  volumeDown:
    'Each button lights up here when it responds. It should click, not stick or feel soft.',
  volumeUp:
    'It should click as firmly as volume down, and spring straight back.',
  power:
    'Press it once so the screen goes off, then wake the phone. It may ask for the **passcode**.',
};

const IPHONE_INSTRUCTIONS: Record<HardwareButton, string> = {
  ...ANDROID_INSTRUCTIONS,
  volumeDown:
    'It should click and light up here. If the volume is at zero, press **volume up** first.',
  power:
    'Take a screenshot with **power** and **volume up**, or with power and Home on an older iPhone.',
};

export function ButtonsStep(): React.JSX.Element {
  const {phoneFamily} = useRunningRecord().inspection;
  const {pressCounts, nextButton, proposal} = useButtonTest();
  const isIphone = phoneFamily === 'iphone';
  const instructions = isIphone ? IPHONE_INSTRUCTIONS : ANDROID_INSTRUCTIONS;
  const title = nextButton
    ? `Press ${BUTTON_LABELS[nextButton].toLowerCase()}`
    : 'All three respond';
  useAnnouncement(nextButton && title);

  return (
    <StepFrame
      title={title}
      instruction={nextButton && instructions[nextButton]}
      proposal={proposal}>
      <Card>
        <ButtonDiagram
          phoneFamily={phoneFamily}
          pressCounts={pressCounts}
          nextButton={nextButton}
        />
        <View style={styles.statuses}>
          {BUTTON_TEST_ORDER.map(button => (
            <ButtonStatus
              key={button}
              button={button}
              isPressed={pressCounts[button] > 0}
            />
          ))}
        </View>
      </Card>
      {isIphone && !nextButton && (
        <Notice
          icon={BellOff}
          isAnnounced
          message="Apps can’t see the silent switch or Action button. Try it, and tap Fail if the phone doesn’t react."
        />
      )}
    </StepFrame>
  );
}

interface ButtonStatusProps {
  button: HardwareButton;
  isPressed: boolean;
}

function ButtonStatus({
  button,
  isPressed,
}: ButtonStatusProps): React.JSX.Element {
  const label = BUTTON_LABELS[button];
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${isPressed ? 'responded' : 'waiting'}`}>
      <Pill
        label={label}
        {...RESULT_APPEARANCE[isPressed ? 'pass' : 'pending']}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  statuses: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});

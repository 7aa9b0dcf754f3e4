import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {BUTTON_TIMEOUT_MS} from '../../../../config/controls';
import {
  BUTTON_TEST_ORDER,
  gradeButtons,
} from '../../../../domain/buttons/gradeButtons';
import type {HardwareButton} from '../../../../domain/buttons/gradeButtons';
import type {StepProposal} from '../../../../domain/inspection/createTestAnswer';
import {useIsScreenActive} from '../../../../shared/hooks/useIsScreenActive';
import {useServices} from '../../../../shared/providers/ServicesProvider';

export type PressCounts = Record<HardwareButton, number>;

interface ButtonTest {
  pressCounts: PressCounts;
  /** The first button without a press; undefined once all have responded. */
  nextButton: HardwareButton | undefined;
  proposal: StepProposal | null;
}

const NO_PRESSES: PressCounts = {volumeDown: 0, volumeUp: 0, power: 0};

/** Counts button presses. Listening continues after the timeout, so a late press still passes. */
export function useButtonTest(): ButtonTest {
  const {deviceControls} = useServices();
  const isFocused = useIsFocused();
  const isActive = useIsScreenActive();
  const [pressCounts, setPressCounts] = useState(NO_PRESSES);
  const [pressedCountAtTimeout, setPressedCountAtTimeout] = useState<number>();

  const pressedButtons = BUTTON_TEST_ORDER.filter(
    button => pressCounts[button] > 0,
  );
  const pressedCount = pressedButtons.length;
  const nextButton = BUTTON_TEST_ORDER.find(
    button => pressCounts[button] === 0,
  );

  const countPress = useCallback((button: HardwareButton) => {
    setPressCounts(counts => ({...counts, [button]: counts[button] + 1}));
  }, []);

  useEffect(() => {
    if (isActive) {
      return deviceControls.subscribeToVolumeButtons(countPress);
    }
  }, [deviceControls, isActive, countPress]);

  // Pressing the power button moves the app to the background, so this listener stays on there.
  useEffect(() => {
    if (isFocused) {
      return deviceControls.subscribeToPowerButton(() => countPress('power'));
    }
  }, [deviceControls, isFocused, countPress]);

  useEffect(() => {
    if (isActive && nextButton) {
      const timer = setTimeout(
        () => setPressedCountAtTimeout(pressedCount),
        BUTTON_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isActive, nextButton, pressedCount]);

  return {
    pressCounts,
    nextButton,
    proposal: gradeButtons(
      pressedButtons,
      pressedCountAtTimeout === pressedCount,
    ),
  };
}

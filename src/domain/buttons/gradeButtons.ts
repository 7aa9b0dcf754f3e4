import {formatList, formatSentence} from '../format/formatText';
import type {StepProposal} from '../inspection/createTestAnswer';

export type VolumeButton = 'volumeUp' | 'volumeDown';
export type HardwareButton = VolumeButton | 'power';

/** Volume down is first because iOS reports no volume up press at full volume. */
export const BUTTON_TEST_ORDER: readonly HardwareButton[] = [
  'volumeDown',
  'volumeUp',
  'power',
];

export const BUTTON_LABELS: Record<HardwareButton, string> = {
  volumeDown: 'Volume down',
  volumeUp: 'Volume up',
  power: 'Power',
};

/**
 * Returns null while buttons remain and `hasTimedOut` is false. A missing press is never a
 * `fail`: the app cannot tell a dead button from one that nobody pressed.
 */
export function gradeButtons(
  pressedButtons: readonly HardwareButton[],
  hasTimedOut: boolean,
): StepProposal | null {
  const missingButtons = BUTTON_TEST_ORDER.filter(
    button => !pressedButtons.includes(button),
  );
  if (missingButtons.length === 0) {
    return {
      result: 'pass',
      detail: formatSentence(`${listButtons(BUTTON_TEST_ORDER)} all responded`),
    };
  }
  if (!hasTimedOut) {
    return null;
  }
  const noun = missingButtons.length === 1 ? 'button' : 'buttons';
  return {
    result: 'warn',
    isInconclusive: true,
    detail: `No press was detected on the ${listButtons(missingButtons)} ${noun}.`,
  };
}

function listButtons(buttons: readonly HardwareButton[]): string {
  return formatList(buttons.map(button => BUTTON_LABELS[button].toLowerCase()));
}

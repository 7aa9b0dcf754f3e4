import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import type {
  ChosenResult,
  StepProposal,
} from '../../domain/inspection/createTestAnswer';
import {Button} from '../../shared/components/Button';
import type {ButtonProps} from '../../shared/components/Button';
import {WrappingRow} from '../../shared/components/WrappingRow';

interface StepActionsProps {
  proposal?: StepProposal | null;
  primaryAction?: ButtonProps | ButtonProps[];
  isBlocked?: boolean;
  onChoose: (result: ChosenResult) => void | Promise<void>;
  onRetry: () => void;
}

/** Pass, Fail, Retry and Skip, arranged so that the recommended action is prominent. */
export function StepActions({
  proposal,
  primaryAction,
  isBlocked,
  onChoose,
  onRetry,
}: StepActionsProps): React.JSX.Element {
  const fail: ButtonProps = {
    label: 'Fail',
    tone: 'fail',
    onPress: () => onChoose('fail'),
  };
  const pass: ButtonProps = {
    label: 'Pass',
    tone: 'pass',
    onPress: () => onChoose('pass'),
  };
  const retry: ButtonProps = {label: 'Retry', onPress: onRetry};
  const skip: ButtonProps = {label: 'Skip', onPress: () => onChoose('skipped')};
  const accept: ButtonProps | null = proposal
    ? {label: 'Continue', onPress: () => onChoose(proposal.result)}
    : null;

  function renderRows(
    mainButtons: ButtonProps[],
    textButtons: ButtonProps[],
  ): React.JSX.Element {
    return (
      <>
        <WrappingRow>
          {mainButtons.map(button => (
            <Button key={button.label} {...button} />
          ))}
        </WrappingRow>
        <WrappingRow>
          {textButtons.map(button => (
            <Button key={button.label} variant="text" {...button} />
          ))}
        </WrappingRow>
      </>
    );
  }

  if (primaryAction) {
    const primaryButtons = [primaryAction].flat();
    return renderRows(
      primaryButtons,
      [fail, pass, retry, skip].filter(({label}) =>
        primaryButtons.every(button => button.label !== label),
      ),
    );
  }
  if (isBlocked) {
    return renderRows([{...skip, variant: 'outline'}], [fail, pass, retry]);
  }
  if (accept && proposal?.isInconclusive) {
    return renderRows(
      [
        {...skip, variant: 'outline'},
        {...retry, icon: RotateCcw},
      ],
      [fail, pass, accept],
    );
  }
  if (accept && proposal?.result !== 'pass' && proposal?.result !== 'fail') {
    return renderRows([accept], [fail, pass, retry, skip]);
  }
  return renderRows(
    [
      {
        ...fail,
        icon: X,
        variant: proposal?.result === 'fail' ? 'solid' : 'tinted',
      },
      {
        ...pass,
        icon: Check,
        variant: proposal?.result === 'pass' ? 'solid' : 'tinted',
      },
    ],
    [
      {...retry, icon: RotateCcw},
      {...skip, trailingIcon: SkipForward},
    ],
  );
}

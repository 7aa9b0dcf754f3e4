import {createSkippedAnswer} from '../../domain/identity';
import type {IdentityAnswer} from '../../domain/inspection/actions';
import {isCriticalCheck} from '../../domain/inspection/checks';
import {getIdentityCheck} from '../../domain/inspection/progress';
import type {IdentityCheckOfKind} from '../../domain/inspection/progress';
import type {IdentityKind} from '../../domain/inspection/types';
import {useCheckFlow} from '../../shared/hooks/useCheckFlow';
import type {CheckFlow} from '../../shared/hooks/useCheckFlow';

const CANNOT_SHOW_LABEL = 'This phone can’t show it';

interface FlowAction {
  label: string;
  onPress(): Promise<void>;
}

export interface IdentityFlow<Kind extends IdentityKind> extends CheckFlow {
  storedCheck: IdentityCheckOfKind<Kind>;
  isCritical: boolean;
  /** Stores `answer`, then calls `onCriticalFail` if it is one, or else moves on. */
  answerCheck(
    answer: IdentityAnswer,
    onCriticalFail?: () => void,
  ): Promise<void>;
  skipAction: FlowAction;
  /** Skips the check and records that the phone has no page for it. */
  cannotShowAction: FlowAction;
}

export function useIdentityFlow<Kind extends IdentityKind>(
  kind: Kind,
): IdentityFlow<Kind> {
  const flow = useCheckFlow(kind);
  const isCritical = isCriticalCheck(kind, flow.record.inspection.mode);

  function answerCheck(
    answer: IdentityAnswer,
    onCriticalFail?: () => void,
  ): Promise<void> {
    return flow.submitAnswer(
      {type: 'answerIdentityCheck', answer},
      isCritical && answer.result === 'fail' ? onCriticalFail : undefined,
    );
  }

  return {
    ...flow,
    storedCheck: getIdentityCheck(flow.record, kind),
    isCritical,
    answerCheck,
    skipAction: {
      label: 'Skip',
      onPress: () =>
        flow.submitSkip({
          type: 'answerIdentityCheck',
          answer: createSkippedAnswer(kind),
        }),
    },
    cannotShowAction: {
      label: CANNOT_SHOW_LABEL,
      onPress: () => answerCheck(createSkippedAnswer(kind, CANNOT_SHOW_LABEL)),
    },
  };
}

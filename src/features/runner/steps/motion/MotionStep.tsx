import React from 'react';
import {COMPONENT_TITLES} from '../../../../domain/inspection/checks';
import {RESULT_LABELS} from '../../../../domain/inspection/results';
import {Pill} from '../../../../shared/components/Pill';
import {PillRow} from '../../../../shared/components/PillRow';
import {ResultPill} from '../../../../shared/components/ResultPill';
import {useAnnouncement} from '../../../../shared/hooks/useAnnouncement';
import {StepFrame} from '../../StepFrame';
import {createMotionProposal, listMotionComponents} from './describeMotion';
import {MotionGauges} from './MotionGauges';
import {MOTION_KEYS} from './startMotionMeasurement';
import {useMotionTest} from './useMotionTest';
import type {MotionTest} from './useMotionTest';

function getPrompt({phaseName, grades}: MotionTest): {
  title: string;
  instruction: string;
} {
  const needsRetry = MOTION_KEYS.some(key => grades[key]?.result === 'warn');
  if (phaseName === 'finished' && !needsRetry) {
    return {
      title: 'Movement measured',
      instruction:
        'These sensors rotate the screen, count steps and steady the camera.',
    };
  }
  if (
    phaseName === 'rest' ||
    MOTION_KEYS.some(key => grades[key]?.reason === 'notStill')
  ) {
    return {
      title: 'Hold the phone still',
      instruction:
        'Keep it flat and steady for a second, or rest it on the table.',
    };
  }
  return {
    title: 'Now tilt and turn it',
    instruction:
      grades.gyroscope?.reason === 'missing'
        ? '**Tip** it upright and back, then **roll** it onto its side.'
        : '**Tip** it upright and back, **roll** it onto its side, then **spin** it flat.',
  };
}

export function MotionStep(): React.JSX.Element {
  const test = useMotionTest();
  const prompt = getPrompt(test);
  useAnnouncement(test.phaseName === 'rotation' ? prompt.title : null);
  return (
    <StepFrame
      {...prompt}
      proposal={createMotionProposal(test.grades)}
      partialComponents={listMotionComponents(test.grades)}
      onRetry={test.retryMeasurement}>
      <MotionGauges test={test} />
      <PillRow>
        {MOTION_KEYS.map(key => {
          const result = test.grades[key]?.result;
          return result ? (
            <ResultPill
              key={key}
              result={result}
              label={`${COMPONENT_TITLES[key]}: ${RESULT_LABELS[result]}`}
            />
          ) : (
            <Pill key={key} label={COMPONENT_TITLES[key]} />
          );
        })}
      </PillRow>
    </StepFrame>
  );
}

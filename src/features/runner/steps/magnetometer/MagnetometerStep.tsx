import React from 'react';
import type {MagnetometerGrade} from '../../../../domain/sensors/gradeMagnetometer';
import {StepFrame} from '../../StepFrame';
import {createSensorProposal} from '../sensors/createSensorProposal';
import {CompassGauges} from './CompassGauges';
import {useMagnetometerTest} from './useMagnetometerTest';

const PURPOSE = 'Map apps use the compass to show which way you are facing.';

function describeGrade({result, reason}: MagnetometerGrade): string {
  return {
    responsive: 'The compass follows the turn.',
    notTurned: 'No clear half turn was measured in time.',
    notLevel: 'The phone tilted too much during the turn.',
    interference:
      'The reading was disturbed. Metal or a magnetic case can do that.',
    stuck: 'The phone made a half turn, but the compass did not follow it.',
    silent: 'The compass sent no readings.',
    missing:
      result === 'unsupported'
        ? 'This phone has no compass.'
        : 'This phone should have a compass, but reports none.',
  }[reason];
}

function getPrompt(grade: MagnetometerGrade | null): {
  title: string;
  instruction: string;
} {
  if (grade?.result === 'pass' || grade?.reason === 'missing') {
    return {
      title: grade.result === 'pass' ? 'Turn measured' : 'No compass found',
      instruction: PURPOSE,
    };
  }
  if (grade?.result === 'fail') {
    return {title: 'No compass response', instruction: PURPOSE};
  }
  return {
    title: 'Turn the phone slowly',
    instruction:
      'Hold it flat and make a half turn, away from magnets and metal.',
  };
}

export function MagnetometerStep(): React.JSX.Element {
  const test = useMagnetometerTest();
  const {grade} = test;
  return (
    <StepFrame
      {...getPrompt(grade)}
      proposal={
        grade &&
        createSensorProposal([grade], {
          detail: describeGrade(grade),
          measurement: grade.measurement,
          unit: '°',
        })
      }>
      <CompassGauges {...test} />
    </StepFrame>
  );
}

import type {MagnetometerGrade} from '../../../../domain/sensors/gradeMagnetometer';
import {StepFrame} from '../../StepFrame';
import {createSensorProposal} from '../sensors/createSensorProposal';
import {CompassGauges} from './CompassGauges';
import {useMagnetometerTest} from './useMagnetometerTest';

function describeGrade({result, reason}: MagnetometerGrade): string {
  return {
    responsive: 'The compass follows the turn.',
    notTurned: 'No clear half turn was measured in time.',
    notLevel: 'The phone tilted too much during the turn.',
    interference: 'A magnet nearby, such as one in a case, hid the reading.',
    stuck: 'The phone made a half turn, but the compass did not follow it.',
    silent: 'The compass sent no readings.',
    missing:
      result === 'unsupported'
        ? 'This phone has no compass.'
        : 'This phone should have a compass, but reports none.',
  }[reason];
}

export function MagnetometerStep(): React.JSX.Element {
  const test = useMagnetometerTest();
  const {grade} = test;
  const isMissing = grade?.reason === 'missing';
  return (
    <StepFrame
      title={isMissing ? 'No compass found' : 'Turn the phone slowly'}
      instruction={
        isMissing
          ? 'Maps uses it to show which way you are facing.'
          : 'Hold it flat and make a half turn, away from magnets and metal.'
      }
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

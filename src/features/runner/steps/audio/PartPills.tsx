import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import React from 'react';
import {getAudioComponents} from '../../../../domain/audio';
import type {AudioEvidence} from '../../../../domain/audio';
import {RESULT_LABELS} from '../../../../domain/inspection/results';
import {Pill} from '../../../../shared/components/Pill';
import {PillRow} from '../../../../shared/components/PillRow';
import {ResultPill} from '../../../../shared/components/ResultPill';
import {formatLevel} from './formatLevel';

/** The step's two parts in order, with the result of a part whose card is not shown. */
export function PartPills({
  evidence,
}: {
  evidence: AudioEvidence;
}): React.JSX.Element {
  const {microphone} = evidence;
  if (!microphone) {
    return (
      <PillRow>
        <Pill icon={Mic} label="Microphone" />
        <Pill icon={Volume2} label="Speaker" tone="neutral" />
      </PillRow>
    );
  }
  const [, {result: speakerResult}] = getAudioComponents(evidence);
  return (
    <PillRow>
      <ResultPill
        result={microphone.result}
        label={`Microphone ${formatLevel(microphone.levelDb)} dB`}
      />
      {microphone.result === 'pass' ? (
        <Pill icon={Volume2} label="Speaker" />
      ) : (
        <ResultPill
          result={speakerResult}
          label={`Speaker: ${RESULT_LABELS[speakerResult]}`}
        />
      )}
    </PillRow>
  );
}

import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../../config/designTokens';
import {getAudioComponents} from '../../../../domain/audio';
import type {AudioEvidence} from '../../../../domain/audio';
import {RESULT_LABELS} from '../../../../domain/inspection/results';
import {Pill} from '../../../../shared/components/Pill';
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
      <View style={styles.row}>
        <Pill icon={Mic} label="Microphone" />
        <Pill icon={Volume2} label="Speaker" tone="neutral" />
      </View>
    );
  }
  const [, {result: speakerResult}] = getAudioComponents(evidence);
  return (
    <View style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

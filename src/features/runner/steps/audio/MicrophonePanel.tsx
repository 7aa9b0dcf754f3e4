import React from 'react';
import {
  MAX_NOISE_FLOOR_DBFS,
  MICROPHONE_DURATION_SECONDS,
  MICROPHONE_FLOOR_SECONDS,
  MICROPHONE_PASS_DB,
} from '../../../../config/audio';
import type {
  MicrophoneGrade,
  MicrophoneReading,
} from '../../../../domain/audio';
import {Heading} from '../../../../shared/components/Heading';
import {ResultPill} from '../../../../shared/components/ResultPill';
import {StatTile} from '../../../../shared/components/StatTile';
import {WrappingRow} from '../../../../shared/components/WrappingRow';
import {useAnnouncement} from '../../../../shared/hooks/useAnnouncement';
import {CountdownPill} from './CountdownPill';
import {formatLevel, formatNoiseFloor} from './formatLevel';
import {MicrophoneWaveform} from './MicrophoneWaveform';
import {ReadingCard} from './ReadingCard';

const CAPTION = 'peak above the room’s noise';
const CUE = 'Now speak or tap';

interface LiveMicrophonePanelProps {
  recordedSeconds: number;
  reading?: MicrophoneReading;
}

export function LiveMicrophonePanel({
  recordedSeconds,
  reading,
}: LiveMicrophonePanelProps): React.JSX.Element {
  const isCued = recordedSeconds >= MICROPHONE_FLOOR_SECONDS;
  useAnnouncement(isCued ? CUE : null);
  return (
    <>
      <Heading
        title={isCued ? CUE : 'Quiet for a moment'}
        description="Say **“one, two”** close to the bottom edge, or tap the phone’s back three times."
      />
      <ReadingCard
        value={formatLevel(reading?.levelDb ?? 0)}
        unit="dB"
        caption={CAPTION}
        pill={
          <CountdownPill
            remainingSeconds={MICROPHONE_DURATION_SECONDS - recordedSeconds}
          />
        }>
        <MicrophoneWaveform waveformDb={reading?.waveformDb ?? []} />
      </ReadingCard>
    </>
  );
}

export function MicrophoneResultPanel({
  grade,
}: {
  grade: MicrophoneGrade;
}): React.JSX.Element {
  const roomNoise =
    grade.reason === 'noSignal'
      ? 'No signal'
      : formatNoiseFloor(grade.noiseFloorDbfs);
  return (
    <>
      <ReadingCard
        value={formatLevel(grade.levelDb)}
        unit="dB"
        caption={CAPTION}
        pill={<ResultPill result={grade.result} />}>
        <MicrophoneWaveform waveformDb={grade.waveformDb} />
      </ReadingCard>
      <WrappingRow>
        <StatTile label="Room noise" value={roomNoise} />
        {grade.reason === 'tooNoisy' ? (
          <StatTile
            label="Noise limit"
            value={formatNoiseFloor(MAX_NOISE_FLOOR_DBFS)}
          />
        ) : (
          <StatTile label="Needed" value={`+${MICROPHONE_PASS_DB} dB`} />
        )}
      </WrappingRow>
    </>
  );
}

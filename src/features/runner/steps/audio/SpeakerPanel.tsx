import Ear from 'lucide-react-native/icons/ear';
import React from 'react';
import {
  SPEAKER_PASS_DB,
  SWEEP,
  SWEEP_PRE_ROLL_SECONDS,
} from '../../../../config/audio';
import {getSweepFrequency} from '../../../../domain/audio';
import type {SpeakerFinding, SpeakerGrade} from '../../../../domain/audio';
import type {CheckResult} from '../../../../domain/inspection/types';
import {SPEAKER_DURATION_SECONDS} from '../../../../services/audio/audioMeasurements';
import {Notice} from '../../../../shared/components/Notice';
import {Pill} from '../../../../shared/components/Pill';
import {ResultPill} from '../../../../shared/components/ResultPill';
import {SpeakerChart} from '../../../../shared/components/SpeakerChart';
import {StatTile} from '../../../../shared/components/StatTile';
import {WrappingRow} from '../../../../shared/components/WrappingRow';
import {CountdownPill} from './CountdownPill';
import {formatLevel, formatNoiseFloor} from './formatLevel';
import {ReadingCard} from './ReadingCard';

const FINDING_LABELS: Record<SpeakerFinding, string> = {
  clipped: 'Too loud',
  muffled: 'Muffled',
  distorted: 'Distorted',
  rattle: 'Rattle',
};

const SOUND_LABELS: Partial<Record<SpeakerGrade['reason'], string>> = {
  loud: 'Clean',
  weak: 'Quiet',
  tooQuiet: 'Faint',
  noSweep: 'None',
};

function getSoundLabel({
  findings,
  reason,
  isRattleMasked,
}: SpeakerGrade): string {
  if (findings.length > 0) {
    return FINDING_LABELS[findings[0]];
  }
  return reason === 'loud' && isRattleMasked
    ? 'Loud'
    : (SOUND_LABELS[reason] ?? 'Unclear');
}

function formatFrequency(frequencyHz: number): {value: string; unit: string} {
  return frequencyHz < 1000
    ? {value: frequencyHz.toFixed(0), unit: 'Hz'}
    : {value: (frequencyHz / 1000).toFixed(1), unit: 'kHz'};
}

interface LiveSpeakerPanelProps {
  recordedSeconds: number;
  bandLevelsDb?: readonly number[];
}

export function LiveSpeakerPanel({
  recordedSeconds,
  bandLevelsDb = [],
}: LiveSpeakerPanelProps): React.JSX.Element {
  const sweepSeconds = recordedSeconds - SWEEP_PRE_ROLL_SECONDS;
  const frequencyHz = getSweepFrequency(
    Math.min(Math.max(sweepSeconds, 0), SWEEP.durationSeconds),
  );
  return (
    <>
      <Notice
        icon={Ear}
        title="Stay quiet and listen"
        message="The tone starts too low to hear. Keep your fingers off the speaker."
        isAnnounced
      />
      <ReadingCard
        {...formatFrequency(frequencyHz)}
        caption={sweepSeconds < 0 ? 'listening to the room' : 'playing now'}
        pill={
          <CountdownPill
            remainingSeconds={SPEAKER_DURATION_SECONDS - recordedSeconds}
          />
        }>
        <SpeakerChart bandLevelsDb={bandLevelsDb} />
      </ReadingCard>
    </>
  );
}

interface SpeakerResultPanelProps {
  grade: SpeakerGrade;
  /** Absent until the user has answered the listening check. */
  result?: CheckResult;
  noiseFloorDbfs: number;
}

export function SpeakerResultPanel({
  grade,
  result,
  noiseFloorDbfs,
}: SpeakerResultPanelProps): React.JSX.Element {
  return (
    <>
      <ReadingCard
        value={formatLevel(grade.levelDb)}
        unit="dB"
        caption="above the room’s noise"
        pill={
          result ? (
            <ResultPill result={result} />
          ) : (
            <Pill icon={Ear} label="Check by ear" />
          )
        }>
        <SpeakerChart bandLevelsDb={grade.bandLevelsDb} />
      </ReadingCard>
      <WrappingRow>
        <StatTile label="Room noise" value={formatNoiseFloor(noiseFloorDbfs)} />
        <StatTile label="Needed" value={`+${SPEAKER_PASS_DB} dB`} />
        <StatTile label="Sound" value={getSoundLabel(grade)} />
      </WrappingRow>
    </>
  );
}

import Ear from 'lucide-react-native/icons/ear';
import React from 'react';
import {SWEEP} from '../../../../config/audio';
import type {MicrophoneGrade} from '../../../../domain/audio';
import {AppText} from '../../../../shared/components/AppText';
import {Button} from '../../../../shared/components/Button';
import {Heading} from '../../../../shared/components/Heading';
import {useAnnouncement} from '../../../../shared/hooks/useAnnouncement';
import {SoundIllustration} from './SoundIllustration';

/** Causes other than a fault, which the recording cannot rule out. */
const RETRY_HINTS: Partial<Record<MicrophoneGrade['reason'], string>> = {
  tooQuiet: 'Missed the cue? Retry, wait for it in silence, then speak up.',
  noSignal:
    'A call or a privacy setting can mute the microphone. If one is on, turn it off and retry.',
};

interface ByEarOfferProps {
  microphone: MicrophoneGrade;
  onPlay: () => void;
}

/** The options when the microphone cannot measure the speaker. */
export function ByEarOffer({
  microphone,
  onPlay,
}: ByEarOfferProps): React.JSX.Element {
  const retryHint = RETRY_HINTS[microphone.reason];
  return (
    <>
      <Button
        label="Check the speaker by ear"
        variant="tinted"
        icon={Ear}
        onPress={onPlay}
      />
      {retryHint && (
        <AppText variant="caption" color="secondaryText">
          {retryHint}
        </AppText>
      )}
    </>
  );
}

/** Shows the sweep while it plays, and the question once `playedSeconds` is absent. */
export function ByEarPanel({
  playedSeconds,
}: {
  playedSeconds?: number;
}): React.JSX.Element {
  const isPlaying = playedSeconds !== undefined;
  const title = isPlaying ? 'Listen to the speaker' : 'Did it sound clean?';
  useAnnouncement(title);
  return (
    <>
      <Heading
        title={title}
        description="A healthy speaker plays one smooth, rising tone with no buzz or crackle. Its start and end are beyond hearing."
      />
      <SoundIllustration
        progress={isPlaying ? playedSeconds / SWEEP.durationSeconds : 1}
      />
    </>
  );
}

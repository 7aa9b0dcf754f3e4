import Check from 'lucide-react-native/icons/check';
import Ear from 'lucide-react-native/icons/ear';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import type {ComponentProps} from 'react';
import {describeFindings, proposeAudioResult} from '../../../../domain/audio';
import type {ButtonProps} from '../../../../shared/components/Button';
import {Notice} from '../../../../shared/components/Notice';
import type {StepFrame} from '../../StepFrame';
import {AudioIntroduction} from './AudioIntroduction';
import {ByEarOffer, ByEarPanel} from './ByEarPanel';
import {CaptureProblemCard} from './CaptureProblemCard';
import {LiveMicrophonePanel, MicrophoneResultPanel} from './MicrophonePanel';
import {SoundIllustration} from './SoundIllustration';
import {LiveSpeakerPanel, SpeakerResultPanel} from './SpeakerPanel';
import type {AudioTest} from './useAudioTest';

interface AudioStepView extends Pick<
  ComponentProps<typeof StepFrame>,
  'title' | 'instruction' | 'proposal' | 'primaryAction'
> {
  content: React.JSX.Element;
}

export const INTRODUCTION_HEADING = {
  title: 'This test is loud',
  instruction:
    'It plays a rising tone for 10 seconds. Keep the phone away from your ear.',
};

/** In the order of Fail and Pass, which they replace without a tap. */
function getListeningActions(test: AudioTest): ButtonProps[] {
  return [
    {
      label: 'No',
      icon: X,
      variant: 'tinted',
      tone: 'fail',
      onPress: () => test.answerListeningCheck(false),
    },
    {
      label: 'Yes',
      icon: Check,
      variant: 'tinted',
      tone: 'pass',
      onPress: () => test.answerListeningCheck(true),
    },
  ];
}

function getRunningContent(test: AudioTest): React.JSX.Element {
  switch (test.run?.task) {
    case 'speaker':
      return (
        <LiveSpeakerPanel
          recordedSeconds={test.recordedSeconds}
          bandLevelsDb={test.liveBandLevelsDb}
        />
      );
    case 'playback':
      return <ByEarPanel playedSeconds={test.recordedSeconds} />;
    default:
      return (
        <LiveMicrophonePanel
          recordedSeconds={test.recordedSeconds}
          reading={test.liveMicrophone}
        />
      );
  }
}

/** Returns the content and the leading actions for the state of `test`. */
export function getAudioStepView(
  test: AudioTest,
  onRetry: () => void,
): AudioStepView {
  const {status, evidence} = test;
  const {microphone, speaker, isCleanByEar} = evidence;
  if (status === 'running') {
    return {content: getRunningContent(test)};
  }
  if (status !== 'idle') {
    return {
      primaryAction: {label: 'Retry', icon: RotateCcw, onPress: onRetry},
      content: (
        <>
          <CaptureProblemCard problem={status} />
          <SoundIllustration progress={0} />
        </>
      ),
    };
  }
  if (!microphone) {
    return {
      ...INTRODUCTION_HEADING,
      primaryAction: {label: 'Start', icon: Play, onPress: test.start},
      content: <AudioIntroduction />,
    };
  }
  const proposal = proposeAudioResult(evidence);
  if (speaker) {
    return {
      proposal,
      primaryAction: proposal ? undefined : getListeningActions(test),
      content: (
        <>
          {!proposal && (
            <Notice
              icon={Ear}
              title="Did it sound clean?"
              message={describeFindings(speaker.findings)}
              isAnnounced
            />
          )}
          <SpeakerResultPanel
            grade={speaker}
            result={proposal?.result}
            noiseFloorDbfs={microphone.noiseFloorDbfs}
          />
        </>
      ),
    };
  }
  if (test.run?.task === 'playback' && isCleanByEar === undefined) {
    return {primaryAction: getListeningActions(test), content: <ByEarPanel />};
  }
  return {
    proposal,
    content: (
      <>
        <MicrophoneResultPanel grade={microphone} />
        {isCleanByEar === undefined && (
          <ByEarOffer microphone={microphone} onPlay={test.playByEar} />
        )}
      </>
    ),
  };
}

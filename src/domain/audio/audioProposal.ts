import type {StepProposal} from '../inspection/createTestAnswer';
import type {CheckResult, ComponentResult} from '../inspection/types';
import {
  describeFindings,
  describeSpeaker,
  LISTENING_MESSAGES,
  MICROPHONE_MESSAGES,
} from './audioMessages';
import type {MicrophoneGrade, SpeakerGrade} from './types';

/** What the step knows so far. The speaker is graded only after the microphone passes. */
export interface AudioEvidence {
  microphone?: MicrophoneGrade;
  speaker?: SpeakerGrade;
  /** The user's answer to "Did it sound clean?". */
  isCleanByEar?: boolean;
}

type Conclusion = Pick<StepProposal, 'result' | 'detail' | 'isInconclusive'>;

/** Rounds down, so that a level below a threshold is never shown as reaching it. */
export function roundLevel(levelDb: number): number {
  return Math.floor(levelDb);
}

function needsListeningCheck(speaker: SpeakerGrade): boolean {
  return (
    speaker.result === 'pass' &&
    speaker.findings.length > 0 &&
    !speaker.findings.includes('clipped')
  );
}

/** Returns null until the user has answered a listening check. */
function concludeFromSpeaker(
  speaker: SpeakerGrade,
  isCleanByEar?: boolean,
): Conclusion | null {
  const findingDetail = describeFindings(speaker.findings);
  if (speaker.findings.includes('clipped')) {
    return {result: 'warn', detail: findingDetail, isInconclusive: true};
  }
  if (!needsListeningCheck(speaker)) {
    return {
      result: speaker.result,
      detail: describeSpeaker(speaker),
      isInconclusive: speaker.reason === 'tooNoisy',
    };
  }
  if (isCleanByEar === undefined) {
    return null;
  }
  return isCleanByEar
    ? {result: 'pass', detail: LISTENING_MESSAGES.cleanDespiteFinding}
    : {result: 'warn', detail: findingDetail};
}

function concludeFromMicrophone(
  {result, reason}: MicrophoneGrade,
  isCleanByEar?: boolean,
): Conclusion {
  const detail = MICROPHONE_MESSAGES[reason];
  if (isCleanByEar === false) {
    return {result: 'fail', detail: `${LISTENING_MESSAGES.faulty} ${detail}`};
  }
  return {
    result,
    detail: isCleanByEar ? `${detail} ${LISTENING_MESSAGES.clean}` : detail,
    isInconclusive: result === 'warn',
  };
}

function getSpeakerResult({speaker, isCleanByEar}: AudioEvidence): CheckResult {
  if (speaker) {
    return concludeFromSpeaker(speaker, isCleanByEar)?.result ?? speaker.result;
  }
  if (isCleanByEar === undefined) {
    return 'skipped';
  }
  return isCleanByEar ? 'pass' : 'fail';
}

function getReading(grade?: {levelDb: number}) {
  return grade
    ? {measurement: roundLevel(grade.levelDb), unit: 'dB'}
    : {measurement: null, unit: null};
}

/** Returns the microphone and the speaker, or nothing before the first grade. */
export function getAudioComponents(evidence: AudioEvidence): ComponentResult[] {
  const {microphone, speaker} = evidence;
  if (!microphone) {
    return [];
  }
  return [
    {key: 'microphone', result: microphone.result, ...getReading(microphone)},
    {
      key: 'speaker',
      result: getSpeakerResult(evidence),
      ...getReading(speaker),
    },
  ];
}

/** Returns null while a measurement or a listening check is outstanding. */
export function proposeAudioResult(
  evidence: AudioEvidence,
): StepProposal | null {
  const {microphone, speaker, isCleanByEar} = evidence;
  const conclusion =
    microphone && microphone.result !== 'pass'
      ? concludeFromMicrophone(microphone, isCleanByEar)
      : speaker && concludeFromSpeaker(speaker, isCleanByEar);
  if (!conclusion) {
    return null;
  }
  return {
    ...conclusion,
    ...getReading(speaker ?? microphone),
    components: getAudioComponents(evidence),
    ...(speaker && {bandLevelsDb: speaker.bandLevelsDb.map(roundLevel)}),
  };
}

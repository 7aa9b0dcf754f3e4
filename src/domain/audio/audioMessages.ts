import {MICROPHONE_PASS_DB, SPEAKER_PASS_DB} from '../../config/audio';
import type {MicrophoneGrade, SpeakerFinding, SpeakerGrade} from './types';

const TOO_NOISY = 'Too noisy, retry in a quieter place.';
const INCOMPLETE = 'Part of the recording was lost.';

export const MICROPHONE_MESSAGES: Record<MicrophoneGrade['reason'], string> = {
  clear: 'The microphone picks up sound clearly.',
  tooQuiet: `The microphone picked up no voice or tap ${MICROPHONE_PASS_DB} dB above the room’s noise.`,
  noSignal: 'The microphone recorded no sound at all.',
  tooNoisy: TOO_NOISY,
  continuousSound:
    'There was no quiet moment to compare with. Retry, and stay quiet until the cue.',
  incomplete: INCOMPLETE,
};

const SPEAKER_MESSAGES: Record<SpeakerGrade['reason'], string> = {
  loud: 'The speaker is loud and clear.',
  weak: `The speaker is quieter than the ${SPEAKER_PASS_DB} dB needed.`,
  tooQuiet: 'The speaker can barely be heard.',
  noSweep: 'No sound from the speaker reached the microphone.',
  tooNoisy: TOO_NOISY,
  noSignal: INCOMPLETE,
  incomplete: INCOMPLETE,
};

const RATTLE_MASKED =
  'The speaker is loud. The room’s noise could hide a faint rattle.';

const FINDING_MESSAGES: Record<SpeakerFinding, string> = {
  clipped: 'Too loud to measure, retry at a lower volume.',
  muffled: 'The speaker’s high notes are muffled.',
  distorted: 'The speaker’s sound is distorted.',
  rattle: 'The speaker rattles on low notes.',
};

export const LISTENING_MESSAGES = {
  cleanDespiteFinding: 'The speaker is loud, and it sounded clean by ear.',
  clean: 'The speaker sounded clean by ear.',
  faulty: 'The speaker sounded faulty by ear.',
} as const;

export function describeSpeaker({
  reason,
  isRattleMasked,
}: SpeakerGrade): string {
  return reason === 'loud' && isRattleMasked
    ? RATTLE_MASKED
    : SPEAKER_MESSAGES[reason];
}

export function describeFindings(findings: readonly SpeakerFinding[]): string {
  return findings.map(finding => FINDING_MESSAGES[finding]).join(' ');
}

export {describeFindings} from './audioMessages';
export {
  getAudioComponents,
  proposeAudioResult,
  roundLevel,
} from './audioProposal';
export type {AudioEvidence} from './audioProposal';
export {createMicrophoneAnalyzer, gradeMicrophone} from './microphoneAnalyzer';
export {createSpeakerAnalyzer} from './speakerAnalyzer';
export {getSweepFrequency} from './sweep';
export type {
  MicrophoneGrade,
  MicrophoneReading,
  SpeakerFinding,
  SpeakerGrade,
} from './types';

export {createMicrophoneAnalyzer, gradeMicrophone} from './microphoneAnalyzer';
export {createSpeakerAnalyzer} from './speakerAnalyzer';
export type {
  MicrophoneGrade,
  MicrophoneReading,
  SpeakerFinding,
  SpeakerGrade,
} from './types';

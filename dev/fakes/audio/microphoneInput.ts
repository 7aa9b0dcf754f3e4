import type {Sweep} from '../../../src/services/device/audioSession';
import type {Scenario} from '../../scenario/scenario';
import {createRoomNoise, createSpeech} from './roomSignals';
import type {RoomModel} from './roomSignals';
import {
  clipSample,
  convertDbToGain,
  createReverb,
  renderSignal,
} from './signal';
import type {Signal} from './signal';
import {createSpeakerSignal} from './speakerSignal';
import type {SpeakerModel} from './speakerSignal';

const ROOMS: Record<Scenario['room'], RoomModel> = {
  quiet: {noise: 'pink', levelDbfs: -58},
  cafe: {noise: 'babble', levelDbfs: -42},
  loud: {noise: 'babble', levelDbfs: -24},
};

const SPEAKERS: Record<Scenario['speaker'], SpeakerModel> = {
  healthy: {levelDbfs: -26},
  weak: {levelDbfs: -53},
  dead: {levelDbfs: -Infinity},
  muffled: {levelDbfs: -22, cutoffHz: 1500},
  distorted: {levelDbfs: -26, overdrive: 3},
  rattling: {levelDbfs: -24, rattleDb: -12},
  clipping: {levelDbfs: 3},
};

const MICROPHONE_GAINS_DB: Record<Scenario['microphone'], number> = {
  healthy: 0,
  muffled: -58,
  dead: -Infinity,
};

const SELF_NOISE: RoomModel = {noise: 'white', levelDbfs: -80};
const SPEECH = {levelDbfs: -24, startSeconds: 1.1, endSeconds: 2.6};
const REVERBERATION = {decaySeconds: 0.4, levelDb: -24};
const OUTPUT_LATENCY_SECONDS = 0.12;

export interface MicrophoneInput {
  readSamples(sampleCount: number): Float32Array;
  playSweep(sweep: Sweep): void;
}

/** The room, and a user who speaks on cue unless a sweep is playing. */
export function createMicrophoneInput(
  scenario: Scenario,
  sampleRateHz: number,
): MicrophoneInput {
  const gain = convertDbToGain(MICROPHONE_GAINS_DB[scenario.microphone]);
  const roomNoise = createRoomNoise(ROOMS[scenario.room], 1, sampleRateHz);
  const selfNoise = createRoomNoise(SELF_NOISE, 2, sampleRateHz);
  const speech = createSpeech(SPEECH.levelDbfs, 3, sampleRateHz);
  const reverb = createReverb(REVERBERATION, sampleRateHz);
  let sampleIndex = 0;

  let source: Signal = () => {
    const timeSeconds = sampleIndex++ / sampleRateHz;
    const isSpeaking =
      timeSeconds >= SPEECH.startSeconds && timeSeconds < SPEECH.endSeconds;
    return isSpeaking ? speech() : 0;
  };
  const input: Signal = () =>
    clipSample(gain * (roomNoise() + reverb(source())) + selfNoise());

  return {
    readSamples: sampleCount => renderSignal(input, sampleCount),
    playSweep(sweep) {
      source = createSpeakerSignal(
        SPEAKERS[scenario.speaker],
        sweep,
        OUTPUT_LATENCY_SECONDS,
        sampleRateHz,
      );
    },
  };
}

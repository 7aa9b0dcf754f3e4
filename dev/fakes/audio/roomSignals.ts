import {createSeededRandom} from '../seededRandom';
import {createBiquad, normalizeSignal, PI, sin} from './signal';
import type {Filter, Signal} from './signal';

export interface RoomModel {
  noise: 'white' | 'pink' | 'babble';
  levelDbfs: number;
}

const BABBLE_VOICE_COUNT = 6;

export function createWhiteNoise(seed: number): Signal {
  const getRandom = createSeededRandom(seed);
  return () => getRandom() + getRandom() + getRandom() - 1.5;
}

/** Three one-pole filters approximate a slope of -3 dB per octave. */
function createPinkNoise(seed: number, sampleRateHz: number): Signal {
  const whiteNoise = createWhiteNoise(seed);
  const removeRumble = createBiquad('highPass', 60, sampleRateHz);
  const poles = new Float64Array(3);
  return () => {
    const sample = whiteNoise();
    poles[0] = 0.99765 * poles[0] + 0.099 * sample;
    poles[1] = 0.963 * poles[1] + 0.2965 * sample;
    poles[2] = 0.57 * poles[2] + 1.0527 * sample;
    return removeRumble(poles[0] + poles[1] + poles[2] + 0.1848 * sample);
  };
}

/** Syllables of a sawtooth source, each with its own pitch and two formants. */
function createVoice(seed: number, sampleRateHz: number): Signal {
  const getRandom = createSeededRandom(seed);
  const basePitchHz = 100 + 130 * getRandom();
  const syllable = {length: 0, index: 0, gain: 0, phase: 0, phaseStep: 0};
  let formants: Filter[] = [];

  function startSyllable(): void {
    syllable.length = (0.14 + 0.2 * getRandom()) * sampleRateHz;
    syllable.index = 0;
    syllable.gain = 0.4 + 0.6 * getRandom();
    syllable.phaseStep = (basePitchHz * (1 + getRandom() / 4)) / sampleRateHz;
    formants = [300 + 550 * getRandom(), 900 + 1600 * getRandom()].map(
      frequencyHz => createBiquad('bandPass', frequencyHz, sampleRateHz, 4),
    );
  }

  return () => {
    if (syllable.index >= syllable.length) {
      startSyllable();
    }
    const envelope = sin((PI * syllable.index++) / syllable.length);
    syllable.phase = (syllable.phase + syllable.phaseStep) % 1;
    const source = syllable.gain * envelope * (syllable.phase - 0.5);
    return formants[0](source) + formants[1](source);
  };
}

function createBabble(seed: number, sampleRateHz: number): Signal {
  const pinkNoise = createPinkNoise(seed, sampleRateHz);
  const voices = Array.from({length: BABBLE_VOICE_COUNT}, (_, index) =>
    createVoice(seed * BABBLE_VOICE_COUNT + index, sampleRateHz),
  );
  return () => {
    let sample = 0.04 * pinkNoise();
    for (let index = 0; index < voices.length; index++) {
      sample += voices[index]();
    }
    return sample;
  };
}

export function createRoomNoise(
  {noise, levelDbfs}: RoomModel,
  seed: number,
  sampleRateHz: number,
): Signal {
  const createNoise = {
    white: createWhiteNoise,
    pink: createPinkNoise,
    babble: createBabble,
  }[noise];
  return normalizeSignal(
    createNoise(seed, sampleRateHz),
    levelDbfs,
    sampleRateHz,
  );
}

/** Continuous speech with a long-term RMS level of `levelDbfs`. */
export function createSpeech(
  levelDbfs: number,
  seed: number,
  sampleRateHz: number,
): Signal {
  return normalizeSignal(
    createVoice(seed, sampleRateHz),
    levelDbfs,
    sampleRateHz,
  );
}

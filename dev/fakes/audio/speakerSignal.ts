import type {Sweep} from '../../../src/services/device/audioSession';
import {createWhiteNoise} from './roomSignals';
import {convertDbToGain, createBiquad, exp, PI, sin, tanh} from './signal';
import type {Filter, Signal} from './signal';

export interface SpeakerModel {
  /** RMS level at the microphone in the middle of the passband. */
  levelDbfs: number;
  /** The response falls by 12 dB per octave below this frequency. */
  resonanceHz?: number;
  /** A blocked grille: the response falls by 24 dB per octave above this. */
  cutoffHz?: number;
  /** Input gain of a tanh saturation. 2 gives about 17% distortion. */
  overdrive?: number;
  /** Level of the buzz of a loose part, relative to the tone that excites it. */
  rattleDb?: number;
  /** False for a hiss that does not follow the tone's cycle. Default: true. */
  isRattleModulated?: boolean;
  /** The tones that excite the loose part. */
  rattleRangeHz?: {min: number; max: number};
}

const DEFAULT_RATTLE_RANGE_HZ = {min: 300, max: 1100};
/** The RMS of the half-wave that drives a modulated rattle at the default overdrive. */
const STEADY_RATTLE_DRIVE = 0.15;
const passThrough: Filter = sample => sample;

function createLowPass(cutoffHz: number, sampleRateHz: number): Filter {
  const [firstStage, secondStage] = [0.5412, 1.3066].map(quality =>
    createBiquad('lowPass', cutoffHz, sampleRateHz, quality),
  );
  return sample => secondStage(firstStage(sample));
}

/** Returns what the microphone receives from a speaker that plays `sweep`. */
export function createSpeakerSignal(
  model: SpeakerModel,
  sweep: Sweep,
  latencySeconds: number,
  sampleRateHz: number,
): Signal {
  const {resonanceHz = 700, cutoffHz, overdrive = 0.3, rattleDb} = model;
  const {rattleRangeHz = DEFAULT_RATTLE_RANGE_HZ, isRattleModulated = true} =
    model;
  const {startFrequencyHz, endFrequencyHz, durationSeconds} = sweep;
  const rate = Math.log(endFrequencyHz / startFrequencyHz) / durationSeconds;
  const gain =
    (Math.SQRT2 * convertDbToGain(model.levelDbfs)) / tanh(overdrive);
  const rattleGain = rattleDb === undefined ? 0 : 4 * convertDbToGain(rattleDb);
  const rattleNoise = createWhiteNoise(977);
  const highPass = createBiquad('highPass', resonanceHz, sampleRateHz, 1.1);
  const lowPass = cutoffHz
    ? createLowPass(cutoffHz, sampleRateHz)
    : passThrough;
  let sampleIndex = 0;

  return () => {
    const timeSeconds = sampleIndex++ / sampleRateHz - latencySeconds;
    const frequencyHz = startFrequencyHz * exp(rate * timeSeconds);
    // The recorder's anti-aliasing filter removes the tone above Nyquist.
    const isAudible =
      timeSeconds >= 0 &&
      timeSeconds < durationSeconds &&
      frequencyHz < sampleRateHz / 2;
    const tone = isAudible
      ? sin((2 * PI * (frequencyHz - startFrequencyHz)) / rate)
      : 0;
    const output = highPass(tanh(overdrive * tone));
    const isRattling =
      frequencyHz > rattleRangeHz.min && frequencyHz < rattleRangeHz.max;
    const drive = isRattleModulated ? output : STEADY_RATTLE_DRIVE;
    const rattle =
      isRattling && drive > 0 ? rattleGain * drive * rattleNoise() : 0;
    return gain * lowPass(output + rattle);
  };
}

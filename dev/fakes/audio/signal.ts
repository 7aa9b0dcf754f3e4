// Local bindings avoid a slow global lookup for each sample in Jest's sandbox.
export const {PI, cos, exp, sin, tanh} = Math;

/** Returns the next sample on each call. */
export type Signal = () => number;
export type Filter = (sample: number) => number;

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function renderSignal(
  signal: Signal,
  sampleCount: number,
): Float32Array {
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    samples[index] = signal();
  }
  return samples;
}

/** Scales a stationary `signal` to `levelDbfs`, measured over its next samples. */
export function normalizeSignal(
  signal: Signal,
  levelDbfs: number,
  sampleCount: number,
): Signal {
  let energy = 0;
  for (let index = 0; index < sampleCount; index++) {
    energy += signal() ** 2;
  }
  const gain = convertDbToGain(levelDbfs) / Math.sqrt(energy / sampleCount);
  return () => gain * signal();
}

/** A second-order filter. The default `quality` gives a Butterworth response. */
export function createBiquad(
  type: 'lowPass' | 'highPass' | 'bandPass',
  frequencyHz: number,
  sampleRateHz: number,
  quality = Math.SQRT1_2,
): Filter {
  const angle = (2 * PI * frequencyHz) / sampleRateHz;
  const cosine = cos(angle);
  const alpha = sin(angle) / (2 * quality);
  const [b0, b1, b2] = {
    lowPass: [(1 - cosine) / 2, 1 - cosine, (1 - cosine) / 2],
    highPass: [(1 + cosine) / 2, -1 - cosine, (1 + cosine) / 2],
    bandPass: [alpha, 0, -alpha],
  }[type].map(coefficient => coefficient / (1 + alpha));
  const a1 = (-2 * cosine) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);
  const state = new Float64Array(2);
  return input => {
    const output = b0 * input + state[0];
    state[0] = b1 * input - a1 * output + state[1];
    state[1] = b2 * input - a2 * output;
    return output;
  };
}

const REFLECTION_DELAYS_SECONDS = [0.0297, 0.0371, 0.0411, 0.0437];

export interface Reverberation {
  /** Time in which the reflections decay by 60 dB. */
  decaySeconds: number;
  /** Level of each first reflection relative to the direct sound. */
  levelDb: number;
}

/** Adds reflections from parallel feedback comb filters. */
export function createReverb(
  {decaySeconds, levelDb}: Reverberation,
  sampleRateHz: number,
): Filter {
  const gain = convertDbToGain(levelDb);
  const combs = REFLECTION_DELAYS_SECONDS.map(delaySeconds => ({
    buffer: new Float32Array(Math.round(delaySeconds * sampleRateHz)),
    feedback: convertDbToGain((-60 * delaySeconds) / decaySeconds),
  }));
  let sampleIndex = 0;
  return input => {
    let output = input;
    for (let combIndex = 0; combIndex < combs.length; combIndex++) {
      const {buffer, feedback} = combs[combIndex];
      const index = sampleIndex % buffer.length;
      output += gain * buffer[index];
      buffer[index] = input + feedback * buffer[index];
    }
    sampleIndex++;
    return output;
  };
}

export function clipSample(sample: number): number {
  return sample > 1 ? 1 : sample < -1 ? -1 : sample;
}

import {
  createRoomNoise,
  createSpeech,
  createWhiteNoise,
} from '../../dev/fakes/audio/roomSignals';
import type {RoomModel} from '../../dev/fakes/audio/roomSignals';
import {
  clipSample,
  exp,
  normalizeSignal,
  renderSignal,
} from '../../dev/fakes/audio/signal';

export interface VoiceConditions {
  room?: RoomModel;
  /** `burst` is steady noise, whose level is known exactly. */
  sound?: 'speech' | 'taps' | 'burst';
  soundLevelDbfs?: number;
  soundRangeSeconds?: [number, number];
  /** The times of single full-scale samples. */
  clickTimesSeconds?: number[];
  dcOffset?: number;
  warmUpSeconds?: number;
  sampleRateHz?: number;
  seed?: number;
}

const TAP_INTERVAL_SECONDS = 0.5;
const TAP_DECAY_SECONDS = 0.025;

/** Simulates the 3 s of the microphone test. */
export function buildVoiceRecording({
  room = {noise: 'white', levelDbfs: -60},
  sound = 'speech',
  soundLevelDbfs = -30,
  soundRangeSeconds: [startSeconds, endSeconds] = [1, 2.5],
  clickTimesSeconds = [],
  dcOffset = 0,
  warmUpSeconds = 0,
  sampleRateHz = 48_000,
  seed = 1,
}: VoiceConditions = {}): Float32Array {
  const noise = createRoomNoise(room, seed, sampleRateHz);
  const source =
    sound === 'speech'
      ? createSpeech(soundLevelDbfs, seed + 1, sampleRateHz)
      : normalizeSignal(
          createWhiteNoise(seed + 1),
          soundLevelDbfs,
          sampleRateHz,
        );

  function getEnvelope(timeSeconds: number): number {
    if (timeSeconds < startSeconds || timeSeconds >= endSeconds) {
      return 0;
    }
    const tapSeconds = (timeSeconds - startSeconds) % TAP_INTERVAL_SECONDS;
    return sound === 'taps' ? exp(-tapSeconds / TAP_DECAY_SECONDS) : 1;
  }

  let sampleIndex = 0;
  const samples = renderSignal(() => {
    const envelope = getEnvelope(sampleIndex++ / sampleRateHz);
    return clipSample(dcOffset + noise() + envelope * source());
  }, 3 * sampleRateHz);
  clickTimesSeconds.forEach(timeSeconds => {
    samples[Math.round(timeSeconds * sampleRateHz)] = 1;
  });
  return samples.fill(0, 0, warmUpSeconds * sampleRateHz);
}

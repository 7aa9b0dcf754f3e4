import type {RoomModel} from '../../dev/fakes/audio/roomSignals';
import {createSeededRandom} from '../../dev/fakes/seededRandom';
import {gradeMicrophone} from '../../src/domain/audio';
import {
  buildSweepRecording,
  gradeSweepRecording,
} from '../builders/buildSweepRecording';
import type {SweepConditions} from '../builders/buildSweepRecording';
import {buildVoiceRecording} from '../builders/buildVoiceRecording';
import type {VoiceConditions} from '../builders/buildVoiceRecording';

/** A class of recordings. `gradeCase` draws and grades one for each seed. */
export interface CaseClass {
  name: string;
  acceptedResults: string[];
  gradeCase(seed: number): string;
}

function createSampler(seed: number) {
  const getRandom = createSeededRandom(seed);
  const drawNumber = (min: number, max: number) =>
    min + (max - min) * getRandom();
  const drawItem = <Item>(...items: Item[]) =>
    items[Math.floor(getRandom() * items.length)];
  const drawRoom = (minDbfs: number, maxDbfs: number): RoomModel => ({
    noise: drawItem('white', 'pink', 'babble', 'babble'),
    levelDbfs: drawNumber(minDbfs, maxDbfs),
  });
  return {drawNumber, drawItem, drawRoom};
}

type Sampler = ReturnType<typeof createSampler>;

/** A pass with a finding asks the user to listen, so it counts as `warn`. */
function defineSpeakerClass(
  name: string,
  acceptedResults: string[],
  drawConditions: (sampler: Sampler) => SweepConditions,
): CaseClass {
  function gradeCase(seed: number): string {
    const sampler = createSampler(seed);
    const {drawNumber, drawItem, drawRoom} = sampler;
    const {speaker, ...conditions} = drawConditions(sampler);
    const sampleRateHz = drawItem(16_000, 44_100, 48_000);
    const recording = buildSweepRecording({
      seed,
      sampleRateHz,
      latencySeconds: drawNumber(0.01, 0.6),
      room: drawRoom(-72, -52),
      reverberation: {
        decaySeconds: drawNumber(0.2, 1),
        levelDb: drawNumber(-30, -16),
      },
      speaker: {
        resonanceHz: drawNumber(400, 1000),
        overdrive: drawNumber(0.1, 0.6),
        ...speaker,
      },
      ...conditions,
    });
    const chunkLength = Math.round(drawNumber(100, 10_000));
    const {result, findings} = gradeSweepRecording(recording, chunkLength);
    return result === 'pass' && findings.length > 0 ? 'warn' : result;
  }
  return {name: `speaker: ${name}`, acceptedResults, gradeCase};
}

function defineMicrophoneClass(
  name: string,
  acceptedResults: string[],
  drawConditions: (sampler: Sampler) => VoiceConditions,
): CaseClass {
  function gradeCase(seed: number): string {
    const sampler = createSampler(seed);
    const {drawNumber, drawItem} = sampler;
    const sampleRateHz = drawItem(16_000, 44_100, 48_000);
    const startSeconds = drawNumber(0.6, 1.4);
    const samples = buildVoiceRecording({
      seed,
      sampleRateHz,
      soundRangeSeconds: [startSeconds, startSeconds + drawNumber(0.6, 1.4)],
      dcOffset: drawItem(0, drawNumber(-0.05, 0.05)),
      warmUpSeconds: drawItem(0, drawNumber(0, 0.3)),
      ...drawConditions(sampler),
    });
    return gradeMicrophone(samples, sampleRateHz).result;
  }
  return {name: `microphone: ${name}`, acceptedResults, gradeCase};
}

function drawSound(sampler: Sampler, minDb: number, maxDb: number) {
  const room = sampler.drawRoom(-70, -38);
  const soundLevelDbfs = room.levelDbfs + sampler.drawNumber(minDb, maxDb);
  return {room, soundLevelDbfs};
}

const PASS = ['pass'];
const WARN = ['warn'];
const FAIL = ['fail'];
const NOT_PASS = ['warn', 'fail'];
const NOT_FAIL = ['pass', 'warn'];

export const CASE_CLASSES: CaseClass[] = [
  defineSpeakerClass('healthy', PASS, ({drawNumber}) => ({
    trueLevelDb: drawNumber(23, 40),
  })),
  defineSpeakerClass('healthy in a café', PASS, ({drawNumber}) => ({
    room: {noise: 'babble', levelDbfs: drawNumber(-50, -38)},
    trueLevelDb: drawNumber(23, 30),
  })),
  defineSpeakerClass('healthy in a loud room', NOT_FAIL, sampler => ({
    room: sampler.drawRoom(-26, -18),
    speaker: {levelDbfs: sampler.drawNumber(-36, -20)},
  })),
  defineSpeakerClass('weak', WARN, ({drawNumber}) => ({
    trueLevelDb: drawNumber(13, 17),
  })),
  defineSpeakerClass('faint', FAIL, ({drawNumber}) => ({
    trueLevelDb: drawNumber(1, 7),
  })),
  defineSpeakerClass('dead', FAIL, ({drawRoom}) => ({
    room: drawRoom(-75, -36),
    speaker: {levelDbfs: -Infinity},
  })),
  defineSpeakerClass('muffled', NOT_PASS, ({drawNumber}) => ({
    trueLevelDb: drawNumber(20, 36),
    speaker: {cutoffHz: drawNumber(900, 2000)},
  })),
  defineSpeakerClass('distorted', NOT_PASS, ({drawNumber}) => ({
    trueLevelDb: drawNumber(23, 38),
    speaker: {overdrive: drawNumber(1.8, 5)},
  })),
  defineSpeakerClass('rattling', NOT_PASS, ({drawNumber}) => ({
    trueLevelDb: drawNumber(30, 40),
    speaker: {rattleDb: drawNumber(-18, -8)},
  })),
  defineSpeakerClass('clipping', NOT_PASS, ({drawNumber}) => ({
    speaker: {levelDbfs: drawNumber(0, 10)},
  })),
  defineMicrophoneClass('speech', PASS, sampler => drawSound(sampler, 17, 30)),
  defineMicrophoneClass('taps', PASS, sampler => ({
    ...drawSound(sampler, 24, 36),
    sound: 'taps',
  })),
  defineMicrophoneClass('speech before the cue', PASS, sampler => ({
    ...drawSound(sampler, 17, 30),
    soundRangeSeconds: [0, sampler.drawNumber(1, 2)],
  })),
  defineMicrophoneClass('loud room', WARN, ({drawRoom}) => ({
    room: drawRoom(-24, -12),
    soundLevelDbfs: -14,
  })),
  defineMicrophoneClass('blocked', FAIL, sampler => drawSound(sampler, -10, 2)),
  defineMicrophoneClass('dead, with hiss and clicks', FAIL, sampler => ({
    room: {noise: 'white', levelDbfs: sampler.drawNumber(-100, -50)},
    soundLevelDbfs: -Infinity,
    clickTimesSeconds: [0.7, 1.5, 2.3].map(
      timeSeconds => timeSeconds + sampler.drawNumber(0, 0.6),
    ),
  })),
];

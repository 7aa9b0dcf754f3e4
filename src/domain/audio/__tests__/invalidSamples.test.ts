import fc from 'fast-check';
import {
  buildSweepRecording,
  gradeSweepRecording,
} from '../../../../test/builders/buildSweepRecording';
import {buildVoiceRecording} from '../../../../test/builders/buildVoiceRecording';
import {createSpeakerAnalyzer, gradeMicrophone} from '..';

const sampleRateHz = 16_000;
const healthySweep = buildSweepRecording({sampleRateHz}).samples;
const deadSweep = buildSweepRecording({
  sampleRateHz,
  speaker: {levelDbfs: -Infinity},
}).samples;
const speech = buildVoiceRecording({sampleRateHz});
const hiss = buildVoiceRecording({sampleRateHz, soundLevelDbfs: -Infinity});

const gradeSpeaker = samples => gradeSweepRecording({samples, sampleRateHz});
const gradeVoice = samples => gradeMicrophone(samples, sampleRateHz);

function getNonFiniteNumbers(grade) {
  return Object.values(grade)
    .flat()
    .filter(value => typeof value === 'number' && !Number.isFinite(value));
}

describe.each([
  ['speaker', gradeSpeaker, healthySweep, deadSweep],
  ['microphone', gradeVoice, speech, hiss],
])('invalid %s samples', (_part, grade, healthySamples, deadSamples) => {
  it.each([
    ['no samples', new Float32Array(0)],
    ['half a second', healthySamples.slice(0, sampleRateHz / 2)],
    ['NaN', healthySamples.map(() => NaN)],
    ['Infinity', healthySamples.map(() => Infinity)],
  ])('grades %s as incomplete', (_name, samples) => {
    expect(grade(samples)).toMatchObject({
      result: 'warn',
      reason: 'incomplete',
      levelDb: 0,
    });
  });

  it.each([0, 0.3, 1])('finds no signal in the constant %d', value => {
    expect(grade(healthySamples.map(() => value)).reason).toBe('noSignal');
  });

  it('attributes clipped noise to the room', () => {
    expect(grade(deadSamples.map(Math.sign)).reason).toBe('tooNoisy');
  });

  it('passes a healthy part despite one NaN sample a second', () => {
    const samples = healthySamples.map((sample, index) =>
      index % sampleRateHz === 0 ? NaN : sample,
    );
    expect(grade(samples).result).toBe('pass');
  });

  it('passes no dead part and returns finite numbers after any overwrite', () => {
    const index = fc.nat(deadSamples.length);
    const overwrites = fc.array(fc.tuple(fc.float(), index, index), {
      maxLength: 2,
    });
    fc.assert(
      fc.property(overwrites, ranges => {
        const samples = deadSamples.slice();
        ranges.forEach(range => samples.fill(...range));
        const actualGrade = grade(samples);
        expect(actualGrade.result).not.toBe('pass');
        expect(getNonFiniteNumbers(actualGrade)).toEqual([]);
      }),
      {seed: 14, numRuns: 25},
    );
  });
});

it('fails a microphone that records only zeros', () => {
  expect(gradeVoice(new Float32Array(3 * sampleRateHz)).result).toBe('fail');
});

it('does not fail a speaker when the recording is only zeros', () => {
  expect(gradeSpeaker(healthySweep.map(() => 0)).result).toBe('warn');
});

it.each([
  ['ends', healthySweep.slice(0, 7 * sampleRateHz)],
  ['is muted', healthySweep.slice().fill(0, 7 * sampleRateHz)],
])('does not grade a speaker whose recording %s in mid-sweep', (_, samples) => {
  expect(gradeSpeaker(samples).reason).toBe('incomplete');
});

it.each([0, NaN])('rejects a sample rate of %d', invalidRateHz => {
  expect(() => createSpeakerAnalyzer(invalidRateHz)).toThrow('sampleRateHz');
});

import {splitIntoChunks} from '../../../../test/builders/buildSweepRecording';
import {buildVoiceRecording} from '../../../../test/builders/buildVoiceRecording';
import {createMicrophoneAnalyzer, gradeMicrophone} from '..';

const SAMPLE_RATE_HZ = 48_000;
const NO_SOUND = {soundLevelDbfs: -Infinity};

function gradeVoice(conditions) {
  return gradeMicrophone(
    buildVoiceRecording(conditions),
    conditions.sampleRateHz ?? SAMPLE_RATE_HZ,
  );
}

describe('the microphone grade', () => {
  it.each([
    [15.5, 'pass'],
    [13.5, 'fail'],
  ])('grades a sound %d dB above the floor as %s', (levelDb, result) => {
    const grade = gradeVoice({sound: 'burst', soundLevelDbfs: -60 + levelDb});
    expect(grade.result).toBe(result);
  });

  it.each([
    [-29.5, 'tooNoisy'],
    [-30.5, 'clear'],
  ])(
    'grades loud speech over a floor of %d dBFS as %s',
    (levelDbfs, reason) => {
      const room = {noise: 'white', levelDbfs};
      expect(gradeVoice({room, soundLevelDbfs: -12}).reason).toBe(reason);
    },
  );

  it.each([16_000, 44_100, 48_000])('passes speech at %d Hz', sampleRateHz => {
    expect(gradeVoice({sampleRateHz}).result).toBe('pass');
  });

  it('passes taps', () => {
    expect(gradeVoice({sound: 'taps'}).result).toBe('pass');
  });

  it('passes speech that starts before the cue', () => {
    expect(gradeVoice({soundRangeSeconds: [0, 1.5]}).result).toBe('pass');
  });

  it('does not count the tap on Start as the peak', () => {
    const grade = gradeVoice({sound: 'taps', soundRangeSeconds: [0, 0.2]});
    expect(grade.result).toBe('fail');
  });

  it('fails hiss with electrical clicks', () => {
    const grade = gradeVoice({...NO_SOUND, clickTimesSeconds: [1, 1.7, 2.4]});
    expect(grade.result).toBe('fail');
  });

  it('fails hiss with a burst of clicks within 25 ms', () => {
    const clickTimesSeconds = [1.001, 1.011, 1.021];
    expect(gradeVoice({...NO_SOUND, clickTimesSeconds}).result).toBe('fail');
  });

  it('fails hiss with a DC offset that decays', () => {
    const room = {noise: 'white', levelDbfs: -88};
    const samples = buildVoiceRecording({...NO_SOUND, room}).map(
      (sample, index) =>
        sample + 0.5 * Math.exp(-index / (0.25 * SAMPLE_RATE_HZ)),
    );
    expect(gradeMicrophone(samples, SAMPLE_RATE_HZ).result).toBe('fail');
  });

  it.each([0.002, 0.004, 0.03])(
    'fails hiss with an electrical pop whose time constant is %d s',
    timeConstantSeconds => {
      const room = {noise: 'white', levelDbfs: -88};
      const samples = buildVoiceRecording({...NO_SOUND, room}).map(
        (sample, index) => {
          const popSeconds = index / SAMPLE_RATE_HZ - 1;
          return popSeconds < 0
            ? sample
            : sample + 0.9 * Math.exp(-popSeconds / timeConstantSeconds);
        },
      );
      expect(gradeMicrophone(samples, SAMPLE_RATE_HZ).result).toBe('fail');
    },
  );

  it.each([1, 2, 3])(
    'asks for a retry after speech throughout, seed %d',
    seed => {
      expect(
        gradeVoice({soundRangeSeconds: [0, 3], soundLevelDbfs: -40, seed}),
      ).toMatchObject({result: 'warn', reason: 'continuousSound'});
    },
  );

  it('attributes a low peak to a loud room that had one lull', () => {
    const room = {noise: 'white', levelDbfs: -24};
    const samples = buildVoiceRecording({...NO_SOUND, room}).map(
      (sample, index) => (index < 0.6 * SAMPLE_RATE_HZ ? sample / 3 : sample),
    );
    expect(gradeMicrophone(samples, SAMPLE_RATE_HZ).reason).toBe('tooNoisy');
  });

  it("takes the floor after the recorder's silent warm-up", () => {
    const grade = gradeVoice({...NO_SOUND, warmUpSeconds: 0.6});
    expect(grade.noiseFloorDbfs).toBeCloseTo(-60, 0);
  });

  it('excludes a DC offset from the floor', () => {
    expect(gradeVoice({dcOffset: 0.2}).noiseFloorDbfs).toBeCloseTo(-60, 0);
  });

  it('draws the peak that it grades', () => {
    const {levelDb, waveformDb} = gradeVoice({});
    expect(Math.max(...waveformDb)).toBe(levelDb);
  });

  it.each([7, 240, 4801])('gives the same grade in chunks of %d', length => {
    const samples = buildVoiceRecording();
    const analyzer = createMicrophoneAnalyzer(SAMPLE_RATE_HZ);

    splitIntoChunks(samples, length).forEach(analyzer.appendSamples);

    expect(analyzer.getGrade()).toEqual(
      gradeMicrophone(samples, SAMPLE_RATE_HZ),
    );
  });
});

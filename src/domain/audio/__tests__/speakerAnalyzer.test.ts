import {
  buildSweepRecording,
  gradeSweepRecording,
  splitIntoChunks,
} from '../../../../test/builders/buildSweepRecording';
import {createSpeakerAnalyzer} from '..';

const CAFE = {noise: 'babble', levelDbfs: -42};
const LOUD_ROOM = {noise: 'pink', levelDbfs: -24};
const DEAD_SPEAKER = {levelDbfs: -Infinity};

function gradeSpeaker(conditions) {
  return gradeSweepRecording(buildSweepRecording(conditions));
}

describe('speaker level', () => {
  it.each([
    [21, 'pass'],
    [19, 'warn'],
    [11, 'warn'],
    [9, 'fail'],
  ])('grades a true level of %d dB as %s', (trueLevelDb, result) => {
    expect(gradeSpeaker({trueLevelDb}).result).toBe(result);
  });

  it.each([16_000, 44_100, 48_000])(
    'measures within 1 dB at %d Hz',
    sampleRateHz => {
      const {levelDb} = gradeSpeaker({trueLevelDb: 30, sampleRateHz});
      expect(Math.abs(levelDb - 30)).toBeLessThan(1);
    },
  );

  it.each([0, 0.4, 0.85])(
    'measures within 1 dB at a latency of %d s',
    latencySeconds => {
      const {levelDb} = gradeSpeaker({trueLevelDb: 30, latencySeconds});
      expect(Math.abs(levelDb - 30)).toBeLessThan(1);
    },
  );

  it('omits the band that a 16 kHz recording cannot contain', () => {
    expect(gradeSpeaker({sampleRateHz: 16_000}).bandLevelsDb).toHaveLength(15);
  });

  it('gives the same grade for every chunk length', () => {
    const recording = buildSweepRecording({room: CAFE});
    const expectedGrade = gradeSweepRecording(recording);
    for (const chunkLength of [7, 511, 512, 4097, recording.samples.length]) {
      expect(gradeSweepRecording(recording, chunkLength)).toEqual(
        expectedGrade,
      );
    }
  });
});

describe('room noise', () => {
  it('passes a healthy speaker in a café', () => {
    expect(gradeSpeaker({room: CAFE})).toMatchObject({
      result: 'pass',
      findings: [],
    });
  });

  it('fails a dead speaker in a café', () => {
    expect(gradeSpeaker({room: CAFE, speaker: DEAD_SPEAKER})).toMatchObject({
      result: 'fail',
      reason: 'noSweep',
    });
  });

  it.each([
    [-28, 'tooNoisy'],
    [-31, 'noSweep'],
  ])('explains no sweep in a room at %d dBFS as %s', (levelDbfs, reason) => {
    const room = {noise: 'pink', levelDbfs};
    expect(gradeSpeaker({room, speaker: DEAD_SPEAKER}).reason).toBe(reason);
  });

  it('attributes a weak level in a loud room to the noise', () => {
    expect(gradeSpeaker({room: LOUD_ROOM, trueLevelDb: 15})).toMatchObject({
      result: 'warn',
      reason: 'tooNoisy',
    });
  });

  it('detects noise that starts after the pre-roll', () => {
    const recording = buildSweepRecording({trueLevelDb: 5});
    const preRoll = recording.samples.subarray(0, recording.sampleRateHz);
    preRoll.set(preRoll.map(sample => sample / 10));

    expect(gradeSweepRecording(recording).reason).toBe('tooNoisy');
  });
});

describe('live band levels', () => {
  it('adds each band after the sweep passes it', () => {
    const {samples, sampleRateHz} = buildSweepRecording();
    const analyzer = createSpeakerAnalyzer(sampleRateHz);

    const bandCounts = splitIntoChunks(samples, sampleRateHz).map(chunk => {
      analyzer.appendSamples(chunk);
      return analyzer.getLiveBandLevels().length;
    });

    expect(bandCounts).toEqual([0, 0, 0, 0, 1, 4, 7, 10, 13, 15, 15, 15]);
  });

  it('stays within 3 dB of the final levels', () => {
    const {samples, sampleRateHz} = buildSweepRecording({sampleRateHz: 48_000});
    const analyzer = createSpeakerAnalyzer(sampleRateHz);
    for (const chunk of splitIntoChunks(samples, sampleRateHz / 10)) {
      analyzer.appendSamples(chunk);
      analyzer.getLiveBandLevels();
    }

    const {bandLevelsDb} = analyzer.getGrade();
    const errorsDb = analyzer
      .getLiveBandLevels()
      .map((levelDb, index) => Math.abs(levelDb - bandLevelsDb[index]));

    expect(Math.max(...errorsDb)).toBeLessThan(3);
  });
});

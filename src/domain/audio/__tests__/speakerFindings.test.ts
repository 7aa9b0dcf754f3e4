import {createWhiteNoise} from '../../../../dev/fakes/audio/roomSignals';
import {createBiquad} from '../../../../dev/fakes/audio/signal';
import {
  buildSweepRecording,
  gradeSweepRecording,
} from '../../../../test/builders/buildSweepRecording';

function getFindings(speaker) {
  return gradeSweepRecording(buildSweepRecording({speaker})).findings;
}

describe('speaker findings', () => {
  it('has none for a healthy speaker', () => {
    expect(getFindings({})).toEqual([]);
  });

  it.each([
    [1800, ['muffled']],
    [4000, []],
  ])('gives a low-pass at %d Hz the findings %j', (cutoffHz, findings) => {
    expect(getFindings({cutoffHz})).toEqual(findings);
  });

  it.each([
    ['14%', 1.7, ['distorted']],
    ['7%', 1, []],
  ])('treats a third harmonic of %s', (_ratio, overdrive, findings) => {
    expect(getFindings({overdrive})).toEqual(findings);
  });

  it.each([
    [-22, ['rattle']],
    [-40, []],
  ])('gives a buzz at %d dB the findings %j', (rattleDb, findings) => {
    expect(getFindings({rattleDb, levelDbfs: -12})).toEqual(findings);
  });

  it.each([
    {min: 340, max: 500},
    {min: 680, max: 950},
  ])('finds a rattle that resonates only at $min to $max Hz', rattleRangeHz => {
    expect(getFindings({rattleDb: -12, rattleRangeHz, levelDbfs: -12})).toEqual(
      ['rattle'],
    );
  });

  it('finds distortion that a dip in the response hides for most tones', () => {
    const {samples, sampleRateHz} = buildSweepRecording({
      speaker: {overdrive: 1.7},
    });
    const bandPass = createBiquad('bandPass', 4800, sampleRateHz, 0.9);
    const filteredSamples = samples.map(
      sample => sample - 0.5 * bandPass(sample),
    );

    expect(
      gradeSweepRecording({samples: filteredSamples, sampleRateHz}).findings,
    ).toEqual(['distorted']);
  });

  it('finds a rattle whose buzz is below the noise', () => {
    const room = {noise: 'white', levelDbfs: -42};
    const recording = buildSweepRecording({
      room,
      speaker: {levelDbfs: -20, rattleDb: -27},
    });
    expect(gradeSweepRecording(recording).findings).toEqual(['rattle']);
  });

  it('finds a rattle that only tones far below the resonance excite', () => {
    const rattleRangeHz = {min: 320, max: 480};
    expect(
      getFindings({
        rattleDb: -20,
        rattleRangeHz,
        resonanceHz: 1000,
        levelDbfs: -12,
      }),
    ).toEqual(['rattle']);
  });

  it('finds a rattle that does not follow the cycle of the tone', () => {
    expect(
      getFindings({rattleDb: -20, isRattleModulated: false, levelDbfs: -12}),
    ).toEqual(['rattle']);
  });

  it('does not report hiss that outlasts the sweep as a rattle', () => {
    const {samples, sampleRateHz} = buildSweepRecording({trueLevelDb: 35});
    const getNoise = createWhiteNoise(5);
    for (let index = 5 * sampleRateHz; index < samples.length; index++) {
      samples[index] += 0.01 * getNoise();
    }

    expect(gradeSweepRecording({samples, sampleRateHz})).toMatchObject({
      reason: 'loud',
      findings: [],
    });
  });

  it.each([
    [25, true],
    [50, false],
  ])(
    'gives a healthy speaker at %d dB isRattleMasked %s',
    (trueLevelDb, isRattleMasked) => {
      const room = {noise: 'pink', levelDbfs: -70};
      expect(
        gradeSweepRecording(buildSweepRecording({room, trueLevelDb})),
      ).toMatchObject({result: 'pass', findings: [], isRattleMasked});
    },
  );

  it('does not report a rise in the noise as the rattle of a weak speaker', () => {
    const {samples, sampleRateHz} = buildSweepRecording({trueLevelDb: 15});
    const getNoise = createWhiteNoise(5);
    for (let index = 5 * sampleRateHz; index < 7 * sampleRateHz; index++) {
      samples[index] += 0.002 * getNoise();
    }

    expect(gradeSweepRecording({samples, sampleRateHz})).toMatchObject({
      reason: 'weak',
      findings: [],
    });
  });

  it.each([
    [6, ['clipped']],
    [-10, []],
  ])('gives a level of %d dBFS the findings %j', (levelDbfs, findings) => {
    expect(getFindings({levelDbfs})).toEqual(findings);
  });

  it('leaves the result of a loud speaker as pass', () => {
    const recording = buildSweepRecording({speaker: {overdrive: 3}});
    expect(gradeSweepRecording(recording).result).toBe('pass');
  });
});

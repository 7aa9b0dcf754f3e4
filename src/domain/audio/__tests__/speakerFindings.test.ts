import {createWhiteNoise} from '../../../../dev/fakes/audio/roomSignals';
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

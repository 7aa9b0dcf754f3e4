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

import {proposeAudioResult} from '..';

const microphone = {result: 'pass', reason: 'clear', levelDb: 27.4};
const deadMicrophone = {result: 'fail', reason: 'noSignal', levelDb: 0};
const noisyMicrophone = {result: 'warn', reason: 'tooNoisy', levelDb: 6};
const speaker = {
  result: 'pass',
  reason: 'loud',
  findings: [],
  levelDb: 34.2,
  bandLevelsDb: [30.5, 37.9],
};
const rattlingSpeaker = {...speaker, findings: ['rattle']};

describe('proposeAudioResult', () => {
  it('proposes nothing until the speaker is graded', () => {
    expect(proposeAudioResult({microphone})).toBeNull();
  });

  it('carries both results, their levels and the band levels', () => {
    expect(proposeAudioResult({microphone, speaker})).toMatchObject({
      result: 'pass',
      bandLevelsDb: [30, 37],
      components: [
        {key: 'microphone', result: 'pass', measurement: 27, unit: 'dB'},
        {key: 'speaker', result: 'pass', measurement: 34, unit: 'dB'},
      ],
    });
  });

  it('does not round a level up to the threshold that it missed', () => {
    const weak = {...speaker, result: 'warn', reason: 'weak', levelDb: 19.9};
    expect(proposeAudioResult({microphone, speaker: weak}).measurement).toBe(
      19,
    );
  });

  it.each([
    [false, 'The speaker is loud and clear.'],
    [true, 'The speaker is loud. The room’s noise could hide a faint rattle.'],
  ])('describes a pass when isRattleMasked is %s', (isRattleMasked, detail) => {
    expect(
      proposeAudioResult({microphone, speaker: {...speaker, isRattleMasked}}),
    ).toMatchObject({result: 'pass', detail});
  });

  it('waits for the listening check on a finding', () => {
    expect(
      proposeAudioResult({microphone, speaker: rattlingSpeaker}),
    ).toBeNull();
  });

  it.each([
    [true, 'pass', 'The speaker is loud, and it sounded clean by ear.'],
    [false, 'warn', 'The speaker rattles on low notes.'],
  ])('turns the answer %s into %s', (isCleanByEar, result, detail) => {
    expect(
      proposeAudioResult({microphone, speaker: rattlingSpeaker, isCleanByEar}),
    ).toMatchObject({result, detail, components: [{}, {result}]});
  });

  it.each([
    ['clipping', {microphone, speaker: {...speaker, findings: ['clipped']}}],
    ['a noisy microphone test', {microphone: noisyMicrophone}],
    [
      'a noisy sweep',
      {microphone, speaker: {...speaker, result: 'warn', reason: 'tooNoisy'}},
    ],
  ])('is inconclusive after %s', (_name, evidence) => {
    expect(proposeAudioResult(evidence)).toMatchObject({
      result: 'warn',
      isInconclusive: true,
    });
  });

  it.each([
    [undefined, 'skipped'],
    [true, 'pass'],
    [false, 'fail'],
  ])(
    'with a dead microphone, turns the answer %s into a speaker result of %s',
    (isCleanByEar, result) => {
      expect(
        proposeAudioResult({microphone: deadMicrophone, isCleanByEar}),
      ).toMatchObject({
        result: 'fail',
        components: [{result: 'fail'}, {result, measurement: null}],
      });
    },
  );

  it('fails a speaker that sounded faulty in a noisy room', () => {
    const proposal = proposeAudioResult({
      microphone: noisyMicrophone,
      isCleanByEar: false,
    });
    expect(proposal.result).toBe('fail');
    expect(proposal.isInconclusive).toBeUndefined();
  });
});

import {gradeButtons} from '../gradeButtons';

describe('gradeButtons', () => {
  it('passes when all three buttons responded, in any order', () => {
    expect(gradeButtons(['power', 'volumeUp', 'volumeDown'], false)).toEqual({
      result: 'pass',
      detail: 'Volume down, volume up and power all responded.',
    });
  });

  it('proposes nothing while a button remains before the timeout', () => {
    expect(gradeButtons(['volumeUp', 'volumeDown'], false)).toBeNull();
  });

  it('names the missing buttons in an inconclusive warning after the timeout', () => {
    expect(gradeButtons(['volumeDown'], true)).toEqual({
      result: 'warn',
      isInconclusive: true,
      detail: 'No press was detected on the volume up and power buttons.',
    });
  });
});

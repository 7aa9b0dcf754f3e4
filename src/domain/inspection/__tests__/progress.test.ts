import {buildInspection} from '../../../../test/builders/buildInspection';
import {
  getNextCheckKey,
  getPreviousCheckKey,
  getResumeCheckKey,
  getStepNumber,
} from '../progress';

describe('flow order', () => {
  it('continues from the last identity check to the first test', () => {
    expect(getNextCheckKey('battery')).toBe('deadPixels');
  });

  it('has no check after the last test', () => {
    expect(getNextCheckKey('connectivity')).toBeNull();
  });

  it('has no check before the IMEI', () => {
    expect(getPreviousCheckKey('imei')).toBeNull();
  });

  it('numbers a test within its own section', () => {
    expect(getStepNumber('magnetometer')).toBe(9);
  });
});

describe('getResumeCheckKey', () => {
  it('returns the first pending check of a draft', () => {
    const record = buildInspection({
      checks: {gps: 'pending', audio: 'pending'},
    });
    expect(getResumeCheckKey(record)).toBe('gps');
  });

  it('does not return a skipped check', () => {
    expect(
      getResumeCheckKey(buildInspection({checks: {gps: 'skipped'}})),
    ).toBeNull();
  });

  it('returns null for an inspection that was completed early', () => {
    const record = buildInspection({
      status: 'completed',
      defaultResult: 'pending',
    });
    expect(getResumeCheckKey(record)).toBeNull();
  });
});

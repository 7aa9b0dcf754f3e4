import {buildInspection} from '../../../../test/builders/buildInspection';
import {
  getNextPendingCheckKey,
  getPreviousCheckKey,
  getResumeCheckKey,
  getStepNumber,
} from '../progress';

describe('flow order', () => {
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

describe('getNextPendingCheckKey', () => {
  it('continues from the last identity check to the first test', () => {
    const record = buildInspection({defaultResult: 'pending'});
    expect(getNextPendingCheckKey(record, 'battery')).toBe('deadPixels');
  });

  it('skips checks that are already answered', () => {
    const record = buildInspection({checks: {gps: 'pending'}});
    expect(getNextPendingCheckKey(record, 'imei')).toBe('gps');
  });

  it('returns to an earlier pending check after the last test', () => {
    const record = buildInspection({checks: {parts: 'pending'}});
    expect(getNextPendingCheckKey(record, 'connectivity')).toBe('parts');
  });

  it('returns null when only the answered check was pending', () => {
    const record = buildInspection({checks: {gps: 'pending'}});
    expect(getNextPendingCheckKey(record, 'gps')).toBeNull();
  });
});

import {gradeBiometrics} from '../gradeBiometrics';

describe('gradeBiometrics', () => {
  it.each([
    ['matched', 'pass'],
    ['noHardware', 'unsupported'],
    ['notEnrolled', 'warn'],
    ['mismatched', 'warn'],
    ['cancelled', 'warn'],
    ['lockedOut', 'warn'],
    ['unavailable', 'warn'],
  ])('grades %s as %s', (outcome, expected) => {
    expect(gradeBiometrics(outcome)).toBe(expected);
  });
});

import {buildInspection} from '../../../../test/builders/buildInspection';
import {getThreshold} from '../thresholds';

describe('getThreshold', () => {
  it.each([
    ['activationLock', 'buying', 'Signed out of the seller’s account'],
    ['activationLock', 'own', 'No account but the owner’s'],
    ['findMy', 'buying', 'Turned off'],
    ['findMy', 'own', 'The owner can turn it off'],
  ])('states what %s asked in %s mode', (key, mode, expectedThreshold) => {
    const {inspection} = buildInspection({mode});
    expect(getThreshold(key, inspection)).toBe(expectedThreshold);
  });
});

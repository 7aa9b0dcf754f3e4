import {buildEntitlement} from '../../../../test/builders/buildEntitlement';
import {createFreeEntitlement, isEntitlementActive} from '..';

const lastCheckedAt = '2027-01-10T12:00:00.000Z';

function isActiveAt(timestamp, overrides = {}) {
  return isEntitlementActive(
    buildEntitlement({lastCheckedAt, ...overrides}),
    Date.parse(timestamp),
  );
}

describe('isEntitlementActive', () => {
  it('is active at the moment of the check', () => {
    expect(isActiveAt(lastCheckedAt)).toBe(true);
  });

  it('is active 7 days minus one second after the check', () => {
    expect(isActiveAt('2027-01-17T11:59:59Z')).toBe(true);
  });

  it('is inactive 7 days plus one second after the check', () => {
    expect(isActiveAt('2027-01-17T12:00:01Z')).toBe(false);
  });

  it('applies the 7 days to a subscription that expires later', () => {
    const expiresAt = '2028-01-10T12:00:00Z';
    expect(isActiveAt('2027-01-17T12:00:01Z', {expiresAt})).toBe(false);
  });

  it.each([
    ['2027-01-12T11:59:59Z', true],
    ['2027-01-12T12:00:01Z', false],
  ])('ends at an earlier expiresAt: %s gives %s', (timestamp, expected) => {
    const expiresAt = '2027-01-12T12:00:00Z';
    expect(isActiveAt(timestamp, {expiresAt})).toBe(expected);
  });

  it('treats a lastCheckedAt in the future as stale', () => {
    expect(isActiveAt('2027-01-10T11:59:59Z')).toBe(false);
  });

  it('is inactive for the free entitlement', () => {
    expect(isEntitlementActive(createFreeEntitlement(0), 0)).toBe(false);
  });

  it('is inactive without an entitlement', () => {
    expect(isEntitlementActive(null, 0)).toBe(false);
  });
});

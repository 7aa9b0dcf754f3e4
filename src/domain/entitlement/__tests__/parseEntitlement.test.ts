import fc from 'fast-check';
import {buildEntitlement} from '../../../../test/builders/buildEntitlement';
import {parseEntitlement} from '..';

const timestamp = fc.date({noInvalidDate: true}).map(date => date.toJSON());

describe('parseEntitlement', () => {
  it('reads back any serialised entitlement', () => {
    const entitlements = fc
      .record({
        plan: fc.constantFrom('annual', 'weekly'),
        expiresAt: fc.option(timestamp),
        inTrial: fc.boolean(),
        lastCheckedAt: timestamp,
      })
      .map(buildEntitlement);
    fc.assert(
      fc.property(entitlements, entitlement => {
        expect(parseEntitlement(JSON.stringify(entitlement))).toEqual(
          entitlement,
        );
      }),
      {seed: 6},
    );
  });

  it('rejects arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.json(), json => {
        expect(() => parseEntitlement(json)).toThrow();
      }),
      {seed: 6},
    );
  });

  it.each([
    {plan: 'lifetime'},
    {plan: 'none'},
    {isPremium: 'true'},
    {expiresAt: 'never'},
    {lastCheckedAt: undefined},
  ])('rejects a record with %p', overrides => {
    const json = JSON.stringify(buildEntitlement(overrides));
    expect(() => parseEntitlement(json)).toThrow('Invalid entitlement record');
  });
});

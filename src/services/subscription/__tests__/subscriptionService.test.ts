import {createFakeBilling} from '../../../../dev/fakes/fakeBilling';
import {createMemoryDisk} from '../../../../dev/fakes/fakeDisk';
import {createFakeNetwork} from '../../../../dev/fakes/fakeNetwork';
import {createFakeSecureStorage} from '../../../../dev/fakes/fakeSecureStorage';
import {createScenarioStore} from '../../../../dev/scenario/scenario';
import {buildEntitlement} from '../../../../test/builders/buildEntitlement';
import {createFreeEntitlement} from '../../../domain/entitlement';
import {createEntitlementStore} from '../entitlementStore';
import {createSubscriptionService} from '../subscriptionService';

const CACHED = buildEntitlement({lastCheckedAt: '2027-01-08T12:00:00.000Z'});
const NOW = '2027-01-10T12:00:00.000Z';

async function createHarness(scenario = {}, cachedEntitlement = null) {
  const scenarioStore = createScenarioStore(scenario);
  const billing = createFakeBilling(scenarioStore);
  const entitlementStore = createEntitlementStore(
    createFakeSecureStorage(scenarioStore, createMemoryDisk()),
  );
  if (cachedEntitlement) {
    await entitlementStore.writeEntitlement(cachedEntitlement);
  }
  const onEntitlementChange = jest.fn();
  const service = createSubscriptionService({
    billing,
    network: createFakeNetwork(scenarioStore),
    entitlementStore,
    onEntitlementChange,
  });
  const readCache = entitlementStore.readEntitlement;
  return {service, billing, scenarioStore, readCache, onEntitlementChange};
}

beforeEach(() => jest.useFakeTimers({now: new Date(NOW)}));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('refreshEntitlement', () => {
  it('advances lastCheckedAt when the store confirms', async () => {
    const {service, readCache} = await createHarness(
      {subscription: 'annual'},
      CACHED,
    );
    await service.refreshEntitlement();
    expect(await readCache()).toMatchObject({lastCheckedAt: NOW});
  });

  it('revokes premium when the store reports that it expired', async () => {
    const {service, readCache} = await createHarness(
      {subscription: 'annual', store: 'expired'},
      CACHED,
    );
    await service.refreshEntitlement();
    expect(await readCache()).toBeNull();
  });

  describe.each([
    {network: 'offline'},
    {store: 'offline'},
    {store: 'unavailable'},
    {store: 'slow'},
  ])('with %p', fault => {
    it.each([
      ['revoke', 'none'],
      ['extend', 'annual'],
    ])('does not %s the cached entitlement', async (_, subscription) => {
      const {service, readCache} = await createHarness(
        {...fault, subscription},
        CACHED,
      );
      const refresh = service.refreshEntitlement();
      await jest.advanceTimersByTimeAsync(15_000);
      await refresh;
      expect(await readCache()).toEqual(CACHED);
    });
  });

  it('discards an answer that is older than a purchase', async () => {
    const {service, billing, readCache} = await createHarness();
    let resolveQuery;
    const query = new Promise(resolve => (resolveQuery = resolve));
    jest.spyOn(billing, 'getEntitlement').mockReturnValue(query);
    const refresh = service.refreshEntitlement();
    await service.purchase('weekly');
    resolveQuery({
      status: 'answered',
      entitlement: createFreeEntitlement(Date.now()),
    });
    await refresh;
    expect(await readCache()).toMatchObject({plan: 'weekly'});
  });
});

describe('purchase', () => {
  it('caches the trial of the annual plan', async () => {
    const {service, readCache} = await createHarness({store: 'trial'});
    await service.purchase('annual');
    expect(await readCache()).toEqual({
      isPremium: true,
      plan: 'annual',
      expiresAt: '2027-01-17T12:00:00.000Z',
      inTrial: true,
      lastCheckedAt: NOW,
    });
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['refused', 'unavailable'],
    ['offline', 'offline'],
  ])('grants nothing when the store is %s', async (store, status) => {
    const {service, onEntitlementChange} = await createHarness({store});
    expect(await service.purchase('annual')).toEqual({status});
    expect(onEntitlementChange).not.toHaveBeenCalled();
  });

  it('has no timeout while the payment sheet is open', async () => {
    const {service, scenarioStore} = await createHarness({store: 'sheetOpen'});
    const purchase = service.purchase('annual');
    await jest.advanceTimersByTimeAsync(600_000);
    scenarioStore.updateScenario({store: 'success'});
    expect(await purchase).toMatchObject({status: 'purchased'});
  });

  it('grants premium although the keychain write fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const {service, onEntitlementChange} = await createHarness({
      keychain: 'writeError',
    });
    await service.purchase('weekly');
    expect(onEntitlementChange).toHaveBeenCalledWith(
      expect.objectContaining({isPremium: true}),
    );
  });

  it('reports an unexpected error as unavailable', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const {service, billing} = await createHarness();
    jest.spyOn(billing, 'purchase').mockRejectedValue(new Error('Binder died'));
    expect(await service.purchase('annual')).toEqual({status: 'unavailable'});
  });
});

describe('restore', () => {
  it('caches the subscription of the store account', async () => {
    const {service, readCache} = await createHarness({subscription: 'weekly'});
    expect(await service.restore()).toEqual({status: 'restored'});
    expect(await readCache()).toMatchObject({plan: 'weekly'});
  });

  it('reports an account without a subscription', async () => {
    const {service} = await createHarness();
    expect(await service.restore()).toEqual({status: 'nothingToRestore'});
  });

  it('keeps the cached entitlement while offline', async () => {
    const {service, readCache} = await createHarness(
      {network: 'offline'},
      CACHED,
    );
    expect(await service.restore()).toEqual({status: 'offline'});
    expect(await readCache()).toEqual(CACHED);
  });

  it('times out when the store is slow', async () => {
    const {service} = await createHarness({store: 'slow'});
    const restore = service.restore();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await restore).toEqual({status: 'timeout'});
  });
});

import {readFileSync} from 'node:fs';
import {Linking, Platform} from 'react-native';
import {STORE_PRODUCT_IDS} from '../../config/subscription';
import {createBillingAdapter} from '../billingAdapter';
import NativeStoreBilling from '../specs/NativeStoreBilling';

jest.mock('../specs/NativeStoreBilling', () => ({
  __esModule: true,
  default: {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getSubscriptions: jest.fn(),
    restoreSubscriptions: jest.fn(),
    onSubscriptionsChanged: jest.fn(),
  },
}));

const ANNUAL = 'app.onceover.premium.annual';
const WEEKLY = 'app.onceover.premium.weekly';
const NOW = '2027-01-10T12:00:00.000Z';
const adapter = createBillingAdapter();

function createNativeError(code) {
  return Object.assign(new Error('Store failure'), {code});
}

async function readEntitlement(records) {
  NativeStoreBilling.getSubscriptions.mockResolvedValue(records);
  return (await adapter.getEntitlement()).entitlement;
}

beforeEach(() => jest.useFakeTimers({now: new Date(NOW)}));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('getProducts', () => {
  it('lists the annual plan first, with the prices of the store', async () => {
    NativeStoreBilling.getProducts.mockResolvedValue([
      {productId: WEEKLY, displayPrice: '2,99 €'},
      {productId: ANNUAL, displayPrice: '22,99 €'},
    ]);
    expect((await adapter.getProducts()).products).toEqual([
      {planId: 'annual', displayPrice: '22,99 €', trialDayCount: 0},
      {planId: 'weekly', displayPrice: '2,99 €', trialDayCount: 0},
    ]);
  });

  it.each([
    ['P1W', 7],
    ['P7D', 7],
    ['P4W2D', 30],
    ['P1M', 0],
  ])('reads the trial %s as %i days', async (trialPeriod, expected) => {
    NativeStoreBilling.getProducts.mockResolvedValue([
      {productId: ANNUAL, displayPrice: '$19.99', trialPeriod},
    ]);
    const {products} = await adapter.getProducts();
    expect(products[0].trialDayCount).toBe(expected);
  });

  it('reports an empty list as unavailable', async () => {
    NativeStoreBilling.getProducts.mockResolvedValue([]);
    expect(await adapter.getProducts()).toEqual({status: 'unavailable'});
  });
});

describe('purchase', () => {
  it('converts a StoreKit trial', async () => {
    NativeStoreBilling.purchase.mockResolvedValue({
      productId: ANNUAL,
      expiresAtMs: Date.parse('2027-01-17T12:00:00Z') + 0.25,
      inTrial: true,
    });
    expect((await adapter.purchase('annual')).entitlement).toEqual({
      isPremium: true,
      plan: 'annual',
      expiresAt: '2027-01-17T12:00:00.000Z',
      inTrial: true,
      lastCheckedAt: NOW,
    });
  });

  it.each(['cancelled', 'pending', 'offline', 'unavailable'])(
    'resolves the rejection code %s as an outcome',
    async code => {
      NativeStoreBilling.purchase.mockRejectedValue(createNativeError(code));
      expect(await adapter.purchase('weekly')).toEqual({status: code});
    },
  );

  it('rethrows an unknown error', async () => {
    NativeStoreBilling.purchase.mockRejectedValue(new TypeError('No module'));
    await expect(adapter.purchase('weekly')).rejects.toThrow('No module');
  });
});

describe('getEntitlement', () => {
  it('converts a Google Play purchase, which has no date', async () => {
    expect(await readEntitlement([{productId: WEEKLY}])).toMatchObject({
      isPremium: true,
      plan: 'weekly',
      expiresAt: null,
    });
  });

  it('keeps premium in the billing grace period', async () => {
    const record = {productId: WEEKLY, expiresAtMs: Date.now() - 1000};
    expect(await readEntitlement([record])).toMatchObject({
      isPremium: true,
      expiresAt: null,
    });
  });

  it('grants nothing for another product', async () => {
    expect(
      await readEntitlement([{productId: 'app.onceover.tip'}]),
    ).toMatchObject({isPremium: false, plan: 'none'});
  });

  it('reports an error as a failure, never as no subscription', async () => {
    NativeStoreBilling.getSubscriptions.mockRejectedValue(
      createNativeError('unavailable'),
    );
    expect(await adapter.getEntitlement()).toEqual({status: 'unavailable'});
  });
});

it('reports a dismissed sign-in sheet as a cancelled restore', async () => {
  NativeStoreBilling.restoreSubscriptions.mockRejectedValue(
    createNativeError('cancelled'),
  );
  expect(await adapter.restore()).toEqual({status: 'cancelled'});
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  NativeStoreBilling.onSubscriptionsChanged.mockReturnValue({remove});
  adapter.subscribeToUpdates(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});

it.each([
  ['ios', 'apps.apple.com'],
  ['android', 'play.google.com'],
])('opens the management page on %s at %s', async (os, host) => {
  jest.replaceProperty(Platform, 'OS', os);
  await adapter.openManagementPage();
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining(host),
  );
});

it('uses the product IDs of the StoreKit configuration', () => {
  const {subscriptionGroups} = JSON.parse(
    readFileSync('ios/OnceOver.storekit', 'utf8'),
  );
  expect(
    subscriptionGroups[0].subscriptions.map(({productID}) => productID),
  ).toEqual(Object.values(STORE_PRODUCT_IDS));
});

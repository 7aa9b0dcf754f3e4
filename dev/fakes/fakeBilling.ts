import {DAY_MS, PLAN_IDS} from '../../src/config/subscription';
import {
  createFreeEntitlement,
  type Entitlement,
  type PlanId,
} from '../../src/domain/entitlement';
import type {
  BillingService,
  StoreFailure,
} from '../../src/services/device/billing';
import {PHONE_PROFILES} from '../scenario/phoneProfiles';
import type {Scenario, ScenarioStore} from '../scenario/scenario';

export interface FakeBilling extends BillingService {
  getManagementPageCount(): number;
}

const TRIAL_DAY_COUNT = 7;
const TERM_DAY_COUNTS = {annual: 365, weekly: 7, annualTrial: TRIAL_DAY_COUNT};

const PRICES: Record<Scenario['locale'], Record<PlanId, string>> = {
  'en-US': {annual: '$19.99', weekly: '$2.99'},
  'en-GB': {annual: '£19.99', weekly: '£2.99'},
  'de-DE': {annual: '22,99 €', weekly: '2,99 €'},
  'en-IN': {annual: '₹1,999.00', weekly: '₹299.00'},
};

function getAccountEntitlement({
  phone,
  store,
  subscription,
}: Scenario): Entitlement {
  const nowMs = Date.now();
  if (subscription === 'none' || store === 'expired') {
    return createFreeEntitlement(nowMs);
  }
  // Google Play reports neither an expiry date nor a trial.
  const isIos = PHONE_PROFILES[phone].platform === 'ios';
  const expiresAtMs = nowMs + TERM_DAY_COUNTS[subscription] * DAY_MS;
  return {
    isPremium: true,
    plan: subscription === 'weekly' ? 'weekly' : 'annual',
    expiresAt: isIos ? new Date(expiresAtMs).toISOString() : null,
    inTrial: isIos && subscription === 'annualTrial',
    lastCheckedAt: new Date(nowMs).toISOString(),
  };
}

function getTrialDayCount(scenario: Scenario, planId: PlanId): number {
  const isEligible =
    scenario.subscription === 'none' &&
    scenario.store !== 'success' &&
    scenario.store !== 'expired';
  return planId === 'annual' && isEligible ? TRIAL_DAY_COUNT : 0;
}

function getFailure({store, network}: Scenario): StoreFailure | null {
  if (store === 'offline' || network === 'offline') {
    return {status: 'offline'};
  }
  return store === 'unavailable' ? {status: 'unavailable'} : null;
}

export function createFakeBilling(scenarioStore: ScenarioStore): FakeBilling {
  const {getScenario, updateScenario, subscribe} = scenarioStore;
  let managementPageCount = 0;

  /** Resolves with the scenario once its `store` value is not `heldValue`. */
  async function waitWhile(heldValue: Scenario['store']): Promise<Scenario> {
    while (getScenario().store === heldValue) {
      await new Promise<void>(resolve => {
        const unsubscribe = subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
    }
    return getScenario();
  }

  function chargeAccount(scenario: Scenario, planId: PlanId): Entitlement {
    const hasTrial = getTrialDayCount(scenario, planId) > 0;
    updateScenario({
      subscription: hasTrial ? 'annualTrial' : planId,
      store: scenario.store === 'expired' ? 'success' : scenario.store,
    });
    return getAccountEntitlement(getScenario());
  }

  return {
    async getProducts() {
      const scenario = await waitWhile('slow');
      const products = PLAN_IDS.map(planId => ({
        planId,
        displayPrice: PRICES[scenario.locale][planId],
        trialDayCount: getTrialDayCount(scenario, planId),
      }));
      return getFailure(scenario) ?? {status: 'loaded', products};
    },
    async purchase(planId) {
      const scenario = await waitWhile('sheetOpen');
      if (scenario.store === 'cancelled' || scenario.store === 'pending') {
        return {status: scenario.store};
      }
      if (scenario.store === 'refused') {
        return {status: 'unavailable'};
      }
      return (
        getFailure(scenario) ?? {
          status: 'purchased',
          entitlement: chargeAccount(scenario, planId),
        }
      );
    },
    async restore() {
      const scenario = await waitWhile('slow');
      const entitlement = getAccountEntitlement(scenario);
      return getFailure(scenario) ?? {status: 'answered', entitlement};
    },
    async getEntitlement() {
      const scenario = await waitWhile('slow');
      return scenario.store === 'unavailable'
        ? {status: 'unavailable'}
        : {status: 'answered', entitlement: getAccountEntitlement(scenario)};
    },
    subscribeToUpdates(listener) {
      let previous = getScenario();
      return subscribe(() => {
        const current = getScenario();
        const hasChanged =
          current.subscription !== previous.subscription ||
          (current.store === 'expired') !== (previous.store === 'expired');
        previous = current;
        if (hasChanged) {
          listener();
        }
      });
    },
    async openManagementPage() {
      managementPageCount += 1;
    },
    getManagementPageCount: () => managementPageCount,
  };
}

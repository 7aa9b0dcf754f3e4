import type {Locale} from '../../src/services/device/locale';
import type {Scenario, ScenarioStore} from '../scenario/scenario';

const CURRENCY_CODES: Record<Scenario['locale'], string> = {
  'en-US': 'USD',
  'en-GB': 'GBP',
  'de-DE': 'EUR',
  'en-IN': 'INR',
};

export function createFakeLocale({getScenario}: ScenarioStore): Locale {
  return {
    getLanguageTag: () => getScenario().locale,
    getCountryCode: () => getScenario().locale.split('-')[1],
    getCurrencyCode: () => CURRENCY_CODES[getScenario().locale],
  };
}

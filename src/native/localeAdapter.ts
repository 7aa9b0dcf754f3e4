import {getCountry, getCurrencies, getLocales} from 'react-native-localize';
import type {Locale} from '../services/device/locale';

export function createLocaleAdapter(): Locale {
  return {
    // Separators follow the region, which can differ from the language's own country.
    getLanguageTag: () => `${getLocales()[0].languageCode}-${getCountry()}`,
    getCountryCode: () => getCountry(),
    getCurrencyCode: () => getCurrencies()[0],
  };
}

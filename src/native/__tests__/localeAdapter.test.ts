import {createLocaleAdapter} from '../localeAdapter';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {countryCode: 'US', languageTag: 'en-US', languageCode: 'en', isRTL: false},
  ],
  getCountry: () => 'DE',
  getCurrencies: () => ['EUR', 'USD'],
}));

describe('createLocaleAdapter', () => {
  it('combines the language with the region', () => {
    expect(createLocaleAdapter().getLanguageTag()).toBe('en-DE');
  });

  it('returns the currency of the region', () => {
    expect(createLocaleAdapter().getCurrencyCode()).toBe('EUR');
  });
});

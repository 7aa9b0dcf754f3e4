export interface Locale {
  /** A BCP 47 tag, such as `en-GB`. */
  getLanguageTag(): string;
  /** An ISO 3166 code, such as `GB`. */
  getCountryCode(): string;
  /** An ISO 4217 code, such as `GBP`. */
  getCurrencyCode(): string;
}

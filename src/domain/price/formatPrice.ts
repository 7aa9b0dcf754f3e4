import {normalizeDigits} from '../text/normalizeDigits';

/** Formats `amount` for `locale`, without decimals when it is a whole number. */
export function formatPrice(
  amount: number,
  currencyCode: string,
  locale: string,
): string {
  const fractionDigitCount = Number.isInteger(amount) ? 0 : 2;
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(amount);
}

export function getCurrencySymbol(
  currencyCode: string,
  locale: string,
): string {
  // Hermes on iOS lacks NumberFormat.prototype.formatToParts.
  return normalizeDigits(formatPrice(0, currencyCode, locale))
    .replace('0', '')
    .trim();
}

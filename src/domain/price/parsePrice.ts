import {MAX_ASKING_PRICE} from '../../config/inputLimits';
import {normalizeDigits} from '../text/normalizeDigits';
import {stripCurrency} from './stripCurrency';

export type PriceErrorReason = 'negative' | 'tooLarge' | 'text' | 'ambiguous';

export type PriceParseResult =
  | {status: 'valid'; amount: number | null}
  | {status: 'invalid'; reason: PriceErrorReason};

/** `420,-` in German and Nordic prices, and `420/-` in Indian prices. */
const WHOLE_AMOUNT_SUFFIX = /[.,/]--?$/;
const SIGN = /^-|-$|^\(.*\)$/;
const INTEGER_AND_FRACTION = /^(.*?)(?:([.,])(\d{0,2}))?$/;
/** Groups of three (`100,000`) or Indian groups (`1,00,000`), with one separator. */
const GROUPED_INTEGER =
  /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const LONE_SEPARATOR = /^\d+([.,])\d{3}$/;

function normalizeSeparators(text: string): string {
  return normalizeDigits(text)
    .replace(/[\u2019\u066c]/g, "'")
    .replace(/\u066b/g, '.')
    .replace(/ +/g, ' ')
    .trim();
}

function getDecimalSeparator(locale: string): string {
  const sample = new Intl.NumberFormat(locale).format(1.5);
  return normalizeSeparators(sample).replace(/\d/g, '');
}

/** Returns null unless the separators in `text` have exactly one reading. */
function parseUnsignedAmount(text: string, locale: string): number | null {
  // Any other separator groups thousands: de-AT writes both `1 200` and `1.200`.
  const loneSeparator = LONE_SEPARATOR.exec(text)?.[1];
  if (loneSeparator && loneSeparator === getDecimalSeparator(locale)) {
    return null;
  }
  const [, integer = '', decimalSeparator, fraction = ''] =
    INTEGER_AND_FRACTION.exec(text) ?? [];
  const groupSeparator = GROUPED_INTEGER.exec(integer)?.[1];
  const isWellFormed = groupSeparator
    ? groupSeparator !== decimalSeparator
    : /^\d*$/.test(integer);
  return isWellFormed
    ? Number(`0${integer.replace(/\D/g, '')}.${fraction}`)
    : null;
}

/** Parses a typed asking price. `locale` is a BCP 47 tag, such as `de-DE`. */
export function parsePrice(input: string, locale: string): PriceParseResult {
  const normalizedInput = normalizeSeparators(input);
  if (normalizedInput === '') {
    return {status: 'valid', amount: null};
  }
  const text = stripCurrency(
    stripCurrency(normalizedInput).replace(WHOLE_AMOUNT_SUFFIX, ''),
  );
  if (!/\d/.test(text)) {
    return {status: 'invalid', reason: 'text'};
  }
  if (SIGN.test(text)) {
    return {status: 'invalid', reason: 'negative'};
  }
  if (/[^\d., ']/.test(text)) {
    return {status: 'invalid', reason: 'text'};
  }
  const amount = parseUnsignedAmount(text, locale);
  if (amount === null) {
    return {status: 'invalid', reason: 'ambiguous'};
  }
  return amount > MAX_ASKING_PRICE
    ? {status: 'invalid', reason: 'tooLarge'}
    : {status: 'valid', amount};
}

/** Returns the user-facing message for a refused price. */
export function describePriceError(
  reason: PriceErrorReason,
  locale: string,
): string {
  const {format} = new Intl.NumberFormat(locale);
  switch (reason) {
    case 'negative':
      return 'A price can’t be negative.';
    case 'tooLarge':
      return `The most you can enter is ${format(MAX_ASKING_PRICE)}.`;
    case 'text':
      return 'Enter the price as a number, such as 420.';
    case 'ambiguous':
      return 'This could be read more than one way. Type it without thousands separators, such as 1200.';
  }
}

import {normalizeDigits} from '../text/normalizeDigits';
import {isLuhnValid} from './luhn';

export const IMEI_DIGIT_COUNT = 15;

export type InvalidImei =
  | {status: 'invalid'; reason: 'length'; digitCount: number}
  | {status: 'invalid'; reason: 'letters' | 'checksum' | 'allZeros'};

export type ImeiParseResult = {status: 'valid'; imei: string} | InvalidImei;

/** `IMEI:`, `IMEI1`, `IMEI 2:`, `IMEI/MEID` and `IMEI (sim slot 1)`. */
const LABEL =
  /^imei(?:\/meid| ?[12](?=[ :])|[12](?=\d{15}\b)| ?\([^)]*\))? *[:#]?/i;
/** The two-digit software version that `*#06#` screens append. */
const VERSION_SUFFIX = /\/ *\d{2}$/;
const SEPARATORS = /[ ./-]/g;

export function parseImei(input: string): ImeiParseResult {
  const digits = normalizeDigits(input)
    .trim()
    .replace(LABEL, '')
    .replace(VERSION_SUFFIX, '')
    .replace(SEPARATORS, '');

  if (/\D/.test(digits)) {
    return {status: 'invalid', reason: 'letters'};
  }
  if (digits.length !== IMEI_DIGIT_COUNT) {
    return {status: 'invalid', reason: 'length', digitCount: digits.length};
  }
  // All zeros satisfies the Luhn check, and indicates an erased modem identity.
  if (/^0+$/.test(digits)) {
    return {status: 'invalid', reason: 'allZeros'};
  }
  if (!isLuhnValid(digits)) {
    return {status: 'invalid', reason: 'checksum'};
  }
  return {status: 'valid', imei: digits};
}

/** Returns the IMEI of each valid input, in order. */
export function selectValidImeis(inputs: readonly string[]): string[] {
  return inputs
    .map(parseImei)
    .flatMap(result => (result.status === 'valid' ? [result.imei] : []));
}

/** Returns the user-facing message for a refused IMEI. */
export function describeImeiError(error: InvalidImei): string {
  switch (error.reason) {
    case 'length':
      return `An IMEI has ${IMEI_DIGIT_COUNT} digits. This has ${error.digitCount}.`;
    case 'letters':
      return 'An IMEI has digits only, no letters or symbols.';
    case 'allZeros':
      return 'All zeros is not a real IMEI. If the phone shows this, its identity has been erased.';
    case 'checksum':
      return 'This number fails the Luhn check, so a digit is wrong. Read it again.';
  }
}

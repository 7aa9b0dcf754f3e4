import {MAX_CYCLE_COUNT} from '../../config/inputLimits';
import {normalizeDigits} from '../text/normalizeDigits';

/** `value` is null for empty input. `message` is user-facing. */
export type IntegerParseResult =
  | {status: 'valid'; value: number | null}
  | {status: 'invalid'; message: string};

/** The percent sign precedes the number in Turkish, and is U+066A in Arabic. */
const PERCENT_SIGN = /^[%\u066a]|[%\u066a]$/;
const GROUPED_THOUSANDS = /^(\d)[., ](\d{3})$/;

function parseInteger(
  text: string,
  range: {min: number; max: number},
  message: string,
): IntegerParseResult {
  if (text === '') {
    return {status: 'valid', value: null};
  }
  const value = Number(text);
  return /^\d+$/.test(text) && value >= range.min && value <= range.max
    ? {status: 'valid', value}
    : {status: 'invalid', message};
}

export function parseCapacity(input: string): IntegerParseResult {
  return parseInteger(
    normalizeDigits(input).trim().replace(PERCENT_SIGN, '').trim(),
    {min: 1, max: 100},
    'Enter a whole percentage from 1 to 100.',
  );
}

export function parseCycleCount(input: string): IntegerParseResult {
  return parseInteger(
    normalizeDigits(input).trim().replace(GROUPED_THOUSANDS, '$1$2'),
    {min: 0, max: MAX_CYCLE_COUNT},
    `Enter a whole number from 0 to ${MAX_CYCLE_COUNT}.`,
  );
}

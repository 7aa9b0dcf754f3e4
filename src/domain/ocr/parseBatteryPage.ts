import {getPhrases} from './labels';
import {containsPhrase, foldText, matchesPhrase} from './matchText';
import {findFields, readPage} from './readPage';
import type {Field, Page} from './readPage';
import {findPartRows, readParts} from './readParts';
import type {TextLine} from './types';

export interface BatteryPageReading {
  capacityPercent: number | null;
  cycleCount: number | null;
  hasUnknownPartNotice: boolean;
  /** A service status, or a degraded, throttled or no-reading notice. */
  hasServiceNotice: boolean;
}

/** The sign is required: without it, `10` could be a cropped `100%`. */
const PERCENTAGE = /^([\dOoIl]{1,3}) ?(?:%|[°o]\/o)(.*)$/;
const COUNT = /^(?:[\dOoIl]{1,4}|\d[,. ]\d{3})$/;
/** The word is within one edit of this in every language. */
const NORMAL_RATING = [foldText('Normal')];
const RATED_CAPACITY = /mah/i;
/** The longest remainder that is a chevron or an icon and not a word. */
const MAX_ICON_LENGTH = 1;

/** Reads `O` as 0 and `I` or `l` as 1, provided that `text` also has a digit. */
function parseInteger(text: string): number | null {
  const digits = text
    .replace(/[Oo]/g, '0')
    .replace(/[Il]/g, '1')
    .replace(/\D/g, '');
  return /\d/.test(text) && !/^0./.test(digits) ? Number(digits) : null;
}

/** Returns the single number in `readings`, or null when they disagree. */
function getUniqueNumber(readings: (number | null)[]): number | null {
  const numbers = [...new Set(readings)].filter(number => number !== null);
  return numbers.length === 1 ? numbers[0] : null;
}

function readCapacity(
  page: Page,
  field: Field,
  isSuffixRequired: boolean,
): number | null {
  const [, digits = '', remainder = ''] =
    PERCENTAGE.exec(field.words.join(' ')) ?? [];
  const percent = parseInteger(digits);
  if (percent === null || percent < 1 || percent > 100) {
    return null;
  }
  const suffix = foldText(remainder);
  const wrappedText = page.rows[field.valueRowIndex + 1]?.foldedText ?? '';
  const isCapacity =
    suffix.length <= MAX_ICON_LENGTH
      ? !isSuffixRequired
      : [suffix, suffix + wrappedText].some(key =>
          matchesPhrase(key, getPhrases('capacitySuffix')),
        );
  return isCapacity ? percent : null;
}

/** Returns the value under a rating, as in "Battery capacity, Normal, 91%". */
function skipRating({rows}: Page, field: Field): Field {
  const valueRowIndex = field.valueRowIndex + 1;
  const nextRow = rows[valueRowIndex];
  const isRating = matchesPhrase(foldText(field.words.join('')), NORMAL_RATING);
  return isRating && nextRow?.isStacked
    ? {...field, valueRowIndex, words: nextRow.words}
    : field;
}

/** A lone percentage or a lone label under a side-by-side pair suggests misaligned rows. */
function hasUnpairedRowBelow({rows}: Page, {valueRowIndex}: Field): boolean {
  const nextRow = rows[valueRowIndex + 1];
  return (
    rows[valueRowIndex].cells.length > 1 &&
    nextRow !== undefined &&
    (nextRow.words.length === 1 || PERCENTAGE.test(nextRow.text))
  );
}

/**
 * A tilt can put the charge or its limit beside "Battery Health", so `titleFields`
 * are ignored when a capacity row is unread or the rows look misaligned.
 */
function readCapacityRows(
  page: Page,
  capacityFields: Field[],
  titleFields: Field[],
): (number | null)[] {
  const readings = capacityFields
    .filter(({words}) => !RATED_CAPACITY.test(words.join(' ')))
    .map(field => readCapacity(page, skipRating(page, field), false));
  if (readings.includes(null)) {
    return readings;
  }
  return readings.concat(
    titleFields
      .filter(field => !hasUnpairedRowBelow(page, field))
      .map(field => readCapacity(page, field, false)),
  );
}

function readCycleCount({words}: Field): number | null {
  const text = words.join(' ');
  return COUNT.test(text) ? parseInteger(text) : null;
}

function hasServiceStatus({words}: Field): boolean {
  // The value follows the rest of a longer label in "Battery Health & Charging".
  return [words, words.slice(-1)].some(valueWords =>
    matchesPhrase(foldText(valueWords.join('')), getPhrases('serviceStatus')),
  );
}

/** Reads only values that are beside or under their label, never other numbers. */
export function parseBatteryPage(
  lines: readonly TextLine[],
): BatteryPageReading {
  const page = readPage(lines);
  const capacityFields = findFields(page, getPhrases('capacity'));
  const titleFields = findFields(page, getPhrases('healthTitle'));
  const statusFields = findFields(page, getPhrases('batteryStatus'));
  const hasUnknownPartNotice = readParts(page, findPartRows(page)).some(
    ({name, status}) => name === 'Battery' && status === 'unknown',
  );
  // The heading introduces both kinds of notice, so it counts only by itself.
  const hasUnclassifiedNotice =
    !hasUnknownPartNotice &&
    containsPhrase(page.foldedText, getPhrases('batteryMessageHeading'));

  return {
    capacityPercent: getUniqueNumber([
      ...readCapacityRows(page, capacityFields, titleFields),
      ...statusFields.map(field => readCapacity(page, field, true)),
    ]),
    cycleCount: getUniqueNumber(
      findFields(page, getPhrases('cycleCount')).map(readCycleCount),
    ),
    hasUnknownPartNotice,
    hasServiceNotice:
      hasUnclassifiedNotice ||
      containsPhrase(page.foldedText, getPhrases('serviceNotice')) ||
      (!hasUnknownPartNotice &&
        [...capacityFields, ...titleFields, ...statusFields].some(
          hasServiceStatus,
        )),
  };
}

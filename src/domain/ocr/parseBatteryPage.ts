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
      ...capacityFields.map(field => readCapacity(page, field, false)),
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
        [...capacityFields, ...statusFields].some(hasServiceStatus)),
  };
}

import type {PartStatus} from '../inspection/types';
import {getPhrases} from './labels';
import {foldText, matchesPhrase, matchesPrefix} from './matchText';

/** A longer value is a sentence that happens to start with a part's name. */
export const MAX_STATUS_WORD_COUNT = 5;
/** Articles, prepositions and icons that OCR read as letters. */
const MAX_IGNORED_WORD_LENGTH = 2;

/** In order of precedence: "Used genuine part" is `used`. */
const STEM_KEYS = [
  {status: 'unknown', stemKey: 'unknownStems'},
  {status: 'unverified', stemKey: 'unverifiedStems'},
  {status: 'used', stemKey: 'usedStems'},
  {status: 'genuine', stemKey: 'genuineStems'},
] as const;

function findStatus(keys: string[]): PartStatus | undefined {
  return STEM_KEYS.find(({stemKey}) =>
    keys.some(key => matchesPrefix(key, getPhrases(stemKey))),
  )?.status;
}

function isNegation(key: string): boolean {
  return getPhrases('negations').includes(key);
}

function isStatusVocabulary(key: string): boolean {
  return (
    isNegation(key) ||
    matchesPhrase(key, getPhrases('statusWords')) ||
    findStatus([key]) !== undefined
  );
}

/** Returns null unless most of `words` belong to a status, unlike "Used for 3 hours". */
export function parseStatus(words: string[]): PartStatus | null {
  if (words.length > MAX_STATUS_WORD_COUNT) {
    return null;
  }
  const keys = words.flatMap(word => word.split('-')).map(foldText);
  const longKeys = keys.filter(key => key.length > MAX_IGNORED_WORD_LENGTH);
  if (2 * longKeys.filter(isStatusVocabulary).length <= longKeys.length) {
    return null;
  }
  const status = findStatus(keys) ?? null;
  return status === 'genuine' && keys.some(isNegation) ? 'unknown' : status;
}

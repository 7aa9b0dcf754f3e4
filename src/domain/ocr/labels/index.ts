import {foldText} from '../matchText';
import {dutch} from './dutch';
import {english} from './english';
import {french} from './french';
import {german} from './german';
import {italian} from './italian';
import {portuguese} from './portuguese';
import {spanish} from './spanish';
import type {PageLabels, PartName} from './types';

type LabelKey = Exclude<keyof PageLabels, 'partNames'>;

const LANGUAGES = [
  english,
  spanish,
  french,
  german,
  portuguese,
  italian,
  dutch,
];

const phraseCache = new Map<LabelKey | PartName, string[]>();

function foldPhrases(
  cacheKey: LabelKey | PartName,
  selectPhrases: (labels: PageLabels) => string[],
): string[] {
  const phrases = phraseCache.get(cacheKey) ?? [
    ...new Set(LANGUAGES.flatMap(selectPhrases).map(foldText)),
  ];
  phraseCache.set(cacheKey, phrases);
  return phrases;
}

/** Returns the folded phrases for `key` in every language. */
export function getPhrases(key: LabelKey): string[] {
  return foldPhrases(key, labels => labels[key]);
}

/** Returns the folded names of the part `name` in every language. */
export function getPartPhrases(name: PartName): string[] {
  return foldPhrases(name, labels => labels.partNames[name]);
}

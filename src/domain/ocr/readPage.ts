import {DASH, groupRows} from './groupRows';
import type {Row} from './groupRows';
import {foldText, matchesPhrase} from './matchText';
import type {TextLine} from './types';

export interface PageRow extends Row {
  words: string[];
  foldedWords: string[];
  foldedText: string;
}

export interface Page {
  rows: PageRow[];
  /** All rows in reading order, so that a phrase matches across line breaks. */
  foldedText: string;
}

/** A labelled row. `words` is empty when the label has no readable value. */
export interface Field {
  rowIndex: number;
  /** The index of the row that holds `words`: the next row when stacked. */
  valueRowIndex: number;
  words: string[];
}

const MAX_LABEL_WORD_COUNT = 6;
const WORD = /[a-z\u00c0-\u00ff].*[a-z\u00c0-\u00ff]/i;
const LETTER_OR_DIGIT = /[\da-z\u00c0-\u00ff%]/i;
/** A label that touches its value: `Capacity76%`, `Battery:Used` or `BatteryUsed`. */
const MISSING_SPACE = /([a-zA-Z]{3}(?=\d{2})|[a-z]{3}(?=[A-HJ-Z][a-z]{2})|:)/g;

export function readPage(lines: readonly TextLine[]): Page {
  const rows = groupRows(lines).map(row => {
    const words = row.text
      .replace(MISSING_SPACE, '$1 ')
      .split(' ')
      .filter(word => LETTER_OR_DIGIT.test(word));
    const foldedWords = words.map(foldText);
    return {...row, words, foldedWords, foldedText: foldedWords.join('')};
  });
  return {rows, foldedText: rows.map(row => row.foldedText).join('')};
}

/** Returns how many leading words of `row` form the longest of `labels`, or 0. */
function countLabelWords(row: PageRow, labels: string[]): number {
  const maxWordCount = Math.min(row.words.length, MAX_LABEL_WORD_COUNT);
  let labelWordCount = 0;
  let key = '';
  for (let index = 0; index < maxWordCount; index++) {
    key += row.foldedWords[index];
    // The edit that a match allows must not consume the first digit of the value.
    if (WORD.test(row.words[index]) && matchesPhrase(key, labels)) {
      labelWordCount = index + 1;
    }
  }
  return labelWordCount;
}

/** Finds the rows that start with one of `labels`, with the value beside or under each. */
export function findFields({rows}: Page, labels: string[]): Field[] {
  return rows.flatMap((row, rowIndex) => {
    const labelWordCount = countLabelWords(row, labels);
    if (labelWordCount === 0) {
      return [];
    }
    const words = row.words.slice(labelWordCount);
    const nextRow = rows[rowIndex + 1];
    const hasValueOnRow = words.length > 0 || DASH.test(row.text);
    return !hasValueOnRow && nextRow?.isStacked
      ? {rowIndex, valueRowIndex: rowIndex + 1, words: nextRow.words}
      : {rowIndex, valueRowIndex: rowIndex, words};
  });
}

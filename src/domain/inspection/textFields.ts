import {countGraphemes} from 'unicode-segmenter/grapheme';
import {
  MAX_NOTES_CHARACTER_COUNT,
  MAX_TITLE_CHARACTER_COUNT,
} from '../../config/inputLimits';

export interface InvalidText {
  status: 'invalid';
  reason: 'empty' | 'tooLong';
  /** User-facing. */
  message: string;
}

export type TitleParseResult = {status: 'valid'; title: string} | InvalidText;
export type NotesParseResult = {status: 'valid'; notes: string} | InvalidText;

/** Bounds the size of text whose characters carry unlimited combining marks. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;
/** Every control character except tab and line feed. NUL truncates SQLite text. */
const CONTROL_CHARACTERS = /[^\t\n -~\u00a0-\uffff]/g;
const INVISIBLE_TEXT = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

/** Counts user-perceived characters, so an emoji sequence counts as one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .normalize('NFC')
    .trim();
}

function exceedsLength(text: string, maxCharacterCount: number): boolean {
  return (
    text.length > maxCharacterCount * MAX_CODE_UNITS_PER_CHARACTER ||
    countCharacters(text) > maxCharacterCount
  );
}

export function parseTitle(input: string): TitleParseResult {
  const title = normalizeText(input).replace(/[\t\n\u00a0 ]+/g, ' ');
  if (INVISIBLE_TEXT.test(title)) {
    return {
      status: 'invalid',
      reason: 'empty',
      message: 'Give the inspection a title.',
    };
  }
  if (exceedsLength(title, MAX_TITLE_CHARACTER_COUNT)) {
    return {
      status: 'invalid',
      reason: 'tooLong',
      message: `Shorten the title to ${MAX_TITLE_CHARACTER_COUNT} characters.`,
    };
  }
  return {status: 'valid', title};
}

export function parseNotes(input: string): NotesParseResult {
  const notes = normalizeText(input);
  if (exceedsLength(notes, MAX_NOTES_CHARACTER_COUNT)) {
    const limit = MAX_NOTES_CHARACTER_COUNT.toLocaleString('en-US');
    return {
      status: 'invalid',
      reason: 'tooLong',
      message: `Shorten the notes to ${limit} characters.`,
    };
  }
  return {status: 'valid', notes};
}

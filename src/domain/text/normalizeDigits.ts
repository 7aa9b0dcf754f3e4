/** The code point of zero in each script whose keyboard types its own digits. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Extended Arabic-Indic (Persian, Urdu)
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0e50, // Thai
  0x1040, // Myanmar
];

const FULL_WIDTH_OFFSET = 0xfee0;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const SCRIPT_CHARACTERS = /[\u0660-\u1049]/g;
/** Zero-width and bidirectional marks, which pasted numbers often contain. */
const FORMAT_CHARACTERS =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;

function convertScriptDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(
    zero => codePoint >= zero && codePoint <= zero + 9,
  );
  return zeroCodePoint ? String(codePoint - zeroCodePoint) : character;
}

/**
 * Converts the digits, dashes, whitespace and full-width forms in `text` to
 * ASCII and removes its invisible format characters.
 */
export function normalizeDigits(text: string): string {
  return text
    .replace(FORMAT_CHARACTERS, '')
    .replace(FULL_WIDTH_ASCII, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(SCRIPT_CHARACTERS, convertScriptDigit)
    .replace(DASHES, '-')
    .replace(/\s/g, ' ');
}

/** Shorter phrases must match exactly: one edit can make them another word. */
const MIN_FUZZY_LENGTH = 6;

/**
 * Reduces `text` to unaccented lowercase letters and digits, with the
 * characters that OCR confuses mapped to one form.
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-z0-9]/g, '')
    .replace(/[l1]/g, 'i')
    .replace(/0/g, 'o')
    .replace(/5/g, 's')
    .replace(/rn/g, 'm')
    .replace(/vv/g, 'w');
}

/** Compares folded strings, allowing one insertion, deletion or substitution. */
function isSimilar(key: string, phrase: string): boolean {
  const lengthDifference = key.length - phrase.length;
  if (phrase.length < MIN_FUZZY_LENGTH || Math.abs(lengthDifference) > 1) {
    return key === phrase;
  }
  let index = 0;
  while (index < phrase.length && key[index] === phrase[index]) {
    index++;
  }
  const keyRest = key.slice(lengthDifference < 0 ? index : index + 1);
  return keyRest === phrase.slice(lengthDifference > 0 ? index : index + 1);
}

/** Returns whether the folded `key` is one of the folded `phrases`. */
export function matchesPhrase(key: string, phrases: string[]): boolean {
  return phrases.some(phrase => isSimilar(key, phrase));
}

/** Returns whether the folded `key` begins with one of the folded `prefixes`. */
export function matchesPrefix(key: string, prefixes: string[]): boolean {
  return prefixes.some(
    prefix =>
      key.startsWith(prefix) ||
      (prefix.length >= MIN_FUZZY_LENGTH &&
        (key[0] === prefix[0] || key[2] === prefix[2]) &&
        [-1, 0, 1].some(offset =>
          isSimilar(key.slice(0, prefix.length + offset), prefix),
        )),
  );
}

export function containsPhrase(key: string, phrases: string[]): boolean {
  return phrases.some(phrase => key.includes(phrase));
}

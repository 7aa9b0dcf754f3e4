/** Joins `items` as `a`, `a and b` or `a, b and c`. */
export function formatList(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Returns `1 check` or `2 checks`; `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Capitalises `clause` and ends it with a full stop. */
export function formatSentence(clause: string): string {
  return `${clause.charAt(0).toUpperCase()}${clause.slice(1)}.`;
}

/** Puts no-break spaces between digit groups and before units, as in `15 dB` and `8 min 40 s`. */
export function preventNumberBreaks(text: string): string {
  return text
    .replace(/(\d) (?=\d|(?:dB|g|GB|m|min|s|µT)\b)/g, '$1\u00a0')
    .replace(/(\u00a0min) (?=\d)/g, '$1\u00a0');
}

import type {Row} from './groupRows';

export type NumberLabel = 'imei' | 'secondImei' | 'eid' | 'other' | 'none';

/** Adjacent groups of digits, which are only ever read as a whole. */
export interface LabelledNumber {
  groups: string[];
  label: NumberLabel;
}

/** `IMEI` as OCR reads it, with the slot number of `IMEI2` or `IMEI (sim slot 2)`. */
const IMEI_LABEL =
  /\b(?:[il1]me[il1]?|me[il1](?!d))(?: ?[/(] ?meid\)?)?(?:([12])|[ -]([12])(?=[ :]|$)| ?\([^()\d]{0,24}([12])\)|(?![a-z]))/gi;
const EID_LABEL = /^e[il1]d$/i;
const OTHER_LABEL =
  /^(?:[il1]cc[il1]d|me[il1]d|se[il1]d|[il1]ms[il1]|upc|ean|sn|sv|seri\w*|série|order|tracking|invoice)$/i;

const FIRST_IMEI_TOKEN = '<imei>';
const SECOND_IMEI_TOKEN = '<imei2>';
const TOKEN = /<imei2?>|[\da-zà-ÿ]+|[^ .-]/gi;
const DIGIT_GROUP = /^[\dOoQØIlSB]+$/;

export function isImeiLabel(label: NumberLabel): boolean {
  return label === 'imei' || label === 'secondImei';
}

export function hasImeiLabel(rows: Row[]): boolean {
  return rows.some(({text}) => text.search(IMEI_LABEL) >= 0);
}

/** A group may contain letters that resemble digits, but not mostly such letters. */
function isDigitGroup(token: string): boolean {
  return (
    DIGIT_GROUP.test(token) &&
    2 * token.replace(/\D/g, '').length >= token.length
  );
}

function splitTokens(cell: string): string[] {
  const text = cell
    .replace(/\bS\/N\b/gi, 'SN')
    .replace(IMEI_LABEL, (_, ...slots: string[]) =>
      slots.slice(0, 3).includes('2') ? SECOND_IMEI_TOKEN : FIRST_IMEI_TOKEN,
    );
  return text.match(TOKEN) ?? [];
}

function parseLabel(token: string): NumberLabel | null {
  if (token === FIRST_IMEI_TOKEN || token === SECOND_IMEI_TOKEN) {
    return token === FIRST_IMEI_TOKEN ? 'imei' : 'secondImei';
  }
  if (EID_LABEL.test(token)) {
    return 'eid';
  }
  return OTHER_LABEL.test(token) ? 'other' : null;
}

/**
 * Returns the numbers in `rows` in reading order. A label applies to the next
 * number on its row or, when it has no value there, at the start of the next row.
 */
export function findNumbers(rows: Row[]): LabelledNumber[] {
  const numbers: LabelledNumber[] = [];
  let label: NumberLabel = 'none';
  for (const {cells, isStacked} of rows) {
    // When the label's own number was not recognised, a distant one is another field's.
    if (!isStacked && isImeiLabel(label)) {
      label = 'none';
    }
    let isLabelOnRow = false;
    for (const tokens of cells.map(splitTokens)) {
      tokens.forEach((token, index) => {
        if (!isDigitGroup(token)) {
          const tokenLabel = parseLabel(token);
          const hasValue = /\d/.test(token);
          label = tokenLabel ?? (isLabelOnRow && !hasValue ? label : 'none');
          isLabelOnRow ||= tokenLabel !== null;
        } else if (index > 0 && isDigitGroup(tokens[index - 1])) {
          numbers[numbers.length - 1].groups.push(token);
        } else {
          numbers.push({groups: [token], label});
          label = 'none';
        }
      });
    }
  }
  return numbers;
}

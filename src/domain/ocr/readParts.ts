import type {Part, PartStatus} from '../inspection/types';
import {getPartPhrases, getPhrases} from './labels';
import {PART_NAMES} from './labels/types';
import type {PartName} from './labels/types';
import {containsPhrase, matchesPhrase} from './matchText';
import {MAX_STATUS_WORD_COUNT, parseStatus} from './parseStatus';
import {findFields} from './readPage';
import type {Field, Page, PageRow} from './readPage';

/** A row that names a part. `status` is null when its value is not a status. */
export interface PartRow extends Field {
  name: PartName;
  status: PartStatus | null;
}

/** The distance, in folded characters, from a notice to the part that it names. */
const NOTICE_SPAN_LENGTH = 70;
const NOTICE_PART_NAMES: PartName[] = ['Battery', 'Display', 'Camera'];
const UNLISTED_PART_NAME = 'Other part';

/** Returns one entry for each row that starts with a part's name, from top to bottom. */
export function findPartRows(page: Page): PartRow[] {
  const rowsByIndex = new Map<number, PartRow>();
  // `PART_NAMES` lists "Camera" first, so "Cámara frontal" replaces "Cámara".
  for (const name of PART_NAMES) {
    const labels = getPartPhrases(name).concat(
      name === 'Battery' ? getPhrases('batteryPartStatus') : [],
    );
    for (const field of findFields(page, labels)) {
      const status = parseStatus(field.words);
      rowsByIndex.set(field.rowIndex, {...field, name, status});
    }
  }
  // A part whose status was not read must not take the status of the part under it.
  const hasOwnValue = ({name, valueRowIndex}: PartRow): boolean =>
    (rowsByIndex.get(valueRowIndex)?.name ?? name) === name;

  return [...rowsByIndex.values()]
    .map(row => (hasOwnValue(row) ? row : {...row, status: null}))
    .sort((a, b) => a.rowIndex - b.rowIndex);
}

function findFirstPartName(foldedText: string): PartName | undefined {
  return NOTICE_PART_NAMES.flatMap(name =>
    getPartPhrases(name).map(phrase => ({
      name,
      index: foldedText.indexOf(phrase),
    })),
  )
    .filter(({index}) => index >= 0)
    .sort((a, b) => a.index - b.index)[0]?.name;
}

/** Returns the parts that an "Unable to verify" notice names. */
function findNoticePartNames({foldedText}: Page): PartName[] {
  const notice = new RegExp(getPhrases('unknownPartNotice').join('|'), 'g');
  return [...foldedText.matchAll(notice)].flatMap(({index}) => {
    const startIndex = Math.max(0, index - NOTICE_SPAN_LENGTH);
    return (
      findFirstPartName(foldedText.slice(index, index + NOTICE_SPAN_LENGTH)) ??
      findFirstPartName(foldedText.slice(startIndex, index)) ??
      []
    );
  });
}

/** Returns the rows from `startIndex` to before `endIndex` that hold no listed part's status. */
export function listUnpairedRows(
  page: Page,
  partRows: PartRow[],
  startIndex: number = 0,
  endIndex: number = page.rows.length,
): PageRow[] {
  const pairedRowIndexes = new Set(
    partRows.filter(row => row.status).map(row => row.valueRowIndex),
  );
  return page.rows
    .slice(startIndex, endIndex)
    .filter((_, offset) => !pairedRowIndexes.has(startIndex + offset));
}

/** Returns whether an "Unknown Part" status is on a row without a listed part. */
function hasUnassignedStatus(page: Page, partRows: PartRow[]): boolean {
  return listUnpairedRows(page, partRows).some(
    ({foldedWords}) =>
      foldedWords.length <= MAX_STATUS_WORD_COUNT &&
      matchesPhrase(foldedWords.slice(-2).join(''), getPhrases('unknownPart')),
  );
}

function isBatteryPage({foldedText}: Page): boolean {
  return (
    !containsPhrase(foldedText, getPhrases('partsHeading')) &&
    containsPhrase(foldedText, [
      ...getPhrases('capacity'),
      ...getPhrases('healthTitle'),
      ...getPhrases('batteryMessageHeading'),
    ])
  );
}

const STATUSES_BEST_FIRST: PartStatus[] = [
  'genuine',
  'used',
  'unverified',
  'unknown',
];

/** Returns each part once, with the worst status that a row or a notice gives it. */
export function readParts(page: Page, partRows: PartRow[]): Part[] {
  const unknownNames: string[] = findNoticePartNames(page);
  if (unknownNames.length === 0 && hasUnassignedStatus(page, partRows)) {
    unknownNames.push(isBatteryPage(page) ? 'Battery' : UNLISTED_PART_NAME);
  }
  const readings = [
    ...partRows.flatMap(({name, status}) => (status ? {name, status} : [])),
    ...unknownNames.map((name): Part => ({name, status: 'unknown'})),
  ];
  const partsByName = new Map<string, Part>();
  for (const part of readings) {
    const knownStatus = partsByName.get(part.name)?.status ?? 'genuine';
    if (
      STATUSES_BEST_FIRST.indexOf(part.status) >=
      STATUSES_BEST_FIRST.indexOf(knownStatus)
    ) {
      partsByName.set(part.name, part);
    }
  }
  return [...partsByName.values()];
}

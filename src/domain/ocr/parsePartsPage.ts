import {isFlaggedPart} from '../identity';
import type {Part, PartStatus} from '../inspection/types';
import {getPhrases} from './labels';
import {containsPhrase, foldText, matchesPrefix} from './matchText';
import {parseStatus} from './parseStatus';
import {findFields, readPage} from './readPage';
import type {Page} from './readPage';
import {findPartRows, listUnpairedRows, readParts} from './readParts';
import type {PartRow} from './readParts';
import type {TextLine} from './types';

export interface PartsPageReading {
  /** True with no `parts` means an iPhone's About page that lists no repairs. */
  isPageRecognized: boolean;
  parts: Part[];
}

const IPHONE_MARKERS = ['iPhone', 'iOS'].map(foldText);

/** Returns the index of the first row after `startIndex` that follows the parts section. */
function findSectionEnd(page: Page, startIndex: number): number | undefined {
  return findFields(page, getPhrases('rowAfterParts')).find(
    ({rowIndex}) => rowIndex > startIndex,
  )?.rowIndex;
}

/** A missing parts section counts only when the rows on both sides of it are shown. */
function isAboutPage(page: Page): boolean {
  const [serialNumber] = findFields(page, getPhrases('serialNumber'));
  return (
    serialNumber !== undefined &&
    findSectionEnd(page, serialNumber.rowIndex) !== undefined &&
    findFields(page, getPhrases('modelRow')).length > 0 &&
    page.rows.some(row =>
      row.foldedWords.some(word => matchesPrefix(word, IPHONE_MARKERS)),
    )
  );
}

function findHeadingIndex({rows}: Page): number {
  return rows.findIndex(row =>
    matchesPrefix(row.foldedText, getPhrases('partsHeading')),
  );
}

/** A heading that wraps is on no single row. */
function hasPartsHeading(page: Page): boolean {
  return (
    findHeadingIndex(page) >= 0 ||
    containsPhrase(page.foldedText, getPhrases('partsHeading'))
  );
}

/** Returns whether a part is listed whose status could not be read. */
function hasUnreadPart(page: Page, rows: PartRow[], parts: Part[]): boolean {
  return rows.some(({name, rowIndex}) => {
    const {text, cells, words} = page.rows[rowIndex];
    // The About page has a "BATTERY" section heading on some iOS versions.
    const isHeading = text === text.toUpperCase();
    const isListRow = cells.length > 1 || words.length <= 2;
    return isListRow && !isHeading && !parts.some(part => part.name === name);
  });
}

/** Returns the statuses in the parts section that are on no listed part's row. */
function findUnpairedStatuses(page: Page, partRows: PartRow[]): PartStatus[] {
  const headingIndex = findHeadingIndex(page);
  if (partRows.length === 0) {
    return [];
  }
  const startIndex =
    headingIndex >= 0 ? headingIndex : Math.max(0, partRows[0].rowIndex - 1);
  return listUnpairedRows(
    page,
    partRows,
    startIndex,
    findSectionEnd(page, startIndex),
  )
    .filter(({text}) => !text.endsWith('.'))
    .flatMap(
      ({words}) =>
        parseStatus(words.slice(-2)) ?? parseStatus(words.slice(-1)) ?? [],
    );
}

export function parsePartsPage(lines: readonly TextLine[]): PartsPageReading {
  const page = readPage(lines);
  const partRows = findPartRows(page);
  const parts = readParts(page, partRows);
  const unpairedStatuses = findUnpairedStatuses(page, partRows);
  const isPartUnread = hasUnreadPart(page, partRows, parts);

  // A part and a status that are both left over mean that the rows are misaligned.
  const isMisaligned = isPartUnread && unpairedStatuses.length > 0;
  const isComplete =
    !isPartUnread && !unpairedStatuses.some(status => isFlaggedPart({status}));
  const hasContent =
    parts.length > 0 || (!hasPartsHeading(page) && isAboutPage(page));
  // An incomplete list may be shown only when it already gives a warning.
  const isPageRecognized = parts.some(isFlaggedPart)
    ? !isMisaligned
    : hasContent && isComplete;
  return {isPageRecognized, parts: isPageRecognized ? parts : []};
}

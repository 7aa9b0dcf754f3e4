import type {Part} from '../inspection/types';
import {getPhrases} from './labels';
import {containsPhrase, foldText, matchesPrefix} from './matchText';
import {findFields, readPage} from './readPage';
import type {Page} from './readPage';
import {findPartRows, readParts} from './readParts';
import type {PartRow} from './readParts';
import type {TextLine} from './types';

export interface PartsPageReading {
  /** True with no `parts` means an iPhone's About page that lists no repairs. */
  isPageRecognized: boolean;
  parts: Part[];
}

const IPHONE_MARKERS = ['iPhone', 'iOS'].map(foldText);

/** The parts section follows the serial number, so the capture must include it. */
function isAboutPage(page: Page): boolean {
  return (
    findFields(page, getPhrases('serialNumber')).length > 0 &&
    findFields(page, getPhrases('modelRow')).length > 0 &&
    page.rows.some(row =>
      row.foldedWords.some(word => matchesPrefix(word, IPHONE_MARKERS)),
    )
  );
}

function hasPartsHeading(page: Page): boolean {
  return (
    containsPhrase(page.foldedText, getPhrases('partsHeading')) ||
    page.rows.some(row =>
      matchesPrefix(row.foldedText, getPhrases('partsHeading')),
    )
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

export function parsePartsPage(lines: readonly TextLine[]): PartsPageReading {
  const page = readPage(lines);
  const partRows = findPartRows(page);
  const parts = readParts(page, partRows);

  // An incomplete list may be shown only when it already gives a warning.
  const hasWarning = parts.some(
    ({status}) => status === 'unknown' || status === 'unverified',
  );
  const isPageRecognized = hasPartsHeading(page)
    ? hasWarning || (parts.length > 0 && !hasUnreadPart(page, partRows, parts))
    : parts.length > 0 || isAboutPage(page);
  return {isPageRecognized, parts: isPageRecognized ? parts : []};
}

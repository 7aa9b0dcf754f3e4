import {createSpacer, stackBlocks} from './blocks';
import type {Block} from './blocks';

/** A page can break between any two rows, but never inside one. */
export interface Section {
  /** Stays with the first row, and repeats on each page that the rows reach. */
  heading?: Block;
  rows: readonly Block[];
}

const SECTION_GAP_PT = 16;

/** Returns the content of each page. A section without rows is left out. */
export function paginateSections(
  sections: readonly Section[],
  pageHeightPt: number,
): Block[] {
  const pages: Block[][] = [[]];
  let usedHeightPt = 0;

  function appendBlock(block: Block): void {
    pages[pages.length - 1].push(block);
    usedHeightPt += block.heightPt;
  }

  for (const {heading = createSpacer(0), rows} of sections) {
    rows.forEach((row, index) => {
      const gap = createSpacer(usedHeightPt > 0 ? SECTION_GAP_PT : 0);
      const block = index === 0 ? stackBlocks([gap, heading, row]) : row;
      if (usedHeightPt > 0 && usedHeightPt + block.heightPt > pageHeightPt) {
        pages.push([]);
        usedHeightPt = 0;
        appendBlock(stackBlocks([heading, row]));
      } else {
        appendBlock(block);
      }
    });
  }
  return pages.map(blocks => stackBlocks(blocks));
}

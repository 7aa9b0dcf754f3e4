/** Distances are multiples of the page's median text height. */
export const PAGE_LAYOUT = {
  maxTiltDeg: 12,
  /** The largest angle that perspective adds to the top or the bottom row. */
  maxConvergenceDeg: 8,
  /** Lines whose centres are within this vertical distance share a row. */
  rowTolerance: 0.8,
  /** Edges within this horizontal distance count as one margin. */
  marginTolerance: 0.5,
  /** Lines on one row that are closer than this are one phrase. */
  maxWordGap: 1,
  /** The largest vertical distance from a label to the value under it. */
  maxStackedDistance: 3,
} as const;

/** The longer side of an image that is passed to text recognition. */
export const MAX_OCR_IMAGE_SIDE_PX = 2800;

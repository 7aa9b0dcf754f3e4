/** A capacity equal to this value passes. */
export const MIN_BATTERY_CAPACITY_PERCENT = 80;

/** The number of minor findings that gives a yellow verdict by itself. */
export const YELLOW_MINOR_FINDING_COUNT = 2;

/** More skipped hardware tests than this rule out a green verdict. */
export const MAX_SKIPPED_TEST_COUNT = 5;

export const DISCOUNT_PER_FINDING_PERCENT = 5;
export const MAX_DISCOUNT_PERCENT = 30;

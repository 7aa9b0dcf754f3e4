export const DATABASE_FILE_NAME = 'onceover.db';

/** The number of saved inspections that Home loads at a time: about two screens. */
export const SUMMARY_PAGE_SIZE = 15;

/** Defers the launch clean-up until after the first render. */
export const LAUNCH_CLEANUP_DELAY_MS = 2_000;

export const DATABASE_FILE_NAME = 'onceover.db';

/** The number of saved inspections that Home loads at a time: about two screens. */
export const SUMMARY_PAGE_SIZE = 15;

/** Keeps the launch clean-up out of the way of the first render. */
export const LAUNCH_CLEANUP_DELAY_MS = 2_000;

/** The longest interval between the two taps of a double tap on both platforms. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

/** The shortest such interval that Android recognises. */
export const MIN_DOUBLE_TAP_INTERVAL_MS = 40;

/** A quicker read or write shows no spinner. */
export const PROGRESS_DELAY_MS = 150;

/** Time without a newly detected button after which the rest are reported as unconfirmed. */
export const BUTTON_TIMEOUT_MS = 20_000;

/** Separates the first haptic pattern from the tap that opened the step. */
export const HAPTIC_START_DELAY_MS = 500;

/** Time from the start of one haptic pattern to the start of the next. */
export const HAPTIC_PATTERN_INTERVAL_MS = 900;

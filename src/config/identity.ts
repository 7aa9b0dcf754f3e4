export const TEXT_RECOGNITION_TIMEOUT_MS = 20_000;

/** The number of camera frames that must contain a barcode before it is accepted. */
export const REQUIRED_BARCODE_READ_COUNT = 2;

/** A dual-SIM phone has two. */
export const MAX_IMEI_COUNT = 2;

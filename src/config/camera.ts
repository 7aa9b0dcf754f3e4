export const CAMERA_START_TIMEOUT_MS = 8000;
export const CAMERA_OPERATION_TIMEOUT_MS = 10_000;

/** The factors that the scanner's zoom button cycles through. */
export const SCANNER_ZOOM_FACTORS = [1, 2, 3] as const;

/** Past the point at which a logical camera switches to a 2× to 5× telephoto. */
export const TELEPHOTO_ZOOM = 6;

/** The magnification of a test photo while the user inspects a detail. */
export const PHOTO_MAGNIFICATION = 3;

import {
  MAX_IMEI_COUNT,
  REQUIRED_BARCODE_READ_COUNT,
} from '../../config/identity';
import {selectValidImeis} from '../imei';

export interface ImeiBarcodeTracker {
  /** Returns every accepted IMEI when this frame adds one, and null otherwise. */
  appendFrame(barcodeValues: readonly string[]): string[] | null;
}

/** Accepts an IMEI only after repeated identical reads, because one can be a misread. */
export function createImeiBarcodeTracker(): ImeiBarcodeTracker {
  const readCounts = new Map<string, number>();
  const acceptedImeis: string[] = [];
  return {
    appendFrame(barcodeValues) {
      const previousCount = acceptedImeis.length;
      for (const imei of new Set(selectValidImeis(barcodeValues))) {
        const readCount = (readCounts.get(imei) ?? 0) + 1;
        readCounts.set(imei, readCount);
        if (
          readCount === REQUIRED_BARCODE_READ_COUNT &&
          acceptedImeis.length < MAX_IMEI_COUNT
        ) {
          acceptedImeis.push(imei);
        }
      }
      return acceptedImeis.length > previousCount ? [...acceptedImeis] : null;
    },
  };
}

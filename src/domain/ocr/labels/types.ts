export const PART_NAMES = [
  'Battery',
  'Display',
  'Camera',
  'Front Camera',
  'Rear Camera',
  'Face ID',
  'Logic Board',
  'Back Glass',
  'Enclosure',
] as const;

export type PartName = (typeof PART_NAMES)[number];

/** The wording of the Settings pages in one language. Case and accents are ignored. */
export interface PageLabels {
  /** Row labels whose percentage is the battery's capacity. */
  capacity: string[];
  /** Capacity labels that are also page titles, and so lie near the status bar. */
  healthTitle: string[];
  /** Row labels that need `capacitySuffix`, since a bare percentage may be the charge. */
  batteryStatus: string[];
  /** The words after the percentage on Android. */
  capacitySuffix: string[];
  cycleCount: string[];
  /** The values of a health row that mean a worn battery. */
  serviceStatus: string[];
  /** Fragments of the degraded, throttled and no-reading notices. */
  serviceNotice: string[];
  batteryMessageHeading: string[];
  /** Fragments of the notice that a part could not be verified as genuine. */
  unknownPartNotice: string[];
  partsHeading: string[];
  /** Android's row for the origin of the battery. */
  batteryPartStatus: string[];
  serialNumber: string[];
  modelRow: string[];
  /** Labels of the About page's rows below the parts section. */
  rowAfterParts: string[];
  /** The explicit status, which counts even beside an unlisted part name. */
  unknownPart: string[];
  /** The remaining lists hold the beginnings of single words in a status. */
  unknownStems: string[];
  unverifiedStems: string[];
  usedStems: string[];
  genuineStems: string[];
  /** Whole words. */
  negations: string[];
  /** The other whole words that occur in a status. */
  statusWords: string[];
  partNames: Record<PartName, string[]>;
}

export const PAPER_SIZES = {
  a4: {widthPt: 595, heightPt: 842},
  letter: {widthPt: 612, heightPt: 792},
} as const;

/** The ISO 3166 regions that use Letter paper, according to Unicode CLDR. */
export const LETTER_COUNTRY_CODES: readonly string[] = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export const WATERMARK_TEXT = 'Made with OnceOver';

/** Longer than Android's own 30 s limit, so that a retry finds its renderer idle. */
export const PDF_RENDER_TIMEOUT_MS = 35_000;

/** At 4 bytes a code point, the name stays below the 255-byte file name limit. */
export const MAX_FILE_TITLE_CODE_POINTS = 48;

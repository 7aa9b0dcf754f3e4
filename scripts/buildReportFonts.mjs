// Writes the Inter subsets that the PDF embeds, with their advance widths.
// Run `node scripts/buildReportFonts.mjs` after changing a font or a range.
import {readFile, writeFile} from 'node:fs/promises';
import {create as parseFont} from 'fontkit';
import subsetFont from 'subset-font';

const FONT_DIRECTORY = new URL('../src/assets/fonts/', import.meta.url);
const FONT_FILES = {regular: 'Inter-Regular.ttf', bold: 'Inter-Bold.ttf'};

const CODE_POINT_RANGES = [
  [0x20, 0x7e], // ASCII
  [0xa0, 0x17f], // Latin-1 and Latin Extended-A
  [0x218, 0x21b], // Romanian
  [0x386, 0x3ce], // Greek
  [0x400, 0x45f], // Cyrillic
  [0x2010, 0x2026], // Punctuation
  [0x202f, 0x202f], // The narrow space in formatted times and prices
  [0x2039, 0x203a], // Single angle quotes, as in Settings paths
  [0x20a0, 0x20bf], // Currency signs
  [0x2212, 0x2212], // Minus
  [0x2264, 0x2265], // Comparison signs
];

const codePoints = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({length: last - first + 1}, (_, offset) => first + offset),
);

async function buildSubset(fileName) {
  const bytes = await readFile(new URL(fileName, FONT_DIRECTORY));
  const font = parseFont(bytes);
  const included = codePoints.filter(code => font.hasGlyphForCodePoint(code));
  const characters = String.fromCodePoint(...included);
  const woff2 = await subsetFont(bytes, characters, {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
  return {
    characters,
    advanceWidths: included.map(
      code => font.glyphForCodePoint(code).advanceWidth,
    ),
    unitsPerEm: font.unitsPerEm,
    woff2Base64: woff2.toString('base64'),
  };
}

const subsets = {};
for (const [weight, fileName] of Object.entries(FONT_FILES)) {
  subsets[weight] = await buildSubset(fileName);
}
await writeFile(
  new URL('reportFonts.json', FONT_DIRECTORY),
  `${JSON.stringify(subsets)}\n`,
);

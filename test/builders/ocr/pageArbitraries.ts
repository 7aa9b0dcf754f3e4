import fc from 'fast-check';
import {calculateLuhnCheckDigit, formatImei} from '../../../src/domain/imei';
import type {TextLine} from '../../../src/domain/ocr';
import {LAYOUTS, layoutPage, transformLines} from './layoutPage';
import type {PageRow} from './layoutPage';
import {PAGE_WORDING} from './pageWording';

const MAX_TILT_DEG = 8;
const MAX_JITTER_PX = 5;

const wording = fc.constantFrom(...PAGE_WORDING);

function generateDigits(count: number) {
  const unit = fc.constantFrom(...'0123456789');
  return fc.string({unit, minLength: count, maxLength: count});
}

function appendCheckDigit(digits: string): string {
  return `${digits}${calculateLuhnCheckDigit(digits)}`;
}

const imei = generateDigits(12).map(digits => appendCheckDigit(`35${digits}`));

/** Lays out, jitters, tilts, scales and shuffles the rows of each page. */
function capturePages<Expected>(
  pages: fc.Arbitrary<{rows: PageRow[]; expected: Expected}>,
) {
  return fc
    .record({
      page: pages,
      layout: fc.constantFrom(...LAYOUTS),
      rowPitch: fc.integer({min: 100, max: 170}),
      tiltTenths: fc.integer({
        min: -10 * MAX_TILT_DEG,
        max: 10 * MAX_TILT_DEG,
      }),
      scalePercent: fc.integer({min: 25, max: 300}),
      jitterPx: fc.array(
        fc.integer({min: -MAX_JITTER_PX, max: MAX_JITTER_PX}),
        {minLength: 17, maxLength: 17},
      ),
    })
    .chain(({page, layout, rowPitch, tiltTenths, scalePercent, jitterPx}) => {
      const jitteredLines = layoutPage(page.rows, layout, rowPitch).map(
        ({text, frame}, index): TextLine => ({
          text,
          frame: {
            ...frame,
            left: frame.left + jitterPx[index % jitterPx.length],
            top: frame.top + jitterPx[(index + 7) % jitterPx.length],
          },
        }),
      );
      const lines = transformLines(
        jitteredLines,
        tiltTenths / 10,
        scalePercent / 100,
      );
      return fc
        .shuffledSubarray(lines, {minLength: lines.length})
        .map(shuffledLines => ({
          lines: shuffledLines,
          expected: page.expected,
        }));
    });
}

export const batteryPages = capturePages(
  fc
    .record({
      text: wording,
      isAndroid: fc.boolean(),
      capacityPercent: fc.option(fc.integer({min: 1, max: 100}), {freq: 4}),
      cycleCount: fc.option(fc.integer({min: 0, max: 2500}), {freq: 4}),
      hasUnknownPartNotice: fc.boolean(),
      hasOptionalRow: fc.array(fc.boolean(), {minLength: 5, maxLength: 5}),
      percentSign: fc.constantFrom('%', ' %'),
    })
    .map(({text, isAndroid, percentSign, hasOptionalRow, ...expected}) => {
      const {capacityPercent, cycleCount} = expected;
      const suffix = isAndroid ? ` ${text.ofOriginal}` : '';
      const selectOptionalRows = (index: number, ...optionalRows: PageRow[]) =>
        hasOptionalRow[index] ? optionalRows : [];
      const rows: PageRow[] = [
        ...(expected.hasUnknownPartNotice ? text.notice : []),
        ...selectOptionalRows(0, ['Battery level', '57%']),
        [
          isAndroid ? text.health : text.capacity,
          capacityPercent === null
            ? '—'
            : `${capacityPercent}${percentSign}${suffix}`,
        ],
        ...selectOptionalRows(1, ['Charge Limit', '85%']),
        ...selectOptionalRows(
          2,
          'The battery is designed to retain',
          '80% of original capacity at',
          '1000',
        ),
        ...(cycleCount === null
          ? selectOptionalRows(3, [text.cycles, '—'])
          : [[text.cycles, String(cycleCount)] as PageRow]),
        ...selectOptionalRows(4, ['First Use', '2023']),
      ];
      return {rows, expected};
    }),
);

const status = fc.constantFrom(...(['genuine', 'unknown', 'used'] as const));

export const partsPages = capturePages(
  fc
    .record({
      text: wording,
      names: fc.subarray(['Battery', 'Display', 'Camera'], {minLength: 1}),
      statuses: fc.tuple(status, status, status),
    })
    .map(({text, names, statuses}) => {
      const parts = names.map((name, index) => ({
        name,
        status: statuses[index],
      }));
      const rows: PageRow[] = [
        ['Model Name', 'iPhone 13'],
        ['Serial Number', 'F4GH7KLMN9'],
        text.partsHeading,
        ...parts.map((part): PageRow => [
          text[part.name.toLowerCase()],
          text[part.status],
        ]),
        ['Network', 'Unknown'],
      ];
      return {rows, expected: {isPageRecognized: true, parts}};
    }),
);

/** The IMSI and the second half of the wrapped EID pass the Luhn check. */
export const imeiPages = capturePages(
  fc
    .record({
      imeis: fc.uniqueArray(imei, {minLength: 0, maxLength: 2}),
      eidStart: generateDigits(15).map(digits => `89${digits}`),
      eidEnd: generateDigits(14).map(appendCheckDigit),
      isEidWrapped: fc.boolean(),
      iccid: generateDigits(17).map(digits => `89${digits}`),
      imsi: generateDigits(11).map(digits => appendCheckDigit(`234${digits}`)),
      format: fc.constantFrom(
        formatImei,
        String,
        (value: string) => `${value} / 01`,
      ),
    })
    .map(({imeis, eidStart, eidEnd, isEidWrapped, iccid, imsi, format}) => {
      const eidRows: PageRow[] = isEidWrapped
        ? [['EID', eidStart], eidEnd]
        : [['EID', eidStart + eidEnd]];
      const rows: PageRow[] = [
        ...eidRows,
        ...imeis.map((value, index): PageRow => [
          index === 0 ? 'IMEI' : 'IMEI2',
          format(value),
        ]),
        ['IMSI', imsi],
        ['ICCID', iccid],
        ['MEID', '35693803564380'],
        ['UPC', '194252707203'],
      ];
      return {rows, expected: imeis};
    }),
);

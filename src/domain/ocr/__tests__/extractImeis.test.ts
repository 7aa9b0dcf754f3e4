import fc from 'fast-check';
import {extractImeis, parseBatteryPage, parsePartsPage} from '..';
import {buildLine, layoutPage} from '../../../../test/builders/ocr/layoutPage';
import {imeiPages} from '../../../../test/builders/ocr/pageArbitraries';

const IMEI = '490154203237518';
const SECOND_IMEI = '356938035643809';

function extractFromRows(rows, layout?) {
  return extractImeis(layoutPage(rows, layout));
}

describe('extractImeis', () => {
  it.each([
    IMEI,
    `${IMEI} / 01`,
    `IMEI ${IMEI} 01`,
    'IME 49 015420 323751 8',
    'IMEl: 49-015420-323751-8',
    'IMEI 1 49 015420 323751 8',
    `IMEI1${IMEI}`,
    `IMEI${IMEI}`,
    `IMEI/MEID ${IMEI}`,
    `IMEI (sim slot 1) ${IMEI}`,
    'IMEI 49 Ol5420 3237S1 8',
  ])('reads "%s"', text => {
    expect(extractFromRows([text])).toEqual([IMEI]);
  });

  it.each([
    ['a wrong check digit', '490154203237519'],
    ['all zeros', 'IMEI 000000000000000'],
    ['an MEID', 'MEID 49015420323751'],
    ['an IMEISV', `IMEI ${IMEI}1`],
    ['a slot number and 14 digits', 'IMEI 1 00000000000009'],
    ['a longer number', `89049032${IMEI}000123456`],
    ['a spaced EID', `89049032004008882 ${IMEI}`],
    ['a serial number', `F4${IMEI}X`],
    ['an IMSI', `IMSI ${IMEI}`],
    ['two ambiguous letters', 'IMEI 4901S4203237S18'],
  ])('reads nothing from %s', (_, text) => {
    expect(extractFromRows([text])).toEqual([]);
  });

  it('reads only the two IMEIs from a box label', () => {
    const rows = [
      `EID 89049032${IMEI}000123456`,
      'ICCID 8944110068256270054',
      'UPC 194252707203',
      `IMEI ${IMEI}`,
      'MEID 49015420323751',
      `IMEI2 ${SECOND_IMEI}`,
    ];
    expect(extractFromRows(rows)).toEqual([IMEI, SECOND_IMEI]);
  });

  it('ignores the second line of a wrapped EID', () => {
    expect(extractFromRows(['EID', '89049032004008882', SECOND_IMEI])).toEqual(
      [],
    );
  });

  it.each(['IMEI', 'IMEI SV'])(
    'does not pair "%s" with the remainder of an EID further down',
    label => {
      expect(
        extractFromRows([
          [label, ''],
          ['698639842595904', ''],
        ]),
      ).toEqual([]);
    },
  );

  it('lists IMEI2 last when the page shows it first', () => {
    const rows = [
      ['IMEI2', SECOND_IMEI],
      ['IMEI', IMEI],
    ];
    expect(extractFromRows(rows, 'stacked')).toEqual([IMEI, SECOND_IMEI]);
  });

  it('reads two IMEIs from one line', () => {
    expect(extractFromRows([`${IMEI} ${SECOND_IMEI}`])).toEqual([
      IMEI,
      SECOND_IMEI,
    ]);
  });

  it('lists a repeated IMEI once', () => {
    expect(extractFromRows([`IMEI ${IMEI}`, IMEI])).toEqual([IMEI]);
  });

  it('joins an IMEI that OCR split into adjacent lines', () => {
    const lines = [
      buildLine('323751 8', 255, 300),
      buildLine('49 015420', 48, 300),
    ];
    expect(extractImeis(lines)).toEqual([IMEI]);
  });

  it('keeps numbers in separate columns apart', () => {
    const lines = [
      buildLine('194252707203', 48, 300),
      buildLine(IMEI, 600, 300),
    ];
    expect(extractImeis(lines)).toEqual([IMEI]);
  });

  it('reads exactly the IMEIs when the page is shuffled, scaled and tilted', () => {
    fc.assert(
      fc.property(imeiPages, ({lines, expected}) => {
        expect(extractImeis(lines)).toEqual(expected);
      }),
      {seed: 1, numRuns: 200},
    );
  });
});

describe('every parser', () => {
  it('reads nothing from arbitrary text and frames', () => {
    const frame = fc.record({
      left: fc.integer(),
      top: fc.integer(),
      width: fc.nat(),
      height: fc.nat(),
    });
    const page = fc.array(
      fc.record({text: fc.string({unit: 'binary'}), frame}),
    );
    fc.assert(
      fc.property(page, lines => {
        expect(extractImeis(lines)).toEqual([]);
        expect(parseBatteryPage(lines).capacityPercent).toBeNull();
        expect(parsePartsPage(lines).isPageRecognized).toBe(false);
      }),
      {seed: 1},
    );
  });
});

import fc from 'fast-check';
import {parsePartsPage} from '..';
import {LAYOUTS, layoutPage} from '../../../../test/builders/ocr/layoutPage';
import {partsPages} from '../../../../test/builders/ocr/pageArbitraries';

const HEADING = 'PARTS AND SERVICE HISTORY';
const ABOUT_ROWS = [
  ['iOS Version', '18.2'],
  ['Model Name', 'iPhone 13'],
  ['Serial Number', 'F4GH7KLMN9'],
];
const NOT_RECOGNIZED = {isPageRecognized: false, parts: []};

function parseRows(rows, layout?) {
  return parsePartsPage(layoutPage(rows, layout));
}

describe('a part row', () => {
  it.each([
    ['Battery:', 'Used', 'Battery', 'used'],
    ['Display:', 'Unknown', 'Display', 'unknown'],
    ['Display', 'A Unknovvn Part >', 'Display', 'unknown'],
    ['Battery', 'Genuine Apple Part', 'Battery', 'genuine'],
    ['Battery', 'Non-genuine', 'Battery', 'unknown'],
    ['Batería', 'No original', 'Battery', 'unknown'],
    ['Logic Board', 'Unverified', 'Logic Board', 'unverified'],
    ['Face ID', 'Finish Repair', 'Face ID', 'unverified'],
    ['Cámara frontal', 'Pieza desconocida', 'Front Camera', 'unknown'],
    ['Part status', 'Original', 'Battery', 'genuine'],
    ['Part status', 'Replaced', 'Battery', 'unverified'],
  ])('reads "%s" "%s" in every layout', (label, value, name, status) => {
    for (const layout of LAYOUTS) {
      expect(parseRows([[label, value]], layout).parts).toEqual([
        {name, status},
      ]);
    }
  });

  it.each([
    ['Network:', 'Unknown'],
    ['Battery', 'Usage'],
    ['Screen', 'Used for 3 hours'],
  ])('does not take "%s" "%s" for a part', (label, value) => {
    expect(parseRows([[label, value]])).toEqual(NOT_RECOGNIZED);
  });

  it('separates a name from the status that it touches', () => {
    expect(parseRows([HEADING, 'DisplayUnknown']).parts).toEqual([
      {name: 'Display', status: 'unknown'},
    ]);
  });

  it('keeps an unknown part whose name is not listed', () => {
    const {parts} = parseRows([
      HEADING,
      ['Battery', 'Genuine'],
      ['Taptic Engine', 'Unknown Part'],
    ]);
    expect(parts).toContainEqual({name: 'Other part', status: 'unknown'});
  });

  it('does not give a part the status of the row under it', () => {
    const rows = [HEADING, ['Battery', ''], ['Display', 'Genuine Apple Part']];
    expect(parsePartsPage(layoutPage(rows, 'sideBySide', 100))).toEqual(
      NOT_RECOGNIZED,
    );
  });

  it('counts a part once when a notice names it too', () => {
    const {parts} = parseRows([
      HEADING,
      ['Display', 'Unknown Part'],
      'Unable to verify this iPhone has a genuine',
      'Apple display.',
    ]);
    expect(parts).toEqual([{name: 'Display', status: 'unknown'}]);
  });
});

describe('the page', () => {
  it('is recognized without parts when it is an About page that has no parts section', () => {
    const reading = parseRows([...ABOUT_ROWS, 'Coverage', ['Songs', '0']]);
    expect(reading).toEqual({isPageRecognized: true, parts: []});
  });

  it('ignores the BATTERY section heading of the About page', () => {
    const reading = parseRows([
      HEADING,
      ['Display', 'Genuine'],
      'BATTERY',
      ['Cycle Count', '12'],
    ]);
    expect(reading.isPageRecognized).toBe(true);
  });

  it.each([
    ['it is blank', []],
    ['it is unrelated', ['Flat white 3.80', 'Unknown artist']],
    [
      'it shows only the SIM rows',
      [
        ['IMEI', '49 015420 323751 8'],
        ['Network', 'Unknown'],
      ],
    ],
    [
      'it is an Android About page',
      [
        ['Model name', 'Galaxy S23'],
        ['Serial number', 'R5CT10'],
      ],
    ],
    [
      'the parts are on a sub-page',
      [...ABOUT_ROWS, ['Parts & Service History', '>']],
    ],
    ['it ends at the serial number', ABOUT_ROWS],
    ['it ends at the coverage row', [...ABOUT_ROWS, 'Coverage Expired']],
    [
      'an unlisted part is "Unknown"',
      [HEADING, ['Battery', 'Genuine'], ['Taptic Engine', 'Unknown']],
    ],
    [
      'the name of an unverified part was not recognized',
      [HEADING, ['Battery', 'Genuine'], ['', 'Unverified']],
    ],
    [
      'the heading is cropped and a status is unreadable',
      [
        ['Battery', 'Genuine'],
        ['Display', 'Urkrxwr'],
      ],
    ],
    [
      'each status is one row above its part',
      [HEADING, ['', 'Genuine'], ['Battery', 'Unknown'], ['Display', '']],
    ],
    [
      'a status is unreadable',
      [HEADING, ['Battery', 'Genuine'], ['Display', 'Urkrxwr']],
    ],
  ])('is not recognized when %s', (_, rows) => {
    expect(parseRows(rows)).toEqual(NOT_RECOGNIZED);
  });

  it('is read exactly in seven languages when shuffled, scaled and tilted', () => {
    fc.assert(
      fc.property(partsPages, ({lines, expected}) => {
        expect(parsePartsPage(lines)).toEqual(expected);
      }),
      {seed: 1, numRuns: 200},
    );
  });
});

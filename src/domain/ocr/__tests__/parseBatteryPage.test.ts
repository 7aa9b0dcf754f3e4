import fc from 'fast-check';
import {parseBatteryPage} from '..';
import {
  buildLine,
  LAYOUTS,
  layoutPage,
  transformLines,
} from '../../../../test/builders/ocr/layoutPage';
import {batteryPages} from '../../../../test/builders/ocr/pageArbitraries';

const FOOTER = [
  'The battery is designed to retain 80% of its',
  'capacity at 1000 cycles.',
];
const UNKNOWN_PART_NOTICE = [
  'Important Battery Message',
  'Unable to verify this iPhone has a genuine',
  'Apple battery.',
];

function parseRows(rows, layout?) {
  return parseBatteryPage(layoutPage(rows, layout));
}

describe('the capacity', () => {
  it.each(LAYOUTS)(
    'is the labelled row, not the status bar or footer, when %s',
    layout => {
      const reading = parseRows(
        [['Maximum Capacity', '76%'], ...FOOTER],
        layout,
      );
      expect(reading.capacityPercent).toBe(76);
    },
  );

  it('is paired when all labels are returned before all values', () => {
    const reading = parseBatteryPage([
      buildLine('Maximum Capacity', 48, 300),
      buildLine('Cycle Count', 48, 430),
      buildLine('91', 1080, 430),
      buildLine('76%', 1060, 300),
    ]);
    expect(reading).toMatchObject({capacityPercent: 76, cycleCount: 91});
  });

  it('is not the next row when a tilt puts that value level with the label', () => {
    const lines = layoutPage([
      ['Maximum Capacity', '76%'],
      ['Charge Limit', '80%'],
      ...FOOTER,
    ]);
    expect(parseBatteryPage(transformLines(lines, -8)).capacityPercent).toBe(
      76,
    );
  });

  it('is not the status bar when the label has no value', () => {
    const lines = [
      buildLine('93%', 1010, 50),
      buildLine('Maximum Capacity', 48, 160),
    ];
    expect(parseBatteryPage(lines).capacityPercent).toBeNull();
  });

  it.each([
    ['Maximum Capacity', '76 %', 76],
    ['Maximum Capacity', '76\u202f%', 76],
    ['Maxirnum Capaclty', '76%', 76],
    ['MAXIMUM CAPACITY:', '８５％', 85],
    ['Maximum Capacity', '1OO%', 100],
    ['Maximum Capacity', '9%', 9],
    ['Maximum Capacity', '76% >', 76],
    ['Battery health', '95%', 95],
    ['Health', '87% of original capacity', 87],
    ['Estado de la batería', '87% de la capacidad original', 87],
  ])('reads "%s" "%s"', (label, value, expected) => {
    expect(parseRows([[label, value]], 'merged').capacityPercent).toBe(
      expected,
    );
  });

  it.each([
    ['Maximum Capacity', '—'],
    ['Maximum Capacity', '0%'],
    ['Maximum Capacity', '176%'],
    ['Maximum Capacity', '10'],
    ['Maximum Capacity', '7 6%'],
    ['Maximum Capacity', 'B5%'],
    ['Maximum Capacity', 'S 5%'],
    ['Maximum Capacity', 'of 80% is normal'],
    ['Battery level', '57%'],
    ['Charge Limit', '80%'],
    ['Estado de la batería', '57%'],
    ['Battery capacity', '4000 mAh'],
    ['Health', '90% lifetime remaining'],
    ['Capacità massima prestazioni', '80%'],
  ])('is not read from "%s" "%s"', (label, value) => {
    const readings = LAYOUTS.map(
      layout => parseRows([[label, value], ...FOOTER], layout).capacityPercent,
    );
    expect(readings).toEqual([null, null, null]);
  });

  it('is not read when two rows disagree', () => {
    const reading = parseRows([
      ['Maximum Capacity', '76%'],
      ['Battery Health', '91%'],
    ]);
    expect(reading.capacityPercent).toBeNull();
  });
});

describe('the cycle count', () => {
  it.each([
    ['0', 0],
    ['912', 912],
    ['1,024', 1024],
    ['1.024', 1024],
    ['1 024', 1024],
    ['91 2', null],
    ['76%', null],
    ['—', null],
  ])('reads "%s" as %s', (value, expected) => {
    expect(parseRows([['Cycle Count', value], ...FOOTER]).cycleCount).toBe(
      expected,
    );
  });
});

describe('notices', () => {
  it.each([
    ['—', null],
    ['100%', 100],
  ])(
    'reports an unknown part beside a capacity of %s',
    (value, capacityPercent) => {
      expect(
        parseRows([
          ...UNKNOWN_PART_NOTICE,
          ['Maximum Capacity', value],
          ...FOOTER,
        ]),
      ).toEqual({
        capacityPercent,
        cycleCount: null,
        hasUnknownPartNotice: true,
        hasServiceNotice: false,
      });
    },
  );

  it('reports an "Unknown Part" row on the battery page', () => {
    const reading = parseRows(['Unknown Part', ['Maximum Capacity', '100%']]);
    expect(reading.hasUnknownPartNotice).toBe(true);
  });

  it.each([
    [['Unable to verify this iPhone has a genuine', 'Apple display.']],
    [
      [
        'PARTS AND SERVICE HISTORY',
        ['Battery', 'Genuine Apple Part'],
        ['Display', 'Unknown Part'],
      ],
    ],
    [['Your battery is currently supporting', 'normal peak performance.']],
  ])('reports nothing for %j', rows => {
    expect(parseRows(rows)).toMatchObject({
      hasUnknownPartNotice: false,
      hasServiceNotice: false,
    });
  });

  it.each([
    [['Your battery’s health is significantly', 'degraded.']],
    [
      [
        'Performance management has been applied',
        'to help prevent this from happening again.',
      ],
    ],
    [['This iPhone is unable to determine battery', 'health.']],
    [['Important Battery Message']],
    [[['Battery Health & Charging', 'Service']]],
    [['Der Zustand deiner Batterie hat sich', 'deutlich verschlechtert.']],
  ])('reports a service notice for %j', rows => {
    expect(parseRows(rows)).toMatchObject({
      hasUnknownPartNotice: false,
      hasServiceNotice: true,
    });
  });
});

describe('any page', () => {
  it('reads nothing from a blank image', () => {
    expect(parseBatteryPage([])).toEqual({
      capacityPercent: null,
      cycleCount: null,
      hasUnknownPartNotice: false,
      hasServiceNotice: false,
    });
  });

  it('is read exactly in seven languages when shuffled, scaled and tilted', () => {
    fc.assert(
      fc.property(batteryPages, ({lines, expected}) => {
        expect(parseBatteryPage(lines)).toMatchObject(expected);
      }),
      {seed: 1, numRuns: 200},
    );
  });

  it('never gives an incorrect number when OCR misses a line', () => {
    fc.assert(
      fc.property(batteryPages, ({lines, expected}) => {
        const {capacityPercent, cycleCount} = parseBatteryPage(lines.slice(1));
        expect([null, expected.capacityPercent]).toContain(capacityPercent);
        expect([null, expected.cycleCount]).toContain(cycleCount);
      }),
      {seed: 2, numRuns: 200},
    );
  });
});

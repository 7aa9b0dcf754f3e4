import {parseBatteryPage} from '..';
import {
  buildLine,
  convergeLines,
  layoutPage,
} from '../../../../test/builders/ocr/layoutPage';

const TITLE_BESIDE_CHARGE = [
  buildLine('Battery Health', 400, 60),
  buildLine('93%', 1010, 50),
];

it.each([0.2, -0.2])(
  'pairs the top and bottom rows when perspective converges them by %s',
  ratio => {
    const lines = layoutPage([
      ['Maximum Capacity', '76%'],
      ...Array(8).fill(['First Use', 'June 2023']),
      ['Cycle Count', '912'],
    ]);
    expect(parseBatteryPage(convergeLines(lines, ratio))).toMatchObject({
      capacityPercent: 76,
      cycleCount: 912,
    });
  },
);

it('reads the percentage under a "Normal" rating', () => {
  const lines = [
    buildLine('Battery capacity', 48, 300),
    buildLine('Normal', 950, 300),
    buildLine('91%', 48, 370),
  ];
  expect(parseBatteryPage(lines).capacityPercent).toBe(91);
});

it('reads the health row beside a rated capacity', () => {
  const lines = layoutPage([
    ['Battery capacity', '4,000 mAh (typical)'],
    ['Battery health', '88%'],
  ]);
  expect(parseBatteryPage(lines).capacityPercent).toBe(88);
});

it.each(['sideBySide', 'merged', 'stacked'] as const)(
  'does not read a percentage under a dash when %s',
  layout => {
    const lines = [
      ...layoutPage([['Maximum Capacity', '—']], layout),
      buildLine('80%', 48, 300, 34),
    ];
    expect(parseBatteryPage(lines).capacityPercent).toBeNull();
  },
);

it.each(['Maximum Capacity', '76%'])(
  'does not read the charge beside the title when only "%s" remains of the capacity row',
  text => {
    const lines = [...TITLE_BESIDE_CHARGE, buildLine(text, 48, 400)];
    expect(parseBatteryPage(lines).capacityPercent).toBeNull();
  },
);

it('does not read a charge limit that is level with the row above its label', () => {
  const lines = layoutPage([
    ['Battery Health', '80%'],
    ['Charging', ''],
  ]);
  expect(parseBatteryPage(lines).capacityPercent).toBeNull();
});

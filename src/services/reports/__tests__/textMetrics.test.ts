import fc from 'fast-check';
import {measureText, wrapText} from '../layout/textMetrics';

const FONT = {sizePt: 10, weight: 'regular'};
const MAX_WIDTH_PT = 120;
const ROUNDING_PT = 1e-6;
const anyText = fc.string({unit: 'grapheme', maxLength: 200, size: 'max'});

describe('wrapText', () => {
  it('breaks at spaces', () => {
    expect(
      wrapText('The battery is worn and needs replacing', FONT, MAX_WIDTH_PT),
    ).toEqual(['The battery is worn and', 'needs replacing']);
  });

  it('never splits an emoji sequence', () => {
    const family = '👨‍👩‍👧';

    expect(wrapText(family.repeat(3), FONT, 20)).toEqual([
      family,
      family,
      family,
    ]);
  });

  it('loses no character', () => {
    const removeSpaces = text => text.replace(/[ \t\r\n]/g, '');
    fc.assert(
      fc.property(anyText, text => {
        const lines = wrapText(text, FONT, MAX_WIDTH_PT);
        expect(removeSpaces(lines.join(''))).toBe(removeSpaces(text));
      }),
      {seed: 1},
    );
  });

  it('keeps each line within the width', () => {
    fc.assert(
      fc.property(anyText, text =>
        wrapText(text, FONT, MAX_WIDTH_PT).every(
          line => measureText(line, FONT) <= MAX_WIDTH_PT + ROUNDING_PT,
        ),
      ),
      {seed: 1},
    );
  });
});

import {normalizeDigits} from '../normalizeDigits';

describe('normalizeDigits', () => {
  it.each([
    ['full-width', '０１９'],
    ['Arabic-Indic', '٠١٩'],
    ['Persian', '۰۱۹'],
    ['Devanagari', '०१९'],
    ['Bengali', '০১৯'],
    ['Thai', '๐๑๙'],
    ['Myanmar', '၀၁၉'],
  ])('converts %s digits', (_script, digits) => {
    expect(normalizeDigits(digits)).toBe('019');
  });

  it('converts typographic spaces and dashes', () => {
    expect(normalizeDigits('1\u00a02\u202f3\u20134')).toBe('1 2 3-4');
  });

  it('removes bidirectional marks', () => {
    expect(normalizeDigits('\u202a123\u202c')).toBe('123');
  });

  it('keeps the letters of other scripts', () => {
    expect(normalizeDigits('बैटरी')).toBe('बैटरी');
  });
});

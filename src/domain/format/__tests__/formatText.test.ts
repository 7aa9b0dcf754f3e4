import {preventNumberBreaks} from '../formatText';

describe('preventNumberBreaks', () => {
  it.each([
    ['Speaker 15 dB and more', 'Speaker 15_dB and more'],
    ['accurate to 20 m in 30 s', 'accurate to 20_m in 30_s'],
    ['Compared with 49 015420 323751 8.', 'Compared with 49_015420_323751_8.'],
    ['10 Jan 2027 · 8 min 40 s', '10 Jan 2027 · 8_min_40_s'],
    ['3 stuck pixels', '3 stuck pixels'],
  ])('formats "%s" as "%s"', (text, expected) => {
    expect(preventNumberBreaks(text).replaceAll('\u00a0', '_')).toBe(expected);
  });
});

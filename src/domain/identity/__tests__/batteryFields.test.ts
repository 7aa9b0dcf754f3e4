import fc from 'fast-check';
import {parseCapacity, parseCycleCount} from '..';

describe('parseCapacity', () => {
  it.each(['76', '76%', '76 %', ' 76\u00a0% ', '%76', '７６％', '٧٦٪'])(
    'reads %j as 76',
    input => {
      expect(parseCapacity(input)).toEqual({status: 'valid', value: 76});
    },
  );

  it('reads empty input as no capacity', () => {
    expect(parseCapacity(' ')).toEqual({status: 'valid', value: null});
  });

  it.each(['0.76', '7 6', '76 mAh', '1e2', '0x10'])('refuses %j', input => {
    expect(parseCapacity(input).status).toBe('invalid');
  });

  it('accepts exactly the integers from 1 to 100', () => {
    fc.assert(
      fc.property(fc.integer({min: -50, max: 150}), value => {
        expect(parseCapacity(`${value}%`).status).toBe(
          value >= 1 && value <= 100 ? 'valid' : 'invalid',
        );
      }),
      {seed: 1, examples: [[0], [1], [100], [101]]},
    );
  });
});

describe('parseCycleCount', () => {
  it.each(['1024', '1,024', '1.024', '1 024'])('reads %j as 1024', input => {
    expect(parseCycleCount(input)).toEqual({status: 'valid', value: 1024});
  });

  it('accepts zero', () => {
    expect(parseCycleCount('0')).toEqual({status: 'valid', value: 0});
  });

  it.each(['-1', '10000', '12.5', 'many'])('refuses %j', input => {
    expect(parseCycleCount(input).status).toBe('invalid');
  });
});

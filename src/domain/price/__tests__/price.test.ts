import fc from 'fast-check';
import {formatPrice, getCurrencySymbol, parsePrice} from '..';

describe('parsePrice', () => {
  describe.each(['en-US', 'de-DE', 'fr-FR', 'en-IN'])('in %s', locale => {
    it.each([
      ['420', 420],
      ['0', 0],
      ['$420', 420],
      ['420 €', 420],
      ['R$ 420', 420],
      ['420 EUR', 420],
      ['Rs. 420/-', 420],
      ['420,- €', 420],
      ['420,5', 420.5],
      ['420.50', 420.5],
      ['420.', 420],
      ['.5', 0.5],
      ['1.200,50', 1200.5],
      ['1,200.50', 1200.5],
      ['1 200', 1200],
      ['1\u202f200,50', 1200.5],
      ['1’200', 1200],
      ['1,00,000', 100_000],
      ['４２０', 420],
      ['١٬٢٠٠٫٥', 1200.5],
    ])('reads %j as %d', (input, amount) => {
      expect(parsePrice(input, locale)).toEqual({status: 'valid', amount});
    });
  });

  it.each(['', '  '])('reads %j as no price', input => {
    expect(parsePrice(input, 'en-US')).toEqual({status: 'valid', amount: null});
  });

  it.each([
    ['1,200', 'en-US'],
    ['1.200', 'de-DE'],
    ['1.200', 'es-ES'],
    ['1.200', 'de-AT'],
    ['1.200', 'pt-PT'],
    ['1,200', 'ar-SA'],
  ])('reads %j as grouped thousands in %s', (input, locale) => {
    expect(parsePrice(input, locale)).toEqual({status: 'valid', amount: 1200});
  });

  it.each([
    ['1.200', 'en-US'],
    ['1,200', 'de-DE'],
    ['1,200', 'fr-FR'],
    ['0,500', 'en-US'],
    ['1200,500', 'en-US'],
    ['1,200,50', 'en-US'],
    ['400 45', 'en-US'],
    ['1.2.3', 'en-US'],
  ])('refuses %j as ambiguous in %s', (input, locale) => {
    expect(parsePrice(input, locale)).toMatchObject({reason: 'ambiguous'});
  });

  it.each(['-5', '\u22125', '5-', '(5)', '-$5', '$-5'])(
    'refuses %j as negative',
    input => {
      expect(parsePrice(input, 'en-US')).toMatchObject({reason: 'negative'});
    },
  );

  it.each(['free', '$', '4k', '4k€', '1e3', '400-450', 'max 400', '0x10'])(
    'refuses %j as text',
    input => {
      expect(parsePrice(input, 'en-US')).toMatchObject({reason: 'text'});
    },
  );

  it.each(['100000.01', '1,000,000', '9'.repeat(400)])(
    'refuses an amount over 100,000 (case %#)',
    input => {
      expect(parsePrice(input, 'en-US')).toMatchObject({reason: 'tooLarge'});
    },
  );

  it('reads back every price that formatPrice writes', () => {
    const region = fc.constantFrom(
      ['USD', 'en-US'],
      ['EUR', 'de-DE'],
      ['EUR', 'de-AT'],
      ['EUR', 'fr-FR'],
      ['INR', 'en-IN'],
      ['CHF', 'de-CH'],
      ['BRL', 'pt-BR'],
      ['SEK', 'sv-SE'],
      ['JPY', 'ja-JP'],
    );
    const price = fc.oneof(
      fc.nat(100_000),
      fc.nat(10_000_000).map(cents => cents / 100),
    );
    fc.assert(
      fc.property(price, region, (amount, [currencyCode, locale]) => {
        const text = formatPrice(amount, currencyCode, locale);
        expect(parsePrice(text, locale)).toEqual({status: 'valid', amount});
      }),
      {seed: 1, numRuns: 300},
    );
  });

  it('never returns an amount outside 0 to 100,000', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[\d.,$ -]{1,10}$/), input => {
        const {amount} = parsePrice(input, 'en-US');
        expect(amount ?? 0).toBeGreaterThanOrEqual(0);
        expect(amount ?? 0).toBeLessThanOrEqual(100_000);
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

describe('formatPrice', () => {
  it('omits the decimals of a whole amount', () => {
    expect(formatPrice(1200, 'USD', 'en-US')).toBe('$1,200');
  });

  it('writes two decimals otherwise', () => {
    expect(formatPrice(420.5, 'EUR', 'de-DE')).toBe('420,50\u00a0€');
  });
});

describe('getCurrencySymbol', () => {
  it.each([
    ['USD', 'en-US', '$'],
    ['EUR', 'de-DE', '€'],
    ['INR', 'en-IN', '₹'],
  ])('returns the symbol of %s in %s', (currencyCode, locale, symbol) => {
    expect(getCurrencySymbol(currencyCode, locale)).toBe(symbol);
  });
});

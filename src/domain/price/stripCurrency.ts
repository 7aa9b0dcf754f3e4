const SYMBOLS = '[$¢£¤¥֏৳฿\\u20a0-\\u20c0﷼￥￦円元원]';

/** A closed list, so that other words beside a number (`4k`, `max 400`) are refused. */
const NAMES = [
  'aed ars aud bdt bgn brl cad chf clp cny cop czk dkk egp eur gbp ghs hkd huf',
  'idr ils inr jpy kes krw lkr mad mxn myr ngn nok nzd pen php pkr pln qar ron',
  'rub sar sek sgd thb try twd uah usd vnd zar',
  'dollars? euros? pounds? rupees? fr ft kč kr ksh lei r rm rp rs tl zł грн руб',
]
  .join(' ')
  .replace(/ /g, '|');

const NAME = `(?:${NAMES})\\.?(?![a-z])`;
/** Only a leading symbol takes a country prefix (`US$`): `4k€` is not 4. */
const LEADING_CURRENCY = new RegExp(`^(?:[a-z]{0,2}${SYMBOLS}|${NAME})`, 'i');
const TRAILING_CURRENCY = new RegExp(`(?:${SYMBOLS}|${NAME})$`, 'i');

/** Removes one currency symbol or name from each end of `text`. */
export function stripCurrency(text: string): string {
  return text
    .replace(LEADING_CURRENCY, '')
    .replace(TRAILING_CURRENCY, '')
    .trim();
}

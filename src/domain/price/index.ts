export {formatPrice, getCurrencySymbol} from './formatPrice';
export {describePriceError, parsePrice} from './parsePrice';
export type {PriceErrorReason, PriceParseResult} from './parsePrice';

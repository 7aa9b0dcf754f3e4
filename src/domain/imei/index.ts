export {formatImei} from './formatImei';
export {calculateLuhnCheckDigit} from './luhn';
export {
  describeImeiError,
  IMEI_DIGIT_COUNT,
  parseImei,
  selectValidImeis,
} from './parseImei';
export type {ImeiParseResult, InvalidImei} from './parseImei';

export {
  createBatteryAnswer,
  gradeBattery,
  isCapacityLow,
} from './batteryAnswer';
export type {BatteryReading} from './batteryAnswer';
export {parseCapacity, parseCycleCount} from './batteryFields';
export type {IntegerParseResult} from './batteryFields';
export {compareImeis, createImeiAnswer} from './imeiAnswer';
export type {ImeiComparison} from './imeiAnswer';
export {createImeiBarcodeTracker} from './imeiBarcodeTracker';
export {createLockAnswer} from './lockAnswer';
export type {LockKind, LockResult} from './lockAnswer';
export {createPartsAnswer, isFlaggedPart} from './partsAnswer';
export type {Provenance} from './provenance';
export {createSkippedAnswer} from './skippedAnswer';

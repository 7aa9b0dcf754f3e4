export {extractImeis} from './extractImeis';
export {PART_NAMES} from './labels/types';
export {parseBatteryPage} from './parseBatteryPage';
export type {BatteryPageReading} from './parseBatteryPage';
export {parsePartsPage} from './parsePartsPage';
export type {PartsPageReading} from './parsePartsPage';
export type {Frame, TextLine} from './types';

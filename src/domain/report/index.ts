export {buildChecklist} from './buildChecklist';
export {formatStorage, getSettingsImeis} from './buildDetails';
export {buildReportModel} from './buildReportModel';
export type * from './types';

export {buildChecklist} from './buildChecklist';
export {formatStorage, getSettingsImeis} from './buildDetails';
export {buildReportModel} from './buildReportModel';
export {listRecordedChecklistItems} from './listRecordedChecklistItems';
export type * from './types';

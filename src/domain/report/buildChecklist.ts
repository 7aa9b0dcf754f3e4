import {getAnswerSummary} from '../checklist/answerSummaries';
import {
  CHECKLIST_ITEMS,
  CHECKLIST_TITLES,
  getChecklistResult,
  isGuidanceOnly,
} from '../checklist/checklistItems';
import {RESULT_LABELS} from '../inspection/results';
import type {InspectionRecord} from '../inspection/types';
import {isUnverified} from '../verdict';
import type {ReportChecklist} from './types';

export function buildChecklist({
  inspection,
  checklistAnswers,
}: InspectionRecord): ReportChecklist {
  const isSaved = inspection.status === 'saved';
  const items = CHECKLIST_ITEMS.map(({key, title}) => {
    const result = getChecklistResult(checklistAnswers, key);
    return {
      key,
      title,
      result,
      resultLabel:
        result === 'pending' && !isSaved ? 'To do' : RESULT_LABELS[result],
      caption: getAnswerSummary(key, result),
    };
  });
  return {
    title: CHECKLIST_TITLES[inspection.mode],
    items,
    answeredCount: items.filter(item => !isUnverified(item.result)).length,
    answerableCount: items.filter(item => !isGuidanceOnly(item.key, inspection))
      .length,
  };
}

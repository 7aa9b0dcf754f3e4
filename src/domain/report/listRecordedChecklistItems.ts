import {RESULT_LABELS} from '../inspection/results';
import type {ReportChecklist, ReportChecklistItem} from './types';

/**
 * Returns the items for a read-only report, where a pending item is no longer
 * a task. The checklist is optional, so the list is empty without an answer.
 */
export function listRecordedChecklistItems({
  items,
  answeredCount,
}: ReportChecklist): ReportChecklistItem[] {
  if (answeredCount === 0) {
    return [];
  }
  return items.map(item =>
    item.result === 'pending'
      ? {...item, resultLabel: RESULT_LABELS.pending, caption: ''}
      : item,
  );
}

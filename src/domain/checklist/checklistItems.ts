import type {
  ChecklistAnswer,
  ChecklistKey,
  Inspection,
  InspectionMode,
  InspectionRecord,
} from '../inspection/types';

export interface ChecklistItem {
  key: ChecklistKey;
  title: string;
  /** The severity of a `fail` answer. */
  failSeverity: 'critical' | 'minor' | 'informational';
}

export const CHECKLIST_ITEMS: readonly ChecklistItem[] = [
  {key: 'listingMatch', title: 'Model and storage', failSeverity: 'critical'},
  {
    key: 'deviceManagement',
    title: 'Company or finance lock',
    failSeverity: 'critical',
  },
  {key: 'imeiBlacklist', title: 'IMEI blacklist', failSeverity: 'critical'},
  {key: 'voiceCall', title: 'Phone call', failSeverity: 'minor'},
  {key: 'wiredCharging', title: 'Cable charging', failSeverity: 'minor'},
  {
    key: 'physicalCondition',
    title: 'Physical condition',
    failSeverity: 'minor',
  },
  {
    key: 'proofOfPurchase',
    title: 'Proof of purchase',
    failSeverity: 'informational',
  },
  {
    key: 'eraseAndActivate',
    title: 'Erase and activate',
    failSeverity: 'critical',
  },
];

export const CHECKLIST_TITLES: Record<InspectionMode, string> = {
  buying: 'Before you pay',
  own: 'Before you sell',
};

export function getChecklistIndex(key: ChecklistKey): number {
  return CHECKLIST_ITEMS.findIndex(item => item.key === key);
}

export function getChecklistItem(key: ChecklistKey): ChecklistItem {
  return CHECKLIST_ITEMS[getChecklistIndex(key)];
}

/** Returns the first unanswered item, counting from the one after `afterKey`. */
export function getNextPendingItemKey(
  answers: readonly ChecklistAnswer[],
  afterKey?: ChecklistKey,
): ChecklistKey | null {
  const startIndex = afterKey ? getChecklistIndex(afterKey) + 1 : 0;
  const pendingItem = CHECKLIST_ITEMS.slice(startIndex).find(
    ({key}) => getChecklistResult(answers, key) === 'pending',
  );
  return pendingItem?.key ?? null;
}

export function getChecklistResult(
  answers: readonly ChecklistAnswer[],
  key: ChecklistKey,
): ChecklistAnswer['result'] | 'pending' {
  return answers.find(answer => answer.key === key)?.result ?? 'pending';
}

/** Erasing the phone that runs the app removes the app, so no answer can follow. */
export function isGuidanceOnly(
  key: ChecklistKey,
  inspection: Inspection,
): boolean {
  return key === 'eraseAndActivate' && inspection.target === 'thisPhone';
}

/** Returns the answerable critical items that are skipped or unanswered. */
export function getOpenCriticalItems(
  record: InspectionRecord,
): ChecklistItem[] {
  return CHECKLIST_ITEMS.filter(({key, failSeverity}) => {
    const result = getChecklistResult(record.checklistAnswers, key);
    return (
      failSeverity === 'critical' &&
      !isGuidanceOnly(key, record.inspection) &&
      (result === 'pending' || result === 'skipped')
    );
  });
}

export function isChecklistKey(key: string): key is ChecklistKey {
  return CHECKLIST_ITEMS.some(item => item.key === key);
}

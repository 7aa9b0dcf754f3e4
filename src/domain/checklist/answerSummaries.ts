import type {CheckResult, ChecklistKey} from '../inspection/types';

type AnswerSummaries = Record<'pending' | 'pass' | 'fail', string> & {
  warn?: string;
};

const ANSWER_SUMMARIES: Record<ChecklistKey, AnswerSummaries> = {
  listingMatch: {
    pending: 'Compare it with the listing',
    pass: 'As advertised',
    warn: 'Less storage than advertised',
    fail: 'Not the advertised phone',
  },
  deviceManagement: {
    pending: 'Look for remote management',
    pass: 'None found',
    fail: 'Controlled by a company or lender',
  },
  imeiBlacklist: {
    pending: 'Look up the IMEI online',
    pass: 'Clear when looked up',
    fail: 'Listed as lost, stolen or unpaid',
  },
  voiceCall: {
    pending: 'Make a short call',
    pass: 'Earpiece and ear sensor work',
    fail: 'The call did not work properly',
  },
  wiredCharging: {
    pending: 'Plug in a cable',
    pass: 'Charges by cable',
    fail: 'Does not charge by cable',
  },
  physicalCondition: {
    pending: 'Look for cracks and swelling',
    pass: 'No damage seen',
    fail: 'Damage seen',
  },
  proofOfPurchase: {
    pending: 'See the receipt',
    pass: 'Shown',
    fail: 'Not shown',
  },
  eraseAndActivate: {
    pending: 'Do this one last',
    pass: 'Erased and activated',
    fail: 'Not erased and activated',
  },
};

/** Returns what `result` established or, without an answer, what to do. */
export function getAnswerSummary(
  key: ChecklistKey,
  result: CheckResult,
): string {
  const summaries: AnswerSummaries & Partial<Record<CheckResult, string>> =
    ANSWER_SUMMARIES[key];
  return summaries[result] ?? summaries.pending;
}

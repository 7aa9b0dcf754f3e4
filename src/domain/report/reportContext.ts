import {formatPrice} from '../price';
import {CHECKS} from '../inspection/checks';
import {getCheckResult} from '../inspection/progress';
import type {CheckKey, InspectionRecord} from '../inspection/types';
import {
  calculateVerdict,
  collectFindings,
  findMissingEvidence,
  getVerdictKey,
  isUnverified,
  LOCK_KINDS,
} from '../verdict';
import type {MissingEvidence, VerdictKey} from '../verdict';
import {describeFinding} from './describeFinding';
import type {DescribedFinding} from './describeFinding';

/** The facts that the sections of a report share, derived once. */
export interface ReportContext {
  record: InspectionRecord;
  isBuying: boolean;
  verdictKey: VerdictKey;
  discountPct: number;
  askingPrice: string | null;
  offerPrice: string | null;
  findings: DescribedFinding[];
  /** `findings` without the informational ones. */
  countedFindings: DescribedFinding[];
  /** Skipped and pending checks. */
  unverifiedKeys: CheckKey[];
  /** Locks that are skipped, pending or answered Unsure. */
  unconfirmedLockKeys: CheckKey[];
  missingEvidence: MissingEvidence;
}

export function createReportContext(
  record: InspectionRecord,
  locale: string,
): ReportContext {
  const {mode, askingPrice, currencyCode} = record.inspection;
  const input = {...record, mode};
  const {verdict, suggestedDiscountPct} = calculateVerdict(input);
  const findings = collectFindings(input).map(finding =>
    describeFinding(finding, record),
  );
  const formatAmount = (amount: number): string =>
    formatPrice(amount, currencyCode, locale);

  return {
    record,
    isBuying: mode === 'buying',
    verdictKey: getVerdictKey(verdict),
    discountPct: suggestedDiscountPct,
    askingPrice: askingPrice === null ? null : formatAmount(askingPrice),
    offerPrice: askingPrice
      ? formatAmount(calculateOffer(askingPrice, suggestedDiscountPct))
      : null,
    findings,
    countedFindings: findings.filter(
      finding => finding.severity !== 'informational',
    ),
    unverifiedKeys: CHECKS.map(({key}) => key).filter(key =>
      isUnverified(getCheckResult(record, key)),
    ),
    unconfirmedLockKeys: LOCK_KINDS.filter(kind => {
      const result = getCheckResult(record, kind);
      return result === 'warn' || isUnverified(result);
    }),
    missingEvidence: findMissingEvidence(input),
  };
}

/** A whole `askingPrice` gives a whole offer; any other is rounded to cents. */
function calculateOffer(askingPrice: number, discountPct: number): number {
  const offerInCents = askingPrice * (100 - discountPct);
  return Number.isInteger(askingPrice)
    ? Math.round(offerInCents / 100)
    : Math.round(offerInCents) / 100;
}

import {formatCount, formatList, formatSentence} from '../format/formatText';
import {
  HARDWARE_TESTS,
  isCriticalCheck,
  isIdentityKind,
} from '../inspection/checks';
import {getCheckResult} from '../inspection/progress';
import type {CheckKey} from '../inspection/types';
import {LOCK_KINDS} from '../verdict';
import type {DescribedFinding} from './describeFinding';
import {CHECK_SUBJECTS} from './faultWording';
import type {ReportContext} from './reportContext';
import type {ReportVerdict} from './types';

type Headline = Pick<ReportVerdict, 'alert' | 'headline'>;

const MAX_CLAUSE_COUNT = 2;
const PAYMENT_ALERT = "Don't pay yet.";

export function buildHeadline(context: ReportContext): Headline {
  switch (context.verdictKey) {
    case 'red':
      return buildRedHeadline(context);
    case 'yellow':
      return buildYellowHeadline(context);
    case 'green':
      return {alert: null, headline: buildGreenHeadline(context)};
    case 'incomplete':
      return {
        alert: context.isBuying ? PAYMENT_ALERT : null,
        headline: buildIncompleteHeadline(context),
      };
  }
}

/** Joins the first clauses of `findings` and counts the remainder. */
export function summarizeFindings(
  findings: readonly DescribedFinding[],
): string {
  const clauses = findings.map(finding => finding.clause);
  const remainingCount = clauses.length - MAX_CLAUSE_COUNT;
  const summary = formatList(clauses.slice(0, MAX_CLAUSE_COUNT));
  return remainingCount > 0
    ? `${summary}, plus ${formatCount(remainingCount, 'more finding')}`
    : summary;
}

export function listSubjects(keys: readonly CheckKey[]): string {
  return formatList(keys.map(key => CHECK_SUBJECTS[key]));
}

function buildRedHeadline({findings, isBuying}: ReportContext): Headline {
  const criticalFindings = findings.filter(
    finding => finding.severity === 'critical',
  );
  return {
    alert: isBuying ? 'Walk away now.' : 'Sort this out before you sell.',
    headline: formatSentence(summarizeFindings(criticalFindings)),
  };
}

function buildYellowHeadline(context: ReportContext): Headline {
  const {countedFindings, unconfirmedLockKeys, isBuying} = context;
  if (areLocksClear(context)) {
    return {
      alert: null,
      headline: `The locks are clear, but ${summarizeFindings(countedFindings)}.`,
    };
  }
  const otherFindings = countedFindings.filter(
    finding => !unconfirmedLockKeys.some(key => key === finding.key),
  );
  const hasUnconfirmedLock = unconfirmedLockKeys.length > 0;
  const clauses = [
    hasUnconfirmedLock ? describeUnconfirmed(unconfirmedLockKeys) : '',
    summarizeFindings(otherFindings),
  ];
  return {
    alert: isBuying && hasUnconfirmedLock ? PAYMENT_ALERT : null,
    headline: joinSentences(clauses),
  };
}

function buildGreenHeadline(context: ReportContext): string {
  const {countedFindings, unverifiedKeys, record} = context;
  const [finding] = countedFindings;
  const importantKeys = unverifiedKeys.filter(
    key => isIdentityKind(key) || isCriticalCheck(key, record.inspection.mode),
  );
  const summary = finding
    ? `one thing to know: ${finding.clause}`
    : 'no faults were found';
  return joinSentences([
    areLocksClear(context) ? 'the locks are clear' : '',
    summary,
    importantKeys.length > 0
      ? `not verified: ${listSubjects(importantKeys)}`
      : '',
  ]);
}

function buildIncompleteHeadline(context: ReportContext): string {
  const {requiredKeys, additionalTestCount} = context.missingEvidence;
  const runCount = HARDWARE_TESTS.filter(
    ({key}) => !context.unverifiedKeys.includes(key),
  ).length;
  if (additionalTestCount === 0) {
    return formatSentence(describeUnconfirmed(requiredKeys));
  }
  const lockKeys = requiredKeys.filter(isIdentityKind);
  return joinSentences([
    lockKeys.length > 0 ? describeUnconfirmed(lockKeys) : '',
    `${runCount === 0 ? 'none' : `only ${runCount}`} of the ${HARDWARE_TESTS.length} tests ${runCount > 1 ? 'were' : 'was'} run`,
  ]);
}

function areLocksClear({record}: ReportContext): boolean {
  return LOCK_KINDS.every(kind => getCheckResult(record, kind) === 'pass');
}

function describeUnconfirmed(keys: readonly CheckKey[]): string {
  return `${listSubjects(keys)} could not be confirmed`;
}

function joinSentences(clauses: readonly string[]): string {
  return clauses.filter(Boolean).map(formatSentence).join(' ');
}

import {formatSentence} from '../format/formatText';
import {
  HARDWARE_TESTS,
  isCriticalCheck,
  isIdentityKind,
} from '../inspection/checks';
import {getCheckResult} from '../inspection/progress';
import type {CheckKey} from '../inspection/types';
import {LOCK_KINDS} from '../verdict';
import {listSubjects, omitFindings, summarizeFindings} from './joinFindings';
import type {ReportContext} from './reportContext';
import type {ReportVerdict} from './types';

type Headline = Pick<ReportVerdict, 'alert' | 'headline'>;

const PAYMENT_ALERT = 'Don’t pay yet.';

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
  const lockClause = describeClearLocks(context);
  if (lockClause) {
    return {
      alert: null,
      headline: formatSentence(
        `${lockClause}, but ${summarizeFindings(countedFindings)}`,
      ),
    };
  }
  const otherFindings = omitFindings(countedFindings, unconfirmedLockKeys);
  const hasUnconfirmedLock = unconfirmedLockKeys.length > 0;
  const clauses = [
    hasUnconfirmedLock ? describeUnconfirmed(unconfirmedLockKeys) : '',
    summarizeFindings(otherFindings),
  ];
  return {
    alert: isBuying && hasUnconfirmedLock ? PAYMENT_ALERT : null,
    headline: formatSentences(clauses),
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
  return formatSentences([
    describeClearLocks(context),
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
  const lockKeys = requiredKeys.filter(isIdentityKind);
  const testKeys = requiredKeys.filter(key => !isIdentityKind(key));
  return formatSentences([
    lockKeys.length > 0 ? describeUnconfirmed(lockKeys) : '',
    additionalTestCount > 0
      ? `${runCount === 0 ? 'none' : `only ${runCount}`} of the ${HARDWARE_TESTS.length} tests ${runCount > 1 ? 'were' : 'was'} run`
      : describeUntested(testKeys),
  ]);
}

/**
 * Returns an empty string unless every lock passed. In `own` mode a lock passes
 * while the owner is still signed in, so the clause does not call it clear.
 */
function describeClearLocks({record, isBuying}: ReportContext): string {
  if (LOCK_KINDS.some(kind => getCheckResult(record, kind) !== 'pass')) {
    return '';
  }
  return isBuying ? 'the locks are clear' : 'no lock prevents a sale';
}

function describeUntested(keys: readonly CheckKey[]): string {
  return keys.length > 0
    ? `${listSubjects(keys)} ${keys.length > 1 ? 'were' : 'was'} not tested`
    : '';
}

function describeUnconfirmed(keys: readonly CheckKey[]): string {
  return `${listSubjects(keys)} could not be confirmed`;
}

function formatSentences(clauses: readonly string[]): string {
  return clauses.filter(Boolean).map(formatSentence).join(' ');
}

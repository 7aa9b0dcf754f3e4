import {formatCount, formatList} from '../format/formatText';
import type {CheckKey} from '../inspection/types';
import type {DescribedFinding} from './describeFinding';
import {CHECK_SUBJECTS} from './faultWording';

const MAX_SUMMARIZED_FINDING_COUNT = 2;

/** Joins the clauses of `findings`, merging those that share a `pluralPredicate`. */
export function joinClauses(findings: readonly DescribedFinding[]): string {
  const groups = new Map<string, DescribedFinding[]>();
  for (const finding of findings) {
    const groupKey = finding.pluralPredicate ?? finding.clause;
    groups.set(groupKey, [...(groups.get(groupKey) ?? []), finding]);
  }
  const clauses = [...groups.values()].map(group =>
    group.length === 1
      ? group[0].clause
      : `${formatList(group.flatMap(({subjects = []}) => subjects))} ${group[0].pluralPredicate}`,
  );
  const hasInnerList = clauses.some(clause => clause.includes(' and '));
  return hasInnerList ? clauses.join(', and ') : formatList(clauses);
}

/** Joins the first clauses of `findings` and counts the remainder. */
export function summarizeFindings(
  findings: readonly DescribedFinding[],
): string {
  const remainingCount = findings.length - MAX_SUMMARIZED_FINDING_COUNT;
  const summary = joinClauses(findings.slice(0, MAX_SUMMARIZED_FINDING_COUNT));
  return remainingCount > 0
    ? `${summary}, plus ${formatCount(remainingCount, 'more finding')}`
    : summary;
}

export function omitFindings(
  findings: readonly DescribedFinding[],
  omittedKeys: readonly DescribedFinding['key'][],
): DescribedFinding[] {
  return findings.filter(finding => !omittedKeys.includes(finding.key));
}

export function listSubjects(keys: readonly CheckKey[]): string {
  return formatList(keys.map(key => CHECK_SUBJECTS[key]));
}

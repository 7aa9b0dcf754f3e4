import {
  DISCOUNT_PER_FINDING_PERCENT,
  MAX_DISCOUNT_PERCENT,
  YELLOW_MINOR_FINDING_COUNT,
} from '../../config/verdictRules';
import {collectFindings} from './collectFindings';
import {findMissingEvidence} from './evidence';
import type {Severity, VerdictInput, VerdictOutcome} from './types';

export function calculateVerdict(input: VerdictInput): VerdictOutcome {
  const findings = collectFindings(input);
  const countFindings = (severity: Severity): number =>
    findings.filter(finding => finding.severity === severity).length;

  if (countFindings('critical') > 0) {
    return {verdict: 'red', suggestedDiscountPct: 0};
  }

  const majorCount = countFindings('major');
  const minorCount = countFindings('minor');
  if (majorCount > 0 || minorCount >= YELLOW_MINOR_FINDING_COUNT) {
    return {
      verdict: 'yellow',
      suggestedDiscountPct: Math.min(
        (majorCount + minorCount) * DISCOUNT_PER_FINDING_PERCENT,
        MAX_DISCOUNT_PERCENT,
      ),
    };
  }

  const {requiredKeys, additionalTestCount} = findMissingEvidence(input);
  const hasEvidence = requiredKeys.length === 0 && additionalTestCount === 0;
  return {verdict: hasEvidence ? 'green' : null, suggestedDiscountPct: 0};
}

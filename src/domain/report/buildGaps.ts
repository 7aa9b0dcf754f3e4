import {formatList} from '../format/formatText';
import {COMPONENT_TITLES, CHECKS, getCheck} from '../inspection/checks';
import {getCheckResult} from '../inspection/progress';
import type {CheckKey, InspectionRecord} from '../inspection/types';
import {findComponents, isUnverified, isWarnOrFail} from '../verdict';
import type {ReportContext} from './reportContext';
import type {ReportGap} from './types';

/** Lists skipped and pending checks, and the skipped components of a faulty step. */
export function buildNotVerified({record}: ReportContext): ReportGap[] {
  return CHECKS.flatMap(({key, title}) => {
    const result = getCheckResult(record, key);
    if (isUnverified(result)) {
      return [{key, title, caption: describeGap(record, key)}];
    }
    return (
      isWarnOrFail(result) ? getUntestedComponentTitles(record, key) : []
    ).map(componentTitle => ({key, title: componentTitle, caption: 'Skipped'}));
  });
}

export function buildNextChecks(context: ReportContext): ReportGap[] {
  const {record, verdictKey, missingEvidence, unconfirmedLockKeys} = context;
  const keys = {
    green: [],
    red: [],
    yellow: context.isBuying ? unconfirmedLockKeys : [],
    incomplete: [
      ...missingEvidence.requiredKeys,
      ...missingEvidence.optionalKeys,
    ],
  }[verdictKey];
  return keys.map(key => {
    const isRequired = missingEvidence.requiredKeys.includes(key);
    return {
      key,
      title: getCheck(key).title,
      caption: `${describeGap(record, key)}${isRequired ? ' · essential' : ''}`,
    };
  });
}

function describeGap(record: InspectionRecord, key: CheckKey): string {
  const result = getCheckResult(record, key);
  if (result === 'warn') {
    return 'Answered Unsure';
  }
  if (result === 'pending') {
    return 'Not run';
  }
  const componentTitles = getUntestedComponentTitles(record, key);
  return componentTitles.length > 0
    ? `${formatList(componentTitles)} skipped`
    : 'Skipped';
}

function getUntestedComponentTitles(
  record: InspectionRecord,
  key: CheckKey,
): string[] {
  return findComponents(record, key)
    .filter(component => isUnverified(component.result))
    .map(component => COMPONENT_TITLES[component.key]);
}

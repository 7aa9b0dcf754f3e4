import {MIN_BATTERY_CAPACITY_PERCENT} from '../../config/verdictRules';
import {getAnswerSummary} from '../checklist/answerSummaries';
import {getChecklistItem} from '../checklist/checklistItems';
import {formatList} from '../format/formatText';
import {isCapacityLow} from '../identity';
import {COMPONENT_TITLES, getCheck, isIdentityKind} from '../inspection/checks';
import {getIdentityCheck, getTestResult} from '../inspection/progress';
import type {
  CheckKey,
  InspectionRecord,
  ResultSource,
} from '../inspection/types';
import {findComponents, readCapacityPercent} from '../verdict';
import type {Finding} from '../verdict';
import {
  CHECK_SUBJECTS,
  COMPONENT_SUBJECTS,
  FAULT_CAPTIONS,
  FAULT_CLAUSES,
} from './faultWording';

export interface FindingWording {
  title: string;
  caption: string;
  /** Completes "I found that ...". */
  clause: string;
  /** Findings with the same `pluralPredicate` merge their `subjects` into one clause. */
  subjects?: string[];
  pluralPredicate?: string;
  /** True when no fault was observed: an Unsure answer or an inconclusive test. */
  isUnconfirmed: boolean;
}

export type DescribedFinding = Finding & FindingWording;

type FindingOf<Type extends Finding['type']> = Finding & {type: Type};

const SOURCE_CAPTIONS: Record<ResultSource, string> = {
  measured: 'measured',
  image: 'read from an image',
  user: 'as answered',
};

export function describeFinding(
  finding: Finding,
  record: InspectionRecord,
): DescribedFinding {
  switch (finding.type) {
    case 'wornBattery':
      return {...finding, ...describeWornBattery(record)};
    case 'unknownPart':
      return {...finding, ...describeUnknownPart(finding)};
    case 'checklistItem':
      return {...finding, ...describeChecklistItem(finding)};
    case 'check':
      return {...finding, ...describeCheck(finding, record)};
  }
}

function describeWornBattery(record: InspectionRecord): FindingWording {
  const {value} = getIdentityCheck(record, 'battery');
  const capacityPercent = readCapacityPercent(value);
  const isBelowMinimum = isCapacityLow(capacityPercent);
  const reason = isBelowMinimum
    ? `Below ${MIN_BATTERY_CAPACITY_PERCENT}%`
    : 'Service notice in Settings';
  return {
    title: isBelowMinimum
      ? `Battery at ${capacityPercent}%`
      : 'Battery needs service',
    caption: appendSource(reason, record, 'battery'),
    clause: isBelowMinimum
      ? `the battery is worn to ${capacityPercent}%`
      : 'the battery needs service',
    isUnconfirmed: false,
  };
}

function describeUnknownPart({
  key,
  part,
}: FindingOf<'unknownPart'>): FindingWording {
  const caption =
    key === 'parts'
      ? 'Parts history in Settings'
      : 'Battery notice in Settings';
  if (!part) {
    const clause = 'a part is not verified as original';
    return {title: 'Unknown part', caption, clause, isUnconfirmed: false};
  }
  // "Face ID" and "Touch ID" keep their capitals and take no article.
  const isProductName = part.name.endsWith(' ID');
  const name = isProductName ? part.name : part.name.toLowerCase();
  const subject = isProductName ? name : `the ${name}`;
  const status = part.status === 'unverified' ? 'Unverified' : 'Unknown';
  return {
    title: `${status} part: ${name}`,
    caption,
    clause: `${subject} is not a verified original part`,
    subjects: [subject],
    pluralPredicate: 'are not verified original parts',
    isUnconfirmed: false,
  };
}

function describeChecklistItem({
  key,
  result,
}: FindingOf<'checklistItem'>): FindingWording {
  const hasLessStorage = key === 'listingMatch' && result === 'warn';
  return {
    title: getChecklistItem(key).title,
    caption: getAnswerSummary(key, result),
    clause: hasLessStorage
      ? 'the phone has less storage than advertised'
      : FAULT_CLAUSES[key],
    isUnconfirmed: false,
  };
}

function describeCheck(
  {key, componentKey, result}: FindingOf<'check'>,
  record: InspectionRecord,
): FindingWording {
  if (result === 'warn') {
    return describeWarning(key, record);
  }
  return {
    title: componentKey ? COMPONENT_TITLES[componentKey] : getCheck(key).title,
    caption:
      (componentKey ? null : getMeasuredDetail(record, key)) ??
      appendSource(FAULT_CAPTIONS[key] ?? 'Failed', record, key),
    clause: FAULT_CLAUSES[componentKey ?? key],
    isUnconfirmed: false,
  };
}

function describeWarning(
  key: CheckKey,
  record: InspectionRecord,
): FindingWording {
  const isUnconfirmed = isUnconfirmedWarning(record, key);
  const subjects = getWarningSubjects(record, key);
  const predicate = isUnconfirmed ? 'could not be confirmed' : 'may be faulty';
  return {
    title: getCheck(key).title,
    caption: isUnconfirmed
      ? 'Could not be confirmed'
      : (getMeasuredDetail(record, key) ??
        appendSource('May be faulty', record, key)),
    clause: `${formatList(subjects)} ${predicate}`,
    subjects,
    pluralPredicate: predicate,
    isUnconfirmed,
  };
}

/** Names the components with a `warn` result or, without any, the whole check. */
function getWarningSubjects(record: InspectionRecord, key: CheckKey): string[] {
  const componentSubjects = findComponents(record, key)
    .filter(component => component.result === 'warn')
    .map(component => COMPONENT_SUBJECTS[component.key]);
  return componentSubjects.length > 0
    ? componentSubjects
    : [CHECK_SUBJECTS[key]];
}

/** A `warn` on an identity check that is not a major finding is an Unsure answer. */
function isUnconfirmedWarning(
  record: InspectionRecord,
  key: CheckKey,
): boolean {
  return isIdentityKind(key) || !!getTestResult(record, key).isInconclusive;
}

/** Returns the grader's explanation, unless the user overruled or replaced it. */
function getMeasuredDetail(
  record: InspectionRecord,
  key: CheckKey,
): string | null {
  if (isIdentityKind(key)) {
    return null;
  }
  const {source, detail} = getTestResult(record, key);
  return source === 'measured' && detail !== '' ? detail : null;
}

function appendSource(
  reason: string,
  record: InspectionRecord,
  key: CheckKey,
): string {
  const {source} = isIdentityKind(key)
    ? getIdentityCheck(record, key)
    : getTestResult(record, key);
  return source ? `${reason} · ${SOURCE_CAPTIONS[source]}` : reason;
}

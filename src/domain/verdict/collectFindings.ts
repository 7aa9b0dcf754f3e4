import {CHECKLIST_ITEMS, getChecklistResult} from '../checklist/checklistItems';
import {isCapacityLow, isFlaggedPart} from '../identity';
import {CHECKS, isCriticalCheck} from '../inspection/checks';
import type {CheckKey, Part} from '../inspection/types';
import {
  findCheckResult,
  findComponents,
  findIdentityCheck,
  isWarnOrFail,
  readCapacityPercent,
} from './lookups';
import type {Finding, Severity, VerdictInput} from './types';

const SEVERITIES: readonly Severity[] = [
  'critical',
  'major',
  'minor',
  'informational',
];

const UNKNOWN_BATTERY: Part = {name: 'Battery', status: 'unknown'};

/** Returns one finding for each item that the rules count, most severe first. */
export function collectFindings(input: VerdictInput): Finding[] {
  const findings = [
    ...collectBatteryFindings(input),
    ...collectPartFindings(input),
    ...CHECKS.filter(({key}) => key !== 'battery' && key !== 'parts').flatMap(
      ({key}) => collectCheckFindings(input, key),
    ),
    ...collectChecklistFindings(input),
  ];
  return SEVERITIES.flatMap(severity =>
    findings.filter(finding => finding.severity === severity),
  );
}

function collectCheckFindings(input: VerdictInput, key: CheckKey): Finding[] {
  const result = findCheckResult(input, key);
  if (!isWarnOrFail(result)) {
    return [];
  }
  const isCritical = result === 'fail' && isCriticalCheck(key, input.mode);
  const severity = isCritical ? 'critical' : 'minor';
  const finding = {type: 'check', key, severity, result} as const;

  // A step result other than `fail` overrules any failed component.
  const failedComponents = findComponents(input, key).filter(
    component => result === 'fail' && component.result === 'fail',
  );
  return failedComponents.length > 0
    ? failedComponents.map(component => ({
        ...finding,
        componentKey: component.key,
      }))
    : [finding];
}

function collectBatteryFindings(input: VerdictInput): Finding[] {
  const check = findIdentityCheck(input, 'battery');
  const notices = check?.details?.notices ?? [];
  const capacityPercent = readCapacityPercent(check?.value ?? '');
  const isWorn = notices.includes('service') || isCapacityLow(capacityPercent);
  const isUnknownPart = notices.includes('unknownPart');
  if (!isWorn && !isUnknownPart) {
    return collectCheckFindings(input, 'battery');
  }

  const findings: Finding[] = [];
  if (isWorn) {
    findings.push({
      type: 'wornBattery',
      key: 'battery',
      severity: 'major',
      result: 'warn',
    });
  }
  const isOnPartsPage = getUnknownParts(input).some(
    part => part.name === UNKNOWN_BATTERY.name,
  );
  if (isUnknownPart && !isOnPartsPage) {
    findings.push(createPartFinding('battery', UNKNOWN_BATTERY));
  }
  return findings;
}

function collectPartFindings(input: VerdictInput): Finding[] {
  const unknownParts = getUnknownParts(input);
  if (unknownParts.length > 0) {
    return unknownParts.map(part => createPartFinding('parts', part));
  }
  const check = findIdentityCheck(input, 'parts');
  if (check && isWarnOrFail(check.result) && !check.details?.parts.length) {
    return [createPartFinding('parts', null)];
  }
  return collectCheckFindings(input, 'parts');
}

function getUnknownParts(input: VerdictInput): Part[] {
  const parts = findIdentityCheck(input, 'parts')?.details?.parts ?? [];
  return parts.filter(isFlaggedPart);
}

function createPartFinding(
  key: 'parts' | 'battery',
  part: Part | null,
): Finding {
  return {type: 'unknownPart', key, part, severity: 'major', result: 'warn'};
}

function collectChecklistFindings(input: VerdictInput): Finding[] {
  return CHECKLIST_ITEMS.flatMap(({key, failSeverity}): Finding[] => {
    const result = getChecklistResult(input.checklistAnswers ?? [], key);
    if (!isWarnOrFail(result)) {
      return [];
    }
    const isDowngraded = result === 'warn' && failSeverity === 'critical';
    const severity = isDowngraded ? 'minor' : failSeverity;
    return [{type: 'checklistItem', key, severity, result}];
  });
}

import {formatCount} from '../format/formatText';
import {formatImei} from '../imei';
import {COMPONENT_TITLES, getCheck} from '../inspection/checks';
import {RESULT_LABELS} from '../inspection/results';
import type {
  BatteryNotice,
  CheckKey,
  CheckResult,
  IdentityCheck,
  Inspection,
  InspectionRecord,
  PartStatus,
  ResultSource,
  TestResult,
} from '../inspection/types';
import {isUnverified} from '../verdict';
import {getThreshold} from './thresholds';
import type {ReportCheck, ReportTally} from './types';

const SOURCE_LABELS: Record<ResultSource, string> = {
  measured: 'Measured',
  image: 'Read from an image',
  user: 'Answered by the user',
};

const NOTICE_SENTENCES: Record<BatteryNotice, string> = {
  service: 'Settings shows a service notice.',
  unknownPart: 'Settings cannot verify the battery as original.',
};

const PART_STATUS_LABELS: Record<PartStatus, string> = {
  genuine: 'genuine replacement',
  used: 'used original part',
  unknown: 'unknown part',
  unverified: 'unverified',
};

export function buildChecks(
  record: InspectionRecord,
  locale: string,
): ReportCheck[] {
  const {inspection} = record;
  return [
    ...record.identityChecks.map((check): ReportCheck => ({
      ...describeResult(check.kind, check.result, inspection),
      ...describeIdentityReading(check),
      section: 'identity',
      source: describeSource(check),
      attempts: 0,
      components: [],
    })),
    ...record.testResults.map((testResult): ReportCheck => ({
      ...describeResult(testResult.key, testResult.result, inspection),
      section: 'hardware',
      reading: formatReading(testResult, locale),
      detail: describeTestDetail(testResult),
      source: describeSource(testResult),
      attempts: testResult.attempts,
      components: (testResult.components ?? []).map(component => ({
        title: COMPONENT_TITLES[component.key],
        resultLabel: RESULT_LABELS[component.result],
        reading: formatReading(component, locale),
      })),
    })),
  ];
}

export function buildTallies(checks: readonly ReportCheck[]): ReportTally[] {
  const results = checks.map(({result}) =>
    result === 'pending' ? 'skipped' : result,
  );
  const formatters: [ReportTally['result'], (count: number) => string][] = [
    ['pass', count => `${count} passed`],
    ['warn', count => formatCount(count, 'warning')],
    ['fail', count => `${count} failed`],
    ['skipped', count => `${count} not verified`],
    ['unsupported', count => `${count} unsupported`],
  ];
  return formatters.flatMap(([result, formatLabel]) => {
    const count = results.filter(candidate => candidate === result).length;
    return count > 0 ? [{result, label: formatLabel(count)}] : [];
  });
}

function describeResult(
  key: CheckKey,
  result: CheckResult,
  inspection: Inspection,
): Pick<ReportCheck, 'key' | 'title' | 'result' | 'resultLabel' | 'threshold'> {
  return {
    key,
    title: getCheck(key).title,
    result,
    resultLabel: RESULT_LABELS[result],
    threshold: getThreshold(key, inspection),
  };
}

function describeSource({
  result,
  source,
  measuredResult,
}: Pick<TestResult, 'result' | 'source' | 'measuredResult'>): string | null {
  if (measuredResult) {
    return `Measured as ${RESULT_LABELS[measuredResult]}, changed to ${RESULT_LABELS[result]} by the user`;
  }
  return source && !isUnverified(result) ? SOURCE_LABELS[source] : null;
}

function describeTestDetail(testResult: TestResult): string | null {
  const {result, isInconclusive, detail} = testResult;
  const isUnconfirmed = result === 'warn' && isInconclusive;
  const needsPrefix = isUnconfirmed && !/not be confirmed/i.test(detail);
  return joinSentences([needsPrefix && 'Could not be confirmed.', detail]);
}

function describeIdentityReading(
  check: IdentityCheck,
): Pick<ReportCheck, 'reading' | 'detail'> {
  const reading = check.value || null;
  switch (check.kind) {
    case 'imei': {
      const labelImeis = check.details?.labelImeis ?? [];
      return {
        reading: reading && formatImei(reading),
        detail: joinSentences([
          labelImeis.length > 0 &&
            `Compared with ${labelImeis.map(formatImei).join(' and ')}.`,
        ]),
      };
    }
    case 'parts': {
      const parts = check.details?.parts ?? [];
      const descriptions = parts.map(
        ({name, status}) => `${name}: ${PART_STATUS_LABELS[status]}`,
      );
      const isUnrepaired =
        check.result === 'pass' && check.details !== undefined;
      const emptyReading = isUnrepaired ? 'No repairs listed' : reading;
      return {reading: descriptions.join(', ') || emptyReading, detail: null};
    }
    case 'battery': {
      const {cycleCount = null, notices = []} = check.details ?? {};
      return {
        reading,
        detail: joinSentences([
          cycleCount !== null && `${formatCount(cycleCount, 'charge cycle')}.`,
          ...notices.map(notice => NOTICE_SENTENCES[notice]),
        ]),
      };
    }
    default:
      return {reading, detail: null};
  }
}

function formatReading(
  {measurement, unit}: Pick<TestResult, 'measurement' | 'unit'>,
  locale: string,
): string | null {
  if (measurement === null) {
    return null;
  }
  const value = measurement.toLocaleString(locale, {
    maximumFractionDigits: Math.abs(measurement) < 10 ? 2 : 1,
  });
  const separator = unit === '°' || unit === '%' ? '' : ' ';
  return unit ? `${value}${separator}${unit}` : value;
}

function joinSentences(
  sentences: readonly (string | false | undefined)[],
): string | null {
  return sentences.filter(Boolean).join(' ') || null;
}

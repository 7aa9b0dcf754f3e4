import {getChecklistResult} from '../checklist/checklistItems';
import {formatCount, formatSentence} from '../format/formatText';
import {ADVICE_WORDING} from './adviceWording';
import {CONSEQUENCES} from './faultWording';
import {listSubjects, omitFindings, summarizeFindings} from './joinFindings';
import type {ReportContext} from './reportContext';

const MAX_CONSEQUENCE_COUNT = 2;

/** The sentences of one paragraph; a falsy sentence is omitted. */
type Paragraph = (string | false | null | undefined)[];

/** Returns the paragraphs of "What this means". */
export function buildExplanation(context: ReportContext): string[] {
  const explain = {
    red: explainRed,
    yellow: explainYellow,
    green: explainGreen,
    incomplete: explainIncomplete,
  }[context.verdictKey];
  return explain(context)
    .map(sentences => sentences.filter(Boolean).join(' '))
    .filter(Boolean);
}

function explainRed({findings, record, isBuying}: ReportContext): Paragraph[] {
  return findings
    .filter(finding => finding.severity === 'critical')
    .slice(0, MAX_CONSEQUENCE_COUNT)
    .map(({key}, index, shownFindings) => [
      CONSEQUENCES[key]?.[record.inspection.mode],
      isBuying &&
        index === shownFindings.length - 1 &&
        'No discount makes up for that.',
    ]);
}

function explainYellow(context: ReportContext): Paragraph[] {
  const wording = ADVICE_WORDING[context.record.inspection.mode];
  return [
    [describeUnconfirmedLocks(context)],
    describeAdvice(context),
    [
      wording.describeDiscount(context.discountPct),
      describeUnverified(context),
    ],
  ];
}

function explainGreen(context: ReportContext): Paragraph[] {
  const {inspection, checklistAnswers} = context.record;
  const wording = ADVICE_WORDING[inspection.mode];
  return [
    [wording.green, ...describeAdvice(context), describeUnverified(context)],
    [describeUnconfirmedLocks(context)],
    [
      wording.describeLastStep(
        getChecklistResult(checklistAnswers, 'imeiBlacklist') === 'pass',
        getChecklistResult(checklistAnswers, 'eraseAndActivate') === 'pass',
      ),
    ],
  ];
}

function explainIncomplete(context: ReportContext): Paragraph[] {
  const {additionalTestCount, requiredKeys} = context.missingEvidence;
  const otherFindings = omitFindings(context.countedFindings, requiredKeys);
  const tasks = [
    requiredKeys.length > 0 && `check ${listSubjects(requiredKeys)}`,
    additionalTestCount > 0 &&
      `run at least ${formatCount(additionalTestCount, 'more test')}`,
  ].filter(Boolean);
  return [
    [
      ADVICE_WORDING[context.record.inspection.mode].incomplete,
      `For a verdict, ${tasks.join(', then ')}.`,
      otherFindings.length > 0 &&
        formatSentence(`also, ${summarizeFindings(otherFindings)}`),
    ],
  ];
}

/** Returns one sentence for each kind of finding, except an unconfirmed lock. */
function describeAdvice(context: ReportContext): Paragraph {
  const {mode} = context.record.inspection;
  const wording = ADVICE_WORDING[mode];
  const findings = omitFindings(
    context.countedFindings,
    context.unconfirmedLockKeys,
  );
  const repairableCount = omitFindings(findings, [
    'listingMatch',
    'carrierLock',
  ]).filter(
    finding => finding.severity === 'minor' && !finding.isUnconfirmed,
  ).length;
  return [
    findings.some(({type}) => type === 'wornBattery') && wording.wornBattery,
    findings.some(({type}) => type === 'unknownPart') && wording.unknownPart,
    repairableCount === 1 && wording.singleFault,
    repairableCount > 1 && wording.multipleFaults,
    findings.some(({key}) => key === 'listingMatch') && wording.lessStorage,
    findings.some(({key}) => key === 'carrierLock') &&
      CONSEQUENCES.carrierLock?.[mode],
    findings.some(finding => finding.isUnconfirmed) &&
      'What could not be confirmed may be fine, so try it again if you can.',
  ];
}

function describeUnconfirmedLocks({
  record,
  unconfirmedLockKeys,
}: ReportContext): string | null {
  const {describeLocks} = ADVICE_WORDING[record.inspection.mode];
  return unconfirmedLockKeys.length > 0
    ? describeLocks(listSubjects(unconfirmedLockKeys))
    : null;
}

function describeUnverified({unverifiedKeys}: ReportContext): string | null {
  return unverifiedKeys.length > 0
    ? `With ${formatCount(unverifiedKeys.length, 'check')} not verified, there may be more to find.`
    : null;
}

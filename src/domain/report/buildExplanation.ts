import {formatCount, formatSentence} from '../format/formatText';
import type {Finding} from '../verdict';
import {listSubjects, summarizeFindings} from './buildHeadline';
import {CONSEQUENCES} from './faultWording';
import type {ReportContext} from './reportContext';

const MAX_CONSEQUENCE_COUNT = 2;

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

/** Sentences grouped by paragraph; a falsy sentence is omitted. */
type Paragraphs = (string | false | undefined)[][];

function explainRed({findings, record, isBuying}: ReportContext): Paragraphs {
  const consequences = findings
    .filter(finding => finding.severity === 'critical')
    .slice(0, MAX_CONSEQUENCE_COUNT)
    .map(finding => CONSEQUENCES[finding.key]?.[record.inspection.mode]);
  return [[...consequences, isBuying && 'No discount makes up for that.']];
}

function explainYellow(context: ReportContext): Paragraphs {
  const {countedFindings, unconfirmedLockKeys, unverifiedKeys, isBuying} =
    context;
  const hasFindingType = (type: Finding['type']): boolean =>
    countedFindings.some(finding => finding.type === type);
  const hasMinorFault = countedFindings.some(
    finding => finding.severity === 'minor' && !finding.isUnconfirmed,
  );
  const wording = isBuying ? BUYER_WORDING : OWNER_WORDING;
  return [
    [
      unconfirmedLockKeys.length > 0 &&
        wording.describeLocks(listSubjects(unconfirmedLockKeys)),
    ],
    [
      hasFindingType('wornBattery') && wording.wornBattery,
      hasFindingType('unknownPart') && wording.unknownPart,
      hasMinorFault && wording.minorFault,
      countedFindings.some(finding => finding.isUnconfirmed) &&
        'What could not be confirmed may be fine, so try it again if you can.',
    ],
    [
      wording.describeDiscount(context.discountPct),
      unverifiedKeys.length > 0 && describeUnverified(unverifiedKeys.length),
    ],
  ];
}

function explainGreen(context: ReportContext): Paragraphs {
  const {countedFindings, unverifiedKeys, isBuying} = context;
  const [finding] = countedFindings;
  const wording = isBuying ? BUYER_WORDING : OWNER_WORDING;
  return [
    [
      wording.green,
      finding && !finding.isUnconfirmed && wording.singleFault,
      finding?.isUnconfirmed &&
        'One check could not be confirmed, so try it again if you can.',
      unverifiedKeys.length > 0 && describeUnverified(unverifiedKeys.length),
    ],
    [wording.lastStep],
  ];
}

function explainIncomplete(context: ReportContext): Paragraphs {
  const {countedFindings, missingEvidence, isBuying} = context;
  const {additionalTestCount, requiredKeys} = missingEvidence;
  const otherFindings = countedFindings.filter(
    finding => !requiredKeys.some(key => key === finding.key),
  );
  const tasks = [
    requiredKeys.length > 0 && `check ${listSubjects(requiredKeys)}`,
    additionalTestCount > 0 &&
      `run at least ${formatCount(additionalTestCount, 'more test')}`,
  ].filter(Boolean);
  return [
    [
      (isBuying ? BUYER_WORDING : OWNER_WORDING).incomplete,
      `For a verdict, ${tasks.join(', then ')}.`,
      otherFindings.length > 0 &&
        formatSentence(`so far, ${summarizeFindings(otherFindings)}`),
    ],
  ];
}

function describeUnverified(checkCount: number): string {
  return `With ${formatCount(checkCount, 'check')} not verified, there may be more to find.`;
}

const BUYER_WORDING = {
  describeLocks: (locks: string): string =>
    `Confirm ${locks} first: a locked phone is worth nothing to you at any price.`,
  describeDiscount: (discountPct: number): string =>
    `Asking for ${discountPct}% off is fair.`,
  wornBattery: 'Expect to charge it often and to replace the battery soon.',
  unknownPart:
    'An unverified part can be of lower quality, and the phone may have lost its water resistance.',
  minorFault: 'You would have to repair the faults or live with them.',
  green: 'Nothing that was checked rules this phone out.',
  singleFault: 'Decide whether you can live with its one fault.',
  lastStep:
    'OnceOver cannot see blacklists or unpaid finance, so pay only once the IMEI is looked up and the phone is erased.',
  incomplete: 'Too little is confirmed to call this phone safe to pay for.',
};

const OWNER_WORDING: typeof BUYER_WORDING = {
  describeLocks: locks =>
    `Confirm ${locks} first: a careful buyer will not pay before that.`,
  describeDiscount: discountPct =>
    `As it is, expect a buyer to ask for about ${discountPct}% off.`,
  wornBattery: 'Replace the battery, or state its health in your listing.',
  unknownPart:
    'Disclose the replaced parts and keep the repair receipts to hand.',
  minorFault: 'Fix the faults or disclose them.',
  green: 'Your phone is in good shape, and this report can back up your price.',
  singleFault: 'Fix its one fault or mention it in your listing.',
  lastStep: 'Back it up, sign out and erase it before you hand it over.',
  incomplete: 'Too little is confirmed to convince a buyer or an insurer.',
};

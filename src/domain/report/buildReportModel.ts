import {DISCOUNT_PER_FINDING_PERCENT} from '../../config/verdictRules';
import {formatDate, formatDuration} from '../format/formatDate';
import {getCheck} from '../inspection/checks';
import {getTestResult} from '../inspection/progress';
import type {Inspection, InspectionRecord} from '../inspection/types';
import {VERDICT_CAPTIONS, VERDICT_LABELS} from '../verdict';
import {buildChecklist} from './buildChecklist';
import {buildChecks, buildTallies} from './buildChecks';
import {buildDetails} from './buildDetails';
import {buildExplanation} from './buildExplanation';
import {buildNextChecks, buildNotVerified} from './buildGaps';
import {buildHeadline} from './buildHeadline';
import {buildNegotiationLines} from './buildNegotiationLines';
import {createReportContext} from './reportContext';
import type {ReportContext} from './reportContext';
import type {ReportFinding, ReportModel, ReportOffer} from './types';

/** A longer interval means a resumed draft, not time spent inspecting. */
const MAX_SHOWN_DURATION_MS = 60 * 60 * 1000;

const LIMITATIONS =
  'OnceOver records what was measured, read or answered at the time of the inspection. It cannot see blacklists, unpaid finance, hidden liquid damage or who owns the phone, and this report is not a warranty.';

/** `locale` is a BCP 47 tag; it decides the format of dates, numbers and prices. */
export function buildReportModel(
  record: InspectionRecord,
  locale: string,
): ReportModel {
  const {inspection} = record;
  const context = createReportContext(record, locale);
  const checks = buildChecks(record, locale);
  const {bandLevelsDb} = getTestResult(record, 'audio');
  return {
    inspectionId: inspection.id,
    title: inspection.title,
    mode: inspection.mode,
    date: formatDate(inspection.completedAt ?? inspection.createdAt, locale),
    duration: describeDuration(inspection),
    askingPrice: context.askingPrice,
    verdict: {
      key: context.verdictKey,
      label: VERDICT_LABELS[context.verdictKey],
      caption: VERDICT_CAPTIONS[inspection.mode],
      ...buildHeadline(context),
      explanation: buildExplanation(context),
    },
    offer: buildOffer(context),
    findings: buildFindings(context),
    notVerified: buildNotVerified(context),
    nextChecks: buildNextChecks(context),
    negotiationLines: buildNegotiationLines(context),
    details: buildDetails(context, locale),
    checks,
    tallies: buildTallies(checks),
    speakerBandLevelsDb: bandLevelsDb?.length ? bandLevelsDb : null,
    checklist: buildChecklist(record),
    images: record.identityChecks.flatMap(({kind, sourceImagePath}) =>
      sourceImagePath
        ? [{title: `${getCheck(kind).title} page`, path: sourceImagePath}]
        : [],
    ),
    notes: inspection.notes,
    limitations: LIMITATIONS,
  };
}

function describeDuration({createdAt, completedAt}: Inspection): string | null {
  const durationMs = completedAt
    ? Date.parse(completedAt) - Date.parse(createdAt)
    : 0;
  return durationMs > 0 && durationMs <= MAX_SHOWN_DURATION_MS
    ? formatDuration(durationMs)
    : null;
}

function buildOffer(context: ReportContext): ReportOffer | null {
  const {verdictKey, isBuying, offerPrice, discountPct} = context;
  if (verdictKey !== 'yellow') {
    return null;
  }
  return {
    label: `${isBuying ? 'Suggested' : 'Likely'} ${offerPrice ? 'offer' : 'discount'}`,
    discountPct,
    price: offerPrice,
  };
}

/** Findings are ordered by severity, so the first ones receive the capped discount. */
function buildFindings({
  findings,
  discountPct,
}: ReportContext): ReportFinding[] {
  const discountedCount = discountPct / DISCOUNT_PER_FINDING_PERCENT;
  return findings.map(({key, severity, result, title, caption}, index) => ({
    id: `${key}:${index}`,
    key,
    severity,
    result,
    title,
    caption,
    discountPct: index < discountedCount ? DISCOUNT_PER_FINDING_PERCENT : 0,
  }));
}

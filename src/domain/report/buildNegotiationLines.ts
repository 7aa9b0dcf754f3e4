import {formatCount} from '../format/formatText';
import {joinClauses, listSubjects} from './joinFindings';
import type {ReportContext} from './reportContext';

const MAX_SPOKEN_FINDING_COUNT = 3;

/** Returns three lines for the seller, or none unless a buyer got yellow. */
export function buildNegotiationLines(context: ReportContext): string[] {
  if (context.verdictKey !== 'yellow' || !context.isBuying) {
    return [];
  }
  const {askingPrice, offerPrice, discountPct, unconfirmedLockKeys} = context;
  const spokenFindings = context.countedFindings.slice(
    0,
    MAX_SPOKEN_FINDING_COUNT,
  );
  const remainingCount = context.countedFindings.length - spokenFindings.length;
  const remainder =
    remainingCount > 0
      ? ` The report lists ${formatCount(remainingCount, 'more point')}.`
      : '';
  return [
    `I checked the phone: ${joinClauses(spokenFindings)}.${remainder}`,
    offerPrice
      ? `With that in mind, I can offer ${offerPrice} instead of ${askingPrice}.`
      : `With that in mind, I would like ${discountPct}% off the price.`,
    unconfirmedLockKeys.length > 0
      ? `Before I pay, we need to check ${listSubjects(unconfirmedLockKeys)} together.`
      : 'If that works for you, we can do the last checks and finish today.',
  ];
}

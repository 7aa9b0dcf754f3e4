import {formatCount, formatList} from '../format/formatText';
import {listSubjects} from './buildHeadline';
import type {ReportContext} from './reportContext';

const MAX_SPOKEN_CLAUSE_COUNT = 3;

/** Returns three sentences for the seller, or none unless a buyer got yellow. */
export function buildNegotiationLines(context: ReportContext): string[] {
  if (context.verdictKey !== 'yellow' || !context.isBuying) {
    return [];
  }
  const {askingPrice, offerPrice, discountPct, unconfirmedLockKeys} = context;
  const clauses = context.countedFindings.map(finding => finding.clause);
  const remainingCount = clauses.length - MAX_SPOKEN_CLAUSE_COUNT;
  const remainder =
    remainingCount > 0
      ? `, and the report lists ${formatCount(remainingCount, 'more point')}`
      : '';
  return [
    `I checked the phone, and ${formatList(clauses.slice(0, MAX_SPOKEN_CLAUSE_COUNT))}${remainder}.`,
    offerPrice
      ? `With that in mind, I can offer ${offerPrice} instead of ${askingPrice}.`
      : `With that in mind, I would like ${discountPct}% off the price.`,
    unconfirmedLockKeys.length > 0
      ? `Before I pay, we need to check ${listSubjects(unconfirmedLockKeys)} together.`
      : 'If that works for you, we can do the last checks and finish today.',
  ];
}

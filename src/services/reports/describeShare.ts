import type {ReportModel} from '../../domain/report';
import type {SharedText} from '../device/shareSheet';

/** Returns the subject and body of a mail that carries the report. */
export function describeShare({
  title,
  date,
  verdict,
  offer,
}: ReportModel): SharedText {
  const lines = [
    `${title}, inspected on ${date}.`,
    `${verdict.caption}: ${verdict.label}. ${verdict.headline}`,
    offer && `${offer.label}: ${offer.price ?? `${offer.discountPct}%`}.`,
    'The full report is attached.',
  ];
  return {
    subject: `OnceOver report: ${title}`,
    message: lines.filter(Boolean).join('\n'),
  };
}

import {SUMMARY_PAGE_SIZE} from '../../config/storage';
import type {Inspection} from '../../domain/inspection/types';
import type {Database} from '../device/database';

export type InspectionSummary = Pick<
  Inspection,
  'id' | 'title' | 'askingPrice' | 'currencyCode' | 'createdAt' | 'verdict'
>;

/** The last row of the previous page. */
export type SummaryCursor = Pick<Inspection, 'createdAt' | 'id'>;

export interface SummaryQuery {
  searchText?: string;
  cursor?: SummaryCursor | null;
}

export interface SummaryPage {
  summaries: InspectionSummary[];
  /** Null on the last page. */
  nextCursor: SummaryCursor | null;
}

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** SQLite folds the case of ASCII only, so titles are folded before storage. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

/** Lists saved inspections, newest first, whose title has every search word. */
export async function readSummaryPage(
  database: Database,
  {searchText = '', cursor}: SummaryQuery = {},
): Promise<SummaryPage> {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  const conditions = [
    "status = 'saved'",
    ...words.map(() => 'instr(search_title, ?) > 0'),
  ];
  const parameters = [...words];
  if (cursor) {
    conditions.push('created_at <= ?', '(created_at < ? OR id < ?)');
    parameters.push(cursor.createdAt, cursor.createdAt, cursor.id);
  }
  const rows = await database.query<InspectionSummary>(
    `SELECT id, title, asking_price AS askingPrice,
      currency_code AS currencyCode, created_at AS createdAt, verdict
    FROM inspections WHERE ${conditions.join(' AND ')}
    ORDER BY created_at DESC, id DESC LIMIT ${SUMMARY_PAGE_SIZE + 1}`,
    parameters,
  );
  const summaries = rows.slice(0, SUMMARY_PAGE_SIZE);
  if (rows.length <= SUMMARY_PAGE_SIZE) {
    return {summaries, nextCursor: null};
  }
  const {createdAt, id} = summaries[SUMMARY_PAGE_SIZE - 1];
  return {summaries, nextCursor: {createdAt, id}};
}

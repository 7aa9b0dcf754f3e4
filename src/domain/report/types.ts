import type {
  CheckKey,
  ChecklistKey,
  CheckResult,
  InspectionMode,
} from '../inspection/types';
import type {Severity, VerdictKey} from '../verdict';

// Every string in these types is plain text, ready for display and not escaped.

export interface ReportVerdict {
  key: VerdictKey;
  /** `Buy`, `Negotiate`, `Walk Away` or `Incomplete`. */
  label: string;
  /** `Verdict`, or `What a buyer would be told` in `own` mode. */
  caption: string;
  /** An emphasised sentence before `headline`, such as `Walk away now.` */
  alert: string | null;
  headline: string;
  /** The paragraphs of "What this means". */
  explanation: string[];
}

export interface ReportOffer {
  /** `Suggested offer`, `Suggested discount` or `Likely offer`. */
  label: string;
  discountPct: number;
  /** Null without an asking price. */
  price: string | null;
}

export interface ReportFinding {
  /** Unique within the report. */
  id: string;
  key: CheckKey | ChecklistKey;
  severity: Severity;
  result: 'warn' | 'fail';
  title: string;
  caption: string;
  /** 0 unless the verdict is yellow; the values add up to the offer's discount. */
  discountPct: number;
}

/** A check, or part of one, that has no evidence yet. */
export interface ReportGap {
  key: CheckKey;
  title: string;
  caption: string;
}

export interface ReportComponent {
  title: string;
  resultLabel: string;
  reading: string | null;
}

export interface ReportCheck {
  key: CheckKey;
  section: 'identity' | 'hardware';
  title: string;
  result: CheckResult;
  resultLabel: string;
  reading: string | null;
  /** Further sentences about the reading. */
  detail: string | null;
  /** The pass criterion that applied. */
  threshold: string;
  /**
   * `Measured`, `Read from an image` or `Answered by the user`, with the
   * measured result if the user overruled it. Null for an unverified check.
   */
  source: string | null;
  attempts: number;
  components: ReportComponent[];
}

export interface ReportTally {
  result: 'pass' | 'warn' | 'fail' | 'skipped' | 'unsupported';
  /** For example `19 passed`. */
  label: string;
}

export interface ReportDetail {
  label: string;
  value: string;
}

export interface ReportChecklistItem {
  key: ChecklistKey;
  title: string;
  result: CheckResult;
  /** `Pass`, `Warn`, `Fail`, `Not verified` or `To do`. */
  resultLabel: string;
  /** What the answer established, or what is still to be checked. */
  caption: string;
}

export interface ReportChecklist {
  title: string;
  items: ReportChecklistItem[];
  /** Items answered with `pass`, `warn` or `fail`. */
  answeredCount: number;
  answerableCount: number;
}

export interface ReportImage {
  title: string;
  /** Relative to the app's data directory. */
  path: string;
}

/** The one model behind the Verdict screen, the Report screen and the PDF. */
export interface ReportModel {
  inspectionId: string;
  title: string;
  mode: InspectionMode;
  date: string;
  /** Null for a draft, and for an inspection that was resumed much later. */
  duration: string | null;
  askingPrice: string | null;
  verdict: ReportVerdict;
  /** Present only for a yellow verdict. */
  offer: ReportOffer | null;
  /** Most severe first. */
  findings: ReportFinding[];
  notVerified: ReportGap[];
  /** The checks to complete before payment; empty for green and red. */
  nextChecks: ReportGap[];
  /** Sentences to say to the seller; empty unless yellow in `buying` mode. */
  negotiationLines: string[];
  /** The phone, its IMEI, the date, the asking price and the method. */
  details: ReportDetail[];
  /** All 21 checks, in flow order. */
  checks: ReportCheck[];
  /** Only the results that occur. */
  tallies: ReportTally[];
  /** Speaker level above the noise floor for each band; null if not measured. */
  speakerBandLevelsDb: number[] | null;
  checklist: ReportChecklist;
  /** For the Report screen only; the PDF contains no images. */
  images: ReportImage[];
  notes: string;
  /** What the app cannot know. */
  limitations: string;
}

export interface SharedPdf {
  /** Must be inside the cache directory. Its file name is shown to the recipient. */
  path: string;
  subject: string;
  message?: string;
}

export interface SharedText {
  subject: string;
  message: string;
}

/** The system share sheet. Dismissing it resolves like sharing does. */
export interface ShareSheet {
  sharePdf(pdf: SharedPdf): Promise<void>;
  shareText(text: SharedText): Promise<void>;
}

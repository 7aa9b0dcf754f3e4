export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

export interface RenderedPdf {
  /** A temporary file, which the caller removes. iOS does not check the write. */
  path: string;
  pageCount: number;
}

/** Prints HTML without margins. It handles one call at a time. */
export interface PdfRenderer {
  renderPdf(html: string, paperSize: PaperSize): Promise<RenderedPdf>;
}

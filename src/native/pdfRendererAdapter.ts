import {generatePDF} from 'react-native-html-to-pdf';
import uuid from 'react-native-uuid';
import type {PdfRenderer} from '../services/device/pdfRenderer';

export function createPdfRendererAdapter(): PdfRenderer {
  return {
    async renderPdf(html, {widthPt, heightPt}) {
      const {filePath, numberOfPages} = await generatePDF({
        html,
        fileName: uuid.v4(),
        width: widthPt,
        height: heightPt,
        // iOS defaults to a 10 pt margin and beige paper.
        padding: 0,
        bgColor: '#FFFFFF',
      });
      // `numberOfPages` is a string on both platforms, despite its type.
      return {path: filePath, pageCount: Number(numberOfPages)};
    },
  };
}

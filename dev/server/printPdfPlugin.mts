import type {IncomingMessage, ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';
import type {Connect, Plugin} from 'vite';
import type {PaperSize} from '../../src/services/device/pdfRenderer';
import {printPdf, readPdfPages} from './printPdf.mts';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const MAX_BODY_BYTES = 4_000_000;

/** Only the preview's own page, on this computer, may start Chromium. */
function isRequestAllowed({method, headers, socket}: IncomingMessage): boolean {
  return (
    method === 'POST' &&
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    headers['sec-fetch-site'] === 'same-origin' &&
    Number(headers['content-length']) <= MAX_BODY_BYTES
  );
}

async function respondWithPdf(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const {html, paperSize} = (await json(request)) as {
    html: string;
    paperSize: PaperSize;
  };
  const pdf = await printPdf(html, paperSize);
  response.setHeader('content-type', 'application/json');
  response.end(
    JSON.stringify({
      content: `data:application/pdf;base64,${pdf.toString('base64')}`,
      pageCount: (await readPdfPages(pdf)).length,
    }),
  );
}

function addPrintRoute({middlewares}: {middlewares: Connect.Server}): void {
  middlewares.use('/print-pdf', (request, response, next) => {
    if (isRequestAllowed(request)) {
      respondWithPdf(request, response).catch(next);
    } else {
      response.writeHead(403).end();
    }
  });
}

/** Serves `POST /print-pdf`, the print engine behind the preview's PDF renderer. */
export function createPrintPdfPlugin(): Plugin {
  return {
    name: 'print-pdf',
    configureServer: addPrintRoute,
    configurePreviewServer: addPrintRoute,
  };
}

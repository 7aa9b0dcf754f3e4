import {splitHtmlPages} from '../../../../dev/fakes/fakePdfRenderer';
import {launchStorage} from '../../../../test/builders/launchStorage';
import {muteWarnings} from '../../../../test/muteWarnings';
import {
  PAPER_SIZES,
  PDF_RENDER_TIMEOUT_MS,
  WATERMARK_TEXT,
} from '../../../config/report';
import {prepareReportPdf} from '../prepareReportPdf';

muteWarnings();
afterEach(() => jest.useRealTimers());

async function launchWithSavedReport() {
  const app = await launchStorage();
  const {id} = await app.saveNewInspection();
  return {...app, id, renderPdf: jest.spyOn(app.pdfRenderer, 'renderPdf')};
}

async function exportHtml(app, record, isPremium) {
  const {pdf} = await app.exportPdf(record, isPremium);
  return app.fileSystem.readFile(pdf.path);
}

function listPdfs(app) {
  return app.fileSystem.listFiles().filter(path => path.endsWith('.pdf'));
}

describe('the watermark', () => {
  it("is on every page of a premium user's unsaved Quick Check", async () => {
    const app = await launchStorage();
    await app.completeInspection({isQuick: true});

    const pages = splitHtmlPages(await exportHtml(app, undefined, true));

    expect(pages.map(page => page.includes(WATERMARK_TEXT))).toEqual([
      true,
      true,
    ]);
  });

  it('is removed once that Quick Check is saved', async () => {
    const app = await launchStorage();
    await app.saveNewInspection({isQuick: true});

    expect(await exportHtml(app, undefined, true)).not.toContain(
      WATERMARK_TEXT,
    );
  });

  it('returns when premium lapses after an export', async () => {
    const app = await launchWithSavedReport();
    await app.exportPdf(undefined, true);

    expect(await exportHtml(app, undefined, false)).toContain(WATERMARK_TEXT);
  });
});

describe('the PDF of a saved inspection', () => {
  it('is reused by the next export', async () => {
    const app = await launchWithSavedReport();

    await app.exportPdf();
    await app.exportPdf();

    expect(app.renderPdf).toHaveBeenCalledTimes(1);
  });

  it.each(['renameInspection', 'updateNotes'])(
    'is fresh after %s',
    async method => {
      const app = await launchWithSavedReport();
      await app.exportPdf();

      await app.store[method](app.id, 'Changed text');

      const record = await app.store.loadRecord(app.id);
      expect(await exportHtml(app, record)).toContain('Changed text');
    },
  );

  it('is fresh after a rename that happened during the render', async () => {
    const app = await launchWithSavedReport();

    await Promise.all([
      app.exportPdf(),
      app.store.renameInspection(app.id, 'Changed text'),
    ]);

    const record = await app.store.loadRecord(app.id);
    expect(await exportHtml(app, record)).toContain('Changed text');
  });

  it('is rendered again when its file is missing', async () => {
    const app = await launchWithSavedReport();
    await app.exportPdf();
    await Promise.all(listPdfs(app).map(app.fileSystem.remove));

    expect(await exportHtml(app)).toContain('iPhone 13 Pro');
  });

  it('follows the paper size of the region', async () => {
    const app = await launchWithSavedReport();

    await app.exportPdf();
    app.updateScenario({locale: 'en-GB'});
    await app.exportPdf();

    expect(app.renderPdf.mock.calls.map(([, paperSize]) => paperSize)).toEqual([
      PAPER_SIZES.letter,
      PAPER_SIZES.a4,
    ]);
  });
});

describe('an export that does not succeed', () => {
  it.each([
    [{diskSpace: 'full'}, 'diskFull'],
    [{pdfRendering: 'fails'}, 'renderFailed'],
    [{pdfRendering: 'extraPage'}, 'renderFailed'],
  ])('reports %j as %s and leaves no PDF', async (scenario, expectedStatus) => {
    const app = await launchWithSavedReport();
    app.updateScenario(scenario);

    expect(await app.exportPdf()).toEqual({status: expectedStatus});
    expect(listPdfs(app)).toEqual([]);
  });

  it('accepts an extra page in a PDF that needs no watermark', async () => {
    const app = await launchWithSavedReport();
    app.updateScenario({pdfRendering: 'extraPage'});

    expect((await app.exportPdf(app.getRecord(), true)).status).toBe('ready');
  });

  it('rejects a missing page in a PDF that needs no watermark', async () => {
    const app = await launchWithSavedReport();
    const path = await app.fileSystem.writeTemporaryFile('short.pdf', '%PDF');
    app.renderPdf.mockResolvedValue({path, pageCount: 1});

    expect(await app.exportPdf(app.getRecord(), true)).toEqual({
      status: 'renderFailed',
    });
  });

  it('notices a file that the renderer reported but did not write', async () => {
    const app = await launchWithSavedReport();
    const path = `${app.fileSystem.temporaryDirectory}/unwritten.pdf`;
    app.renderPdf.mockResolvedValue({path, pageCount: 2});

    expect(await app.exportPdf()).toEqual({status: 'diskFull'});
  });

  it('times out, and does not block the next export', async () => {
    const app = await launchWithSavedReport();
    jest.useFakeTimers();
    app.updateScenario({pdfRendering: 'hangs'});

    const outcome = app.exportPdf();
    await jest.advanceTimersByTimeAsync(PDF_RENDER_TIMEOUT_MS);
    app.updateScenario({pdfRendering: 'healthy'});

    expect(await outcome).toEqual({status: 'timeout'});
    expect((await app.exportPdf()).status).toBe('ready');
  });

  it('leaves no PDF when the user has left', async () => {
    const app = await launchWithSavedReport();

    const outcome = await prepareReportPdf(app, app, {
      record: app.getRecord(),
      isPremium: false,
      isCancelled: () => true,
    });

    expect(outcome).toEqual({status: 'cancelled'});
    expect(listPdfs(app)).toEqual([]);
  });
});

it('runs two simultaneous exports one after the other', async () => {
  const app = await launchStorage();
  await app.completeInspection();

  const outcomes = await Promise.all([app.exportPdf(), app.exportPdf()]);

  expect(outcomes.map(outcome => outcome.status)).toEqual(['ready', 'ready']);
});

import {splitHtmlPages} from '../../dev/fakes/fakePdfRenderer';
import {WATERMARK_TEXT} from '../../src/config/report';
import {renderApp} from '../renderApp';
import {openVerdict, pressControl, startInspection} from '../userActions';

it("watermarks every page of a free user's PDF", async () => {
  const {services} = await renderApp();
  await startInspection();
  await openVerdict();

  await pressControl('Export PDF');

  const [{file}] = services.shareSheet.getRequests();
  const pages = splitHtmlPages(file.content);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.filter(page => !page.includes(WATERMARK_TEXT))).toEqual([]);
});

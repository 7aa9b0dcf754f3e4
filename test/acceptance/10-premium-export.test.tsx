import {waitFor} from '@testing-library/react-native';
import {WATERMARK_TEXT} from '../../src/config/report';
import {pressControl} from '../userActions';
import {openSecondVerdict} from '../verdictActions';

async function exportPdf({services: {shareSheet}}) {
  const requestCount = shareSheet.getRequests().length;
  await pressControl('Export PDF');
  await waitFor(() =>
    expect(shareSheet.getRequests()).toHaveLength(requestCount + 1),
  );
  return shareSheet.getRequests().at(-1);
}

it('exports a PDF without a watermark for a premium user', async () => {
  const {file} = await exportPdf(
    await openSecondVerdict({subscription: 'annual'}),
  );
  expect(file.content).toContain('Second phone');
  expect(file.content).not.toContain(WATERMARK_TEXT);
});

it('hands the share sheet the PDF and a subject for mail', async () => {
  const request = await exportPdf(
    await openSecondVerdict({subscription: 'annual'}),
  );
  expect(request).toMatchObject({
    subject: 'OnceOver report: Second phone',
    file: {name: expect.stringMatching(/\.pdf$/)},
  });
});

it('removes the watermark once a purchase has saved the report', async () => {
  const app = await openSecondVerdict();
  expect((await exportPdf(app)).file.content).toContain(WATERMARK_TEXT);
  await pressControl('Save report');
  await pressControl('Start 7-day free trial');
  expect((await exportPdf(app)).file.content).not.toContain(WATERMARK_TEXT);
});

it('restores the watermark when the subscription has expired', async () => {
  const app = await openSecondVerdict({subscription: 'annual'});
  await app.updateScenario({store: 'expired'});
  expect((await exportPdf(app)).file.content).toContain(WATERMARK_TEXT);
});

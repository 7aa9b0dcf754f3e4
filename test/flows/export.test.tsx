import {screen} from '@testing-library/react-native';
import {HOSTILE_TITLE} from '../builders/buildWorstCaseRecord';
import {muteWarnings} from '../muteWarnings';
import {renderApp} from '../renderApp';
import {pressControl, pressButtonTwice, typeText} from '../userActions';

muteWarnings();

async function openSavedReport(scenario) {
  const app = await renderApp({scenario: {savedData: 'few', ...scenario}});
  await pressControl(/^iPhone 13 Pro/);
  return {...app, getRequests: app.services.shareSheet.getRequests};
}

it('shares the PDF with a subject, a summary and a readable name', async () => {
  const {getRequests} = await openSavedReport();

  await pressControl('Share');

  expect(getRequests()).toMatchObject([
    {
      subject: 'OnceOver report: iPhone 13 Pro',
      message: expect.stringContaining('Suggested offer: $378'),
      file: {name: 'OnceOver report - iPhone 13 Pro.pdf'},
    },
  ]);
});

it('opens one share sheet on a double tap', async () => {
  const {getRequests} = await openSavedReport();

  await pressButtonTwice('Export PDF');

  expect(getRequests()).toHaveLength(1);
});

it('shows no error when the share sheet is cancelled', async () => {
  const {getRequests} = await openSavedReport({shareOutcome: 'cancelled'});

  await pressControl('Export PDF');

  expect(getRequests()).toHaveLength(1);
  expect(screen.queryByText('Retry export')).toBeNull();
});

it('explains a share sheet that does not open', async () => {
  await openSavedReport({shareOutcome: 'fails'});

  await pressControl('Export PDF');

  expect(screen.getByText(/share sheet couldn’t be opened/)).toBeOnTheScreen();
});

it('explains a full disk, and exports on a retry', async () => {
  const app = await openSavedReport();
  await app.updateScenario({diskSpace: 'full'});
  await pressControl('Export PDF');
  expect(screen.getByText(/isn’t enough space/)).toBeOnTheScreen();

  await app.updateScenario({diskSpace: 'available'});
  await pressControl('Retry export');

  expect(app.getRequests()).toHaveLength(1);
});

it('keeps a title with markup as text on screen, in the PDF and in its name', async () => {
  const {getRequests} = await openSavedReport();
  await pressControl('Export PDF');
  await pressControl('Rename or delete');
  await pressControl('Rename');
  await typeText('Title', HOSTILE_TITLE);
  await pressControl('Save');

  await pressControl('Export PDF');

  const {file} = getRequests().at(-1);
  expect(screen.getAllByText(HOSTILE_TITLE)).not.toHaveLength(0);
  expect(file.content).toContain('&lt;script&gt;alert(1)');
  expect(file.name).toMatch(/^OnceOver report - script[\w -]+\.pdf$/);
});

import {screen} from '@testing-library/react-native';
import {HOSTILE_TITLE} from '../builders/buildWorstCaseRecord';
import {muteWarnings} from '../muteWarnings';
import {renderApp} from '../renderApp';
import {press, pressTwice, typeText} from '../userActions';

muteWarnings();

async function openSavedReport(scenario) {
  const app = await renderApp({scenario: {savedData: 'few', ...scenario}});
  await press(/^iPhone 13 Pro/);
  return {...app, getRequests: app.services.shareSheet.getRequests};
}

it('shares the PDF with a subject, a summary and a readable name', async () => {
  const {getRequests} = await openSavedReport();

  await press('Share');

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

  await pressTwice('Export PDF');

  expect(getRequests()).toHaveLength(1);
});

it('shows no error when the share sheet is cancelled', async () => {
  const {getRequests} = await openSavedReport({shareOutcome: 'cancelled'});

  await press('Export PDF');

  expect(getRequests()).toHaveLength(1);
  expect(screen.queryByText('Retry export')).toBeNull();
});

it('explains a share sheet that does not open', async () => {
  await openSavedReport({shareOutcome: 'fails'});

  await press('Export PDF');

  expect(screen.getByText(/share sheet couldn’t be opened/)).toBeOnTheScreen();
});

it('explains a full disk, and exports on a retry', async () => {
  const app = await openSavedReport();
  await app.updateScenario({diskSpace: 'full'});
  await press('Export PDF');
  expect(screen.getByText(/isn’t enough space/)).toBeOnTheScreen();

  await app.updateScenario({diskSpace: 'available'});
  await press('Retry export');

  expect(app.getRequests()).toHaveLength(1);
});

it('keeps a title with markup as text on screen, in the PDF and in its name', async () => {
  const {getRequests} = await openSavedReport();
  await press('Export PDF');
  await press('Rename or delete');
  await press('Rename');
  await typeText('Title', HOSTILE_TITLE);
  await press('Save');

  await press('Export PDF');

  const {file} = getRequests().at(-1);
  expect(screen.getAllByText(HOSTILE_TITLE)).not.toHaveLength(0);
  expect(file.content).toContain('&lt;script&gt;alert(1)');
  expect(file.name).toMatch(/^OnceOver report - script[\w -]+\.pdf$/);
});

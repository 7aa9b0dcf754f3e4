import {fireEvent, screen} from '@testing-library/react-native';
import {DOUBLE_TAP_INTERVAL_MS} from '../../../config/interaction';
import {renderApp} from '../../../../test/renderApp';
import {resumeAtVerdict} from '../../../../test/resumeAtVerdict';
import {
  advanceTime,
  openVerdict,
  press,
  startInspection,
} from '../../../../test/userActions';

async function doubleTap(name) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  const button = screen.getByRole('button', {name});
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(0);
}

async function openBlockedSave() {
  const app = await renderApp({scenario: {savedData: 'few'}});
  await startInspection({isQuick: true, title: 'Second phone'});
  await openVerdict();
  await press('Save report');
  return app;
}

describe('Save report', () => {
  it('mentions the open critical checklist items', async () => {
    await resumeAtVerdict({
      checklistAnswers: [{key: 'listingMatch', result: 'pass'}],
    });
    expect(
      screen.getByText(/Still to check: company lock, blacklist and erase/),
    ).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    await resumeAtVerdict({title: 'Blue phone'});
    await doubleTap('Save report');
    await press('Done');
    expect(
      await screen.findAllByRole('button', {name: /^Blue phone/}),
    ).toHaveLength(1);
  });

  it('makes the findings read-only', async () => {
    await resumeAtVerdict({checks: {haptics: 'fail'}});
    await press('Save report');
    expect(screen.queryByRole('button', {name: /^Haptics/})).toBeNull();
  });

  it('reports a failed write', async () => {
    const app = await resumeAtVerdict();
    await app.updateScenario({diskSpace: 'full'});
    await press('Save report');
    expect(screen.getByText('The report was not saved')).toBeOnTheScreen();
  });

  it('succeeds on Retry after a failed write', async () => {
    const app = await resumeAtVerdict();
    await app.updateScenario({diskSpace: 'full'});
    await press('Save report');
    await app.updateScenario({diskSpace: 'available'});
    await press('Retry saving');
    expect(screen.getByText('Report saved')).toBeOnTheScreen();
  });

  it('completes after a purchase when it was blocked', async () => {
    await openBlockedSave();
    await press(/free trial$/);
    expect(await screen.findByText('Report saved')).toBeOnTheScreen();
  });

  it('reports a write that fails after the purchase', async () => {
    const app = await openBlockedSave();
    await app.updateScenario({diskSpace: 'full'});
    await press(/free trial$/);
    expect(
      await screen.findByText('The report was not saved'),
    ).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  it('opens one share sheet on a double tap', async () => {
    const app = await resumeAtVerdict();
    await doubleTap('Export PDF');
    await advanceTime(1000);
    expect(app.services.shareSheet.getRequests()).toHaveLength(1);
  });

  it('succeeds on Retry after a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const app = await resumeAtVerdict({}, {pdfRendering: 'fails'});
    await press('Export PDF');
    await app.updateScenario({pdfRendering: 'healthy'});
    await press('Retry export');
    await advanceTime(1000);
    expect(app.services.shareSheet.getRequests()).toHaveLength(1);
  });
});

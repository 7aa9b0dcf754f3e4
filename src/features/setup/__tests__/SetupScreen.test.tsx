import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../../test/renderApp';
import {resumeInspection} from '../../../../test/resumeInspection';
import {
  pressControl,
  startInspection,
  typeText,
} from '../../../../test/userActions';

async function openSetup(scenario = {}, entry = 'New Inspection') {
  const app = await renderApp({scenario});
  await pressControl(entry);
  return app;
}

async function leaveToHome(buttonName = 'Finish later') {
  await pressControl('All checks');
  await pressControl(buttonName);
}

async function createDraft() {
  await resumeInspection({title: 'First phone', checks: {gps: 'pending'}});
  await leaveToHome();
}

describe('the form', () => {
  it("prefills the title with this phone's model", async () => {
    await openSetup({phone: 'pixel'});
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pixel 8 Pro');
  });

  it("does not title another phone with this phone's model", async () => {
    await openSetup();
    await pressControl('Another phone', 'radio');
    await pressControl('Samsung', 'radio');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Samsung Galaxy');
  });

  it('keeps a typed title when the phone changes', async () => {
    await openSetup();
    await typeText('Title', 'Station meeting');
    await pressControl('Another phone', 'radio');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Station meeting',
    );
  });

  it('shows the currency of the region', async () => {
    await openSetup({locale: 'de-DE'});
    expect(screen.getByText('€')).toBeOnTheScreen();
  });

  it.each([
    [{title: '   '}, 'Give the inspection a title.'],
    [{title: 'x'.repeat(61)}, 'Shorten the title to 60 characters.'],
    [{price: '100001'}, /100,000/],
  ])('stays on Setup and names the error in %j', async (choices, message) => {
    await renderApp();
    await startInspection(choices);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('keeps the typed title when the draft cannot be written', async () => {
    await renderApp().then(app => app.updateScenario({diskSpace: 'full'}));
    await startInspection({title: 'Station meeting'});
    expect(
      screen.getByText('The inspection could not be started'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Station meeting',
    );
  });
});

describe('with an unfinished inspection', () => {
  it('keeps it when the user declines to discard it', async () => {
    await createDraft();
    await startInspection();
    await pressControl('Keep it');
    await pressControl('Back');
    expect(screen.getByText('Continue “First phone”')).toBeOnTheScreen();
  });

  it('replaces it when the user confirms', async () => {
    await createDraft();
    await startInspection({title: 'Second phone'});
    await pressControl('Discard and start');
    await leaveToHome();
    expect(screen.getByText('Continue “Second phone”')).toBeOnTheScreen();
  });

  it('leaves it alone for a Quick Check', async () => {
    await createDraft();
    await startInspection({isQuick: true});
    await leaveToHome('Leave');
    await pressControl('Leave and discard');
    expect(screen.getByText('Continue “First phone”')).toBeOnTheScreen();
  });
});

describe('the warnings', () => {
  it('says that the run is a Quick Check once the free save is used', async () => {
    await openSetup({savedData: 'few'});
    expect(
      screen.getByText('This run will be a Quick Check'),
    ).toBeOnTheScreen();
  });

  it('does not say so to a subscriber', async () => {
    await openSetup({savedData: 'few', subscription: 'annual'});
    expect(screen.queryByText('This run will be a Quick Check')).toBeNull();
  });

  it('points out a blocked permission before a Quick Check', async () => {
    await openSetup({microphonePermission: 'blocked'}, /^Quick Check/);
    expect(
      await screen.findByText('Microphone access is turned off'),
    ).toBeOnTheScreen();
  });
});

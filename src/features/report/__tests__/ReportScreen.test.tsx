import {screen} from '@testing-library/react-native';
import {buildSampleRecord} from '../../../../dev/fakes/sampleRecords';
import {seedRecords} from '../../../../dev/fakes/seedSavedData';
import {getOpenSheet} from '../../../../test/driver/controls';
import {renderApp} from '../../../../test/renderApp';
import {
  advanceTime,
  pressControl,
  pressButtonIn,
  typeText,
} from '../../../../test/userActions';
import {buildRecordDelete} from '../../../services/inspections/recordStatements';

const REPORT_ROW = /^iPhone 13 Pro/;

async function launchWithReport(record = buildSampleRecord('negotiate')) {
  const app = await renderApp({
    prepare: services => seedRecords([record], services),
  });
  await screen.findByRole('button', {name: REPORT_ROW});
  return app;
}

async function openReport(record) {
  const app = await launchWithReport(record);
  await pressControl(REPORT_ROW);
  return app;
}

function failNextQuery({database}) {
  jest
    .spyOn(database, 'query')
    .mockRejectedValueOnce(new Error('disk I/O error'));
}

async function openMenuItem(name) {
  await pressControl('Rename or delete');
  await pressControl(name);
}

describe('a saved report', () => {
  it('shows the threshold of all 21 checks', async () => {
    await openReport();
    expect(screen.getAllByText(/^To pass:/)).toHaveLength(21);
  });

  it('joins a threshold to its unit with a no-break space', async () => {
    await openReport();
    expect(
      screen.getByText(/microphone 15\u00a0dB/, {normalizer: text => text}),
    ).toBeOnTheScreen();
  });

  it('shows the speaker chart', async () => {
    await openReport();
    expect(
      screen.getByRole('heading', {name: 'Speaker response'}),
    ).toBeOnTheScreen();
  });

  it('offers no way to change an answer', async () => {
    await openReport();
    expect(screen.queryByRole('button', {name: /^Battery/})).toBeNull();
  });

  it('shows an unanswered checklist item as not verified', async () => {
    await openReport();
    expect(screen.getByText('Phone call')).toBeOnTheScreen();
    expect(screen.queryByText('To do')).toBeNull();
  });

  it('leaves out a checklist without answers', async () => {
    await openReport({...buildSampleRecord('negotiate'), checklistAnswers: []});
    expect(screen.queryByText('Phone call')).toBeNull();
  });

  it('says when an image is missing', async () => {
    const record = buildSampleRecord('negotiate');
    record.identityChecks.at(-1).sourceImagePath = 'missing.jpg';
    await openReport(record);
    expect(
      await screen.findByText('This image is no longer on the phone'),
    ).toBeOnTheScreen();
  });

  it('says when its record is missing', async () => {
    const app = await launchWithReport();
    await app.services.database.executeBatch(
      buildRecordDelete('sample-negotiate'),
    );
    await pressControl(REPORT_ROW);
    expect(screen.getByText('This report is gone')).toBeOnTheScreen();
  });

  it('opens on Retry after a failed read', async () => {
    const app = await launchWithReport();
    failNextQuery(app.services);
    await pressControl(REPORT_ROW);
    await pressControl('Retry');
    expect(screen.getByRole('heading', {name: 'Negotiate'})).toBeOnTheScreen();
  });

  it('is shared with a summary', async () => {
    const app = await openReport();
    await pressControl('Share');
    await advanceTime(1000);
    expect(app.services.shareSheet.getRequests()[0].message).toContain(
      'Negotiate',
    );
  });
});

describe('renaming', () => {
  it('keeps markup and SQL as text', async () => {
    const title = `<script>alert(1)</script>'"; DROP TABLE --/../😀`;
    await openReport();
    await openMenuItem('Rename');
    await typeText('Title', title);
    await pressControl('Save');
    expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
  });

  it('refuses a title of 61 characters', async () => {
    await openReport();
    await openMenuItem('Rename');
    await typeText('Title', 'a'.repeat(61));
    await pressControl('Save');
    expect(
      screen.getByText('Shorten the title to 60 characters.'),
    ).toBeOnTheScreen();
  });
});

describe('notes', () => {
  async function typeNotes(notes) {
    const app = await openReport();
    await pressControl(/^Add notes/);
    await typeText('Notes', notes);
    return app;
  }

  it('survive a relaunch', async () => {
    const app = await typeNotes('With box');
    await pressControl('Save');
    await app.relaunch();
    await pressControl(REPORT_ROW);
    expect(screen.getByText('With box')).toBeOnTheScreen();
  });

  it('are refused above 5,000 characters', async () => {
    await typeNotes('a'.repeat(5001));
    await pressControl('Save');
    expect(
      screen.getByText('Shorten the notes to 5,000 characters.'),
    ).toBeOnTheScreen();
  });

  it('stay in the field after a failed write', async () => {
    const app = await typeNotes('With box');
    await app.updateScenario({diskSpace: 'full'});
    await pressControl('Save');
    expect(screen.getByText('Your change was not saved')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('With box')).toBeOnTheScreen();
  });

  it('are not discarded without a question', async () => {
    const app = await typeNotes('With box');
    await app.pressAndroidBack();
    expect(
      screen.getByText('Save your changes, or discard them?'),
    ).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('keeps the report on Cancel', async () => {
    await openReport();
    await openMenuItem('Delete');
    await pressControl('Cancel');
    await pressControl('Back');
    expect(screen.getByRole('button', {name: REPORT_ROW})).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const app = await openReport();
    await openMenuItem('Delete');
    jest
      .spyOn(app.services.database, 'executeBatch')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await pressControl('Delete report');
    expect(screen.getByText(/^The report was not deleted/)).toBeOnTheScreen();
  });
});

describe('a report whose row was touched', () => {
  it('opens without another read', async () => {
    const app = await launchWithReport();
    await pressButtonIn(REPORT_ROW);
    const query = jest.spyOn(app.services.database, 'query');

    await pressControl(REPORT_ROW);

    expect(screen.getByRole('heading', {name: 'Negotiate'})).toBeOnTheScreen();
    expect(query).not.toHaveBeenCalled();
  });

  it('opens although the early read failed', async () => {
    const app = await launchWithReport();
    failNextQuery(app.services);
    await pressButtonIn(REPORT_ROW);

    await pressControl(REPORT_ROW);

    expect(screen.getByRole('heading', {name: 'Negotiate'})).toBeOnTheScreen();
  });

  it('shows a later change when a screen reader opens it again', async () => {
    await launchWithReport();
    await pressButtonIn(REPORT_ROW);
    await pressControl(REPORT_ROW);
    await openMenuItem('Rename');
    await typeText('Title', 'Spare phone');
    await pressControl('Save');
    await pressControl('Back');

    await pressControl(/^Spare phone/);

    expect(
      screen.getByRole('heading', {name: 'Spare phone'}),
    ).toBeOnTheScreen();
  });
});

it('replaces the menu with the rename sheet in the same modal', async () => {
  await openReport();
  await pressControl('Rename or delete');
  const {instance: menuModal} = getOpenSheet();

  await pressControl('Rename');

  expect(getOpenSheet().instance === menuModal).toBe(true);
});

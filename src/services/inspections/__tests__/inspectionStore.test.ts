import {DATABASE_DISK_KEY} from '../../../../dev/fakes/fakeDatabase';
import {buildSampleRecord} from '../../../../dev/fakes/sampleRecords';
import {seedRecords} from '../../../../dev/fakes/seedSavedData';
import {HOSTILE_TITLE} from '../../../../test/builders/buildWorstCaseRecord';
import {buildInspection} from '../../../../test/builders/buildInspection';
import {launchStorage} from '../../../../test/builders/launchStorage';
import {SUMMARY_PAGE_SIZE} from '../../../config/storage';

async function launchWithRecords(records) {
  const app = await launchStorage();
  await seedRecords(records, app);
  return app.relaunch();
}

function launchWithTitles(titles) {
  return launchWithRecords(
    titles.map((title, index) =>
      buildInspection({id: `id-${index}`, title, status: 'saved'}),
    ),
  );
}

async function listTitles(store, searchText) {
  const {summaries} = await store.listSummaries({searchText});
  return summaries.map(summary => summary.title);
}

describe('listSummaries', () => {
  it('lists saved inspections newest first, without the draft', async () => {
    const {store} = await launchWithRecords([
      buildSampleRecord('buy', 'older', 1000),
      buildSampleRecord('walkAway', 'newer', 2000),
      buildInspection(),
    ]);

    expect((await store.listSummaries()).summaries).toMatchObject([
      {id: 'newer', verdict: 'red'},
      {id: 'older', verdict: 'green'},
    ]);
  });

  it('pages through equal timestamps without a gap or a repeat', async () => {
    const {store} = await launchWithTitles(
      Array(2 * SUMMARY_PAGE_SIZE).fill('A'),
    );

    const first = await store.listSummaries();
    const second = await store.listSummaries({cursor: first.nextCursor});

    const ids = [...first.summaries, ...second.summaries].map(({id}) => id);
    expect(new Set(ids).size).toBe(2 * SUMMARY_PAGE_SIZE);
    expect(second.nextCursor).toBeNull();
  });

  it('reads each page from the index, without sorting', async () => {
    const {store, database} = await launchWithTitles([]);
    const query = jest.spyOn(database, 'query');
    await store.listSummaries({cursor: {createdAt: '2027', id: 'a'}});
    const [sql, parameters] = query.mock.lastCall;

    const plan = await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);

    expect(plan.map(step => step.detail)).toEqual([
      expect.stringContaining('USING INDEX inspections_by_status_and_date'),
    ]);
  });

  it.each([
    ['CAFE', 'Café iPhone 13'],
    [' 13  iphone ', 'Café iPhone 13'],
    ['телефон', 'Телефон'],
    ['%', '100% battery'],
  ])('finds %j in %j only', async (searchText, expectedTitle) => {
    const {store} = await launchWithTitles([
      'Café iPhone 13',
      'Телефон',
      '100% battery',
    ]);

    expect(await listTitles(store, searchText)).toEqual([expectedTitle]);
  });
});

describe('changes to a saved inspection', () => {
  it('keeps SQL and markup in a title as searchable text', async () => {
    const {store} = await launchWithTitles(['Before']);

    await store.renameInspection('id-0', HOSTILE_TITLE);

    expect(await listTitles(store, HOSTILE_TITLE)).toEqual([HOSTILE_TITLE]);
  });

  it('stores notes with their line breaks', async () => {
    const {store} = await launchWithTitles(['A']);

    await store.updateNotes('id-0', 'One\n\nTwo');

    expect((await store.loadRecord('id-0')).inspection.notes).toBe(
      'One\n\nTwo',
    );
  });

  it('notifies a subscriber of a save, a rename and a delete', async () => {
    const app = await launchStorage();
    const listener = jest.fn();
    app.store.subscribe(listener);

    const {id} = await app.saveNewInspection();
    await app.store.renameInspection(id, 'B');
    await app.store.deleteInspection(id);

    expect(listener).toHaveBeenCalledTimes(3);
  });

  it('deletes only the named inspection', async () => {
    const {store} = await launchWithTitles(['Deleted', 'Kept']);

    await store.deleteInspection('id-0');

    expect(await listTitles(store)).toEqual(['Kept']);
  });

  it('leaves no trace of a deleted IMEI in the database file', async () => {
    const {store, disk} = await launchWithTitles(['A']);

    await store.deleteInspection('id-0');

    expect(
      Buffer.from(disk.read(DATABASE_DISK_KEY)).includes('490154203237518'),
    ).toBe(false);
  });
});

describe('deleteAllData', () => {
  it('removes saved inspections, the draft and every file', async () => {
    const app = await launchStorage();
    await app.saveNewInspection();
    await app.exportPdf();
    await app.completeInspection();

    await app.store.deleteAllData();

    expect(await app.countSaved()).toBe(0);
    expect(app.session.getState().draft).toBeNull();
    expect(app.fileSystem.listFiles()).toEqual([]);
  });

  it('keeps the preferences', async () => {
    const {store} = await launchStorage();
    await store.setPreference('theme', 'dark');

    await store.deleteAllData();

    expect(await store.getPreference('theme')).toBe('dark');
  });
});

import {DATABASE_DISK_KEY} from '../../../../dev/fakes/fakeDatabase';
import {
  buildBatteryAnswer,
  launchStorage,
} from '../../../../test/builders/launchStorage';

describe('a draft', () => {
  it('is read back whole after a relaunch', async () => {
    const app = await launchStorage();
    await app.completeInspection();
    await app.session.applyActions([
      {
        type: 'answerChecklistItem',
        answer: {key: 'voiceCall', result: 'warn'},
      },
    ]);

    const {session} = await app.relaunch();

    expect(session.getState().draft).toEqual(app.getRecord());
  });

  it('keeps both of two answers that are given at once', async () => {
    const app = await launchStorage();
    await app.completeInspection();

    await Promise.all(
      ['voiceCall', 'wiredCharging'].map(key =>
        app.session.applyActions([
          {
            type: 'answerChecklistItem',
            answer: {key, result: 'pass'},
          },
        ]),
      ),
    );

    const {draft} = (await app.relaunch()).session.getState();
    expect(draft.checklistAnswers).toHaveLength(2);
  });

  it('stays as it was when the write of an answer fails', async () => {
    const app = await launchStorage();
    await app.completeInspection();
    const record = app.getRecord();
    app.updateScenario({diskSpace: 'full'});

    await expect(
      app.session.applyActions([buildBatteryAnswer()]),
    ).rejects.toThrow();

    expect(app.getRecord()).toBe(record);
  });

  it('resumes after its run has ended', async () => {
    const app = await launchStorage();
    await app.completeInspection();
    const record = app.getRecord();

    app.session.endInspection();
    app.session.resumeDraft();

    expect(app.getRecord()).toBe(record);
  });

  it('is replaced, with its images, by the next full inspection', async () => {
    const app = await launchStorage();
    const first = await app.completeInspection();

    await app.completeInspection();

    expect(await app.store.loadRecord(first.id)).toBeNull();
    expect(await app.store.getImageUri(first.imagePath)).toBeNull();
  });

  it('drops a replaced image when it is saved', async () => {
    const app = await launchStorage();
    await app.completeInspection();
    await app.session.applyActions([buildBatteryAnswer(null)]);

    await app.session.saveInspection(false);

    expect(app.fileSystem.listFiles()).toEqual([]);
  });
});

describe('a Quick Check', () => {
  it('writes nothing to the database, even when exported', async () => {
    const app = await launchStorage();
    const databaseBytes = app.disk.read(DATABASE_DISK_KEY);

    await app.completeInspection({isQuick: true});
    await app.exportPdf();

    expect(app.disk.read(DATABASE_DISK_KEY)).toBe(databaseBytes);
  });

  it('does not change the draft', async () => {
    const app = await launchStorage();
    const {id} = await app.completeInspection();

    await app.saveNewInspection({isQuick: true});

    expect(app.session.getState().draft.inspection.id).toBe(id);
  });

  it('removes its images, captures and PDF when it ends', async () => {
    const app = await launchStorage();
    await app.completeInspection({isQuick: true});
    await app.fileSystem.writeTemporaryFile('capture.jpg', 'data:capture');
    await app.exportPdf();

    app.session.endInspection();
    await app.flushWrites();

    expect(app.fileSystem.listFiles()).toEqual([]);
  });

  it('becomes a saved inspection whose image outlives the cache', async () => {
    const app = await launchStorage();
    const {id, imagePath} = await app.saveNewInspection({isQuick: true});

    const {store, removeStaleFiles} = await app.relaunch();
    await removeStaleFiles();

    expect(await store.loadRecord(id)).toEqual(app.getRecord());
    expect(await store.getImageUri(imagePath)).toBe('data:battery-page');
  });

  it('can be saved after the system purged its image', async () => {
    const app = await launchStorage();
    await app.completeInspection({isQuick: true});
    await app.fileSystem.remove(app.fileSystem.cacheDirectory);

    await app.session.saveInspection(false);

    expect(await app.countSaved()).toBe(1);
  });
});

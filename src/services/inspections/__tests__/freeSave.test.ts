import {DATABASE_DISK_KEY} from '../../../../dev/fakes/fakeDatabase';
import {launchStorage} from '../../../../test/builders/launchStorage';
import {muteWarnings} from '../../../../test/muteWarnings';

muteWarnings();

async function attemptFreeSave(app, setup) {
  await app.completeInspection(setup);
  return (await app.session.saveInspection(false)).status;
}

describe('the saving rule', () => {
  it('records the first save in the keychain, for a premium user too', async () => {
    const app = await launchStorage();

    const {id} = await app.saveNewInspection();
    await app.saveNewInspection();

    expect(await app.readAppState()).toEqual({
      freeSaveUsed: true,
      freeSaveInspectionId: id,
    });
  });

  it.each([false, true])(
    'blocks a second free save and stores no report (isQuick: %s)',
    async isQuick => {
      const app = await launchStorage();
      await attemptFreeSave(app);

      expect(await attemptFreeSave(app, {isQuick})).toBe('blocked');
      expect(await app.countSaved()).toBe(1);
    },
  );

  it('treats a double tap as one save', async () => {
    const app = await launchStorage();
    const {id} = await app.completeInspection({isQuick: true});

    const outcomes = await Promise.all([
      app.session.saveInspection(false),
      app.session.saveInspection(false),
    ]);

    expect(outcomes).toEqual(
      Array(2).fill({status: 'saved', inspectionId: id}),
    );
    expect(await app.countSaved()).toBe(1);
  });

  it('drops a blocked save when the run ends', async () => {
    const app = await launchStorage();
    await attemptFreeSave(app);
    await attemptFreeSave(app);
    expect(app.session.getState().isSavePending).toBe(true);

    app.session.endInspection();

    expect(app.session.getState().isSavePending).toBe(false);
  });

  it('does not return the free save after Delete all data', async () => {
    const app = await launchStorage();
    await attemptFreeSave(app);

    await app.store.deleteAllData();

    expect(await attemptFreeSave(await app.relaunch())).toBe('blocked');
  });
});

describe('keychain faults', () => {
  it('grants no free save while the keychain cannot be read', async () => {
    const app = await launchStorage(undefined, {keychain: 'readError'});

    await expect(attemptFreeSave(app)).rejects.toThrow();

    expect(await app.countSaved()).toBe(0);
  });

  it('allows the free save once the keychain can be read again', async () => {
    const app = await launchStorage(undefined, {keychain: 'readError'});

    app.updateScenario({keychain: 'healthy'});

    expect(await attemptFreeSave(app)).toBe('saved');
  });

  it('completes a failed keychain write at the next launch, even after a delete', async () => {
    const app = await launchStorage();
    app.updateScenario({keychain: 'writeError'});
    const {id} = await app.saveNewInspection();
    await app.store.deleteInspection(id);

    const relaunched = await app.relaunch();

    expect(await relaunched.readAppState()).toMatchObject({freeSaveUsed: true});
  });
});

describe('keychain items that outlive an uninstall', () => {
  async function launchWithUsedKeychain() {
    const app = await launchStorage();
    await app.saveNewInspection();
    await app.secureStorage.setItem('entitlement', '{}');
    return app;
  }

  it('are cleared by a reinstall', async () => {
    const app = await launchWithUsedKeychain();
    await app.disk.remove(DATABASE_DISK_KEY);

    const reinstalled = await app.relaunch();

    expect(await reinstalled.secureStorage.getItem('entitlement')).toBeNull();
    expect(await attemptFreeSave(reinstalled)).toBe('saved');
  });

  it('are kept by Delete all data and a relaunch', async () => {
    const app = await launchWithUsedKeychain();
    await app.store.deleteAllData();

    const relaunched = await app.relaunch();

    expect(await relaunched.secureStorage.getItem('entitlement')).toBe('{}');
  });
});

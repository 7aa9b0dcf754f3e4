import {
  buildBatteryAnswer,
  launchStorage,
} from '../../../../test/builders/launchStorage';
import {muteWarnings} from '../../../../test/muteWarnings';

muteWarnings();

/**
 * Repeats `operate` on a new disk, failing its first write, then its second, and
 * so on. `verify` receives the relaunched app and whether `operate` resolved.
 */
async function failEachWrite(kind, {prepare, operate, verify}) {
  for (let writeIndex = 0; ; writeIndex++) {
    const app = await launchStorage();
    const prepared = await prepare(app);
    const recordBefore = app.getRecord();
    app.disk.setWriteFault({writeIndex, kind});
    const [{status}] = await Promise.allSettled([operate(app, prepared)]);
    const hasFaultOccurred = app.disk.hasWriteFaultOccurred();
    app.disk.setWriteFault(null);

    const relaunched = await app.relaunch();
    await relaunched.removeStaleFiles();
    await verify(relaunched, {
      ...prepared,
      hasSucceeded: status === 'fulfilled',
      recordBefore,
      recordAfter: app.getRecord(),
    });
    if (!hasFaultOccurred) {
      expect(writeIndex).toBeGreaterThan(1);
      return;
    }
  }
}

describe.each(['error', 'crash'])('with an injected %s at each write', kind => {
  it('an answer is stored whole or not at all', () =>
    failEachWrite(kind, {
      prepare: app => app.completeInspection(),
      operate: app => app.session.applyActions([buildBatteryAnswer(null)]),
      verify(app, {hasSucceeded, recordBefore, recordAfter}) {
        expect(recordAfter !== recordBefore).toBe(hasSucceeded);
        expect(app.session.getState().draft).toEqual(recordAfter);
      },
    }));

  it('a new inspection replaces the draft whole or not at all', () =>
    failEachWrite(kind, {
      prepare: app => app.completeInspection(),
      operate: app => app.session.startInspection(app.getRecord().inspection),
      verify(app, {hasSucceeded, recordAfter}) {
        expect(app.session.getState().draft).toEqual(recordAfter);
        expect(app.fileSystem.listFiles()).toHaveLength(hasSucceeded ? 0 : 1);
      },
    }));

  it('a draft is saved together with the free save, or stays a draft', () =>
    failEachWrite(kind, {
      prepare: app => app.completeInspection(),
      operate: app => app.session.saveInspection(false),
      async verify(app, {id, imagePath, hasSucceeded, recordAfter}) {
        expect(await app.store.loadRecord(id)).toEqual(recordAfter);
        expect(await app.countSaved()).toBe(hasSucceeded ? 1 : 0);
        expect(await app.freeSave.checkAvailability()).toBe(!hasSucceeded);
        expect((await app.readAppState()) !== null).toBe(hasSucceeded);
        expect(await app.store.getImageUri(imagePath)).not.toBeNull();
      },
    }));

  it('a Quick Check is saved together with the free save, or leaves nothing', () =>
    failEachWrite(kind, {
      prepare: app => app.completeInspection({isQuick: true}),
      operate: app => app.session.saveInspection(false),
      async verify(app, {id, hasSucceeded, recordAfter}) {
        expect(await app.store.loadRecord(id)).toEqual(
          hasSucceeded ? recordAfter : null,
        );
        expect(await app.freeSave.checkAvailability()).toBe(!hasSucceeded);
        expect(app.fileSystem.listFiles()).toHaveLength(hasSucceeded ? 1 : 0);
      },
    }));

  it('a delete removes the rows and every file, or nothing', () =>
    failEachWrite(kind, {
      async prepare(app) {
        const saved = await app.saveNewInspection();
        await app.exportPdf();
        return saved;
      },
      operate: (app, {id}) => app.store.deleteInspection(id),
      async verify(app, {id, hasSucceeded, recordBefore}) {
        expect(await app.store.loadRecord(id)).toEqual(
          hasSucceeded ? null : recordBefore,
        );
        expect(app.fileSystem.listFiles()).toHaveLength(hasSucceeded ? 0 : 2);
        expect(await app.freeSave.checkAvailability()).toBe(false);
      },
    }));
});

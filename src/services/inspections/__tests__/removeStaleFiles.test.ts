import {launchStorage} from '../../../../test/builders/launchStorage';

beforeEach(() => jest.useFakeTimers({advanceTimers: true}));

describe('removeStaleFiles', () => {
  it('removes what an interrupted Quick Check left', async () => {
    const app = await launchStorage();
    await app.completeInspection({isQuick: true});
    await app.exportPdf();
    await app.fileSystem.writeTemporaryFile('capture.jpg', 'data:capture');

    await (await app.relaunch()).removeStaleFiles();

    expect(app.fileSystem.listFiles()).toEqual([]);
  });

  it('keeps the images of a saved inspection and of the draft', async () => {
    const app = await launchStorage();
    await app.saveNewInspection();
    await app.completeInspection();

    await (await app.relaunch()).removeStaleFiles();

    expect(app.fileSystem.listFiles()).toHaveLength(2);
  });

  it('keeps the files of a Quick Check that started after the launch', async () => {
    const app = await launchStorage();
    jest.advanceTimersByTime(1000);
    await app.completeInspection({isQuick: true});
    await app.fileSystem.writeTemporaryFile('capture.jpg', 'data:capture');

    await app.removeStaleFiles();

    expect(app.fileSystem.listFiles()).toHaveLength(2);
  });

  it("keeps temporary files that are not the app's images or PDFs", async () => {
    const app = await launchStorage();
    const path = await app.fileSystem.writeTemporaryFile('webview.lock', '1');

    await (await app.relaunch()).removeStaleFiles();

    expect(app.fileSystem.listFiles()).toEqual([path]);
  });
});

import initSqlJs from 'sql.js';
import {createFakeDatabase} from '../../dev/fakes/fakeDatabase';
import {createMemoryDisk} from '../../dev/fakes/fakeDisk';
import type {FakeDisk} from '../../dev/fakes/fakeDisk';
import {createFakeFileSystem} from '../../dev/fakes/fakeFileSystem';
import {createFakeLocale} from '../../dev/fakes/fakeLocale';
import {createFakePdfRenderer} from '../../dev/fakes/fakePdfRenderer';
import {createFakeSecureStorage} from '../../dev/fakes/fakeSecureStorage';
import {createScenarioStore} from '../../dev/scenario/scenario';
import type {Scenario} from '../../dev/scenario/scenario';
import type {InspectionAction} from '../../src/domain/inspection/actions';
import type {InspectionSetup} from '../../src/domain/inspection/createInspectionRecord';
import {openStorage} from '../../src/services/inspections/openStorage';
import {prepareReportPdf} from '../../src/services/reports/prepareReportPdf';

const SETUP: InspectionSetup = {
  title: 'iPhone 13 Pro',
  mode: 'buying',
  askingPrice: 420.5,
  currencyCode: 'USD',
  target: 'anotherPhone',
  phoneFamily: 'iphone',
  isQuick: false,
};

export function buildBatteryAnswer(
  sourceImagePath: string | null = null,
): InspectionAction {
  return {
    type: 'answerIdentityCheck',
    answer: {kind: 'battery', result: 'warn', value: '76%', sourceImagePath},
  };
}

export async function createStorageFakes(
  disk: FakeDisk = createMemoryDisk(),
  scenario: Partial<Scenario> = {},
) {
  const scenarioStore = createScenarioStore(scenario);
  const fileSystem = createFakeFileSystem(scenarioStore, disk);
  return {
    disk,
    updateScenario: scenarioStore.updateScenario,
    database: createFakeDatabase(scenarioStore, disk, await initSqlJs()),
    secureStorage: createFakeSecureStorage(scenarioStore, disk),
    fileSystem,
    locale: createFakeLocale(scenarioStore),
    pdfRenderer: createFakePdfRenderer(scenarioStore, fileSystem),
  };
}

/** Opens the storage layer on the fakes, without any screen. */
export async function launchStorage(
  disk?: FakeDisk,
  scenario?: Partial<Scenario>,
) {
  const fakes = await createStorageFakes(disk, scenario);
  const {storage} = await openStorage(fakes);
  const {session, store} = storage;
  const getRecord = () => session.getState().record;

  /** Runs an inspection up to its verdict, with one battery image. */
  async function completeInspection(setup: Partial<InspectionSetup> = {}) {
    await session.startInspection({...SETUP, ...setup});
    const imagePath = await store.importImage(
      'data:battery-page',
      getRecord().inspection,
    );
    await session.applyActions([buildBatteryAnswer(imagePath)]);
    await session.applyActions([
      {
        type: 'complete',
        completedAt: '2027-01-10T14:09:00.000Z',
      },
    ]);
    return {id: getRecord().inspection.id, imagePath};
  }

  return {
    ...fakes,
    ...storage,
    getRecord,
    completeInspection,
    async saveNewInspection(setup?: Partial<InspectionSetup>) {
      const completed = await completeInspection(setup);
      await session.saveInspection(true);
      return completed;
    },
    exportPdf: (record = getRecord(), isPremium = false) =>
      prepareReportPdf(storage, fakes, {
        record,
        isPremium,
        isCancelled: () => false,
      }),
    countSaved: async () => (await store.listSummaries()).summaries.length,
    readAppState: async () =>
      JSON.parse(await fakes.secureStorage.getItem('appState')),
    /** Resolves once the file removals that are queued have finished. */
    flushWrites: () => storage.enqueueWrite(async () => {}),
    relaunch: (nextScenario?: Partial<Scenario>) =>
      launchStorage(fakes.disk, nextScenario),
  };
}

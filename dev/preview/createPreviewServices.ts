import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {createFakeServices} from '../fakes/createFakeServices';
import type {FakeServices} from '../fakes/createFakeServices';
import {seedSavedData} from '../fakes/seedSavedData';
import type {ScenarioStore} from '../scenario/scenario';
import {openIndexedDbDisk} from './indexedDbDisk';

/** The shared fakes, with a real engine in place of each that a browser can run. */
export async function createPreviewServices(
  scenarioStore: ScenarioStore,
): Promise<FakeServices> {
  const {savedData} = scenarioStore.getScenario();
  const [disk, sqlJs] = await Promise.all([
    openIndexedDbDisk(`data-${savedData}`),
    initSqlJs({locateFile: () => sqlWasmUrl}),
  ]);
  const fakes = createFakeServices(scenarioStore, disk, sqlJs);
  await seedSavedData(savedData, fakes);
  return {
    ...fakes,
  };
}

import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {createFakeServices} from '../fakes/createFakeServices';
import type {FakeServices} from '../fakes/createFakeServices';
import {createFakeCamera} from '../fakes/fakeCamera';
import {createFakeImagePicker} from '../fakes/fakeImagePicker';
import {createFakeShareSheet} from '../fakes/fakeShareSheet';
import {createFakeTextRecognizer} from '../fakes/fakeTextRecognizer';
import {seedSavedData} from '../fakes/seedSavedData';
import type {ScenarioStore} from '../scenario/scenario';
import {chooseImageInDialog} from './camera/ImageChooserDialog';
import {recognizeWithTesseract} from './camera/recognizeWithTesseract';
import {drawnSceneRenderer} from './camera/sceneRenderer';
import {createChromiumPdfRenderer} from './chromiumPdfRenderer';
import {openIndexedDbDisk} from './indexedDbDisk';
import {presentShareDialog} from './shareDialog';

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
    camera: createFakeCamera(
      scenarioStore,
      fakes.fileSystem,
      drawnSceneRenderer,
    ),
    imagePicker: createFakeImagePicker(
      scenarioStore,
      fakes.fileSystem,
      chooseImageInDialog,
    ),
    textRecognizer: createFakeTextRecognizer(
      scenarioStore,
      fakes.fileSystem,
      recognizeWithTesseract,
    ),
    pdfRenderer: createChromiumPdfRenderer(scenarioStore, fakes.fileSystem),
    shareSheet: createFakeShareSheet(
      scenarioStore,
      fakes.fileSystem,
      presentShareDialog,
    ),
  };
}

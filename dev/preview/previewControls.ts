import type {InspectionRecord} from '../../src/domain/inspection/types';
import type {FakeServices} from '../fakes/createFakeServices';
import {seedRecords} from '../fakes/seedSavedData';
import type {ScenarioStore} from '../scenario/scenario';

export interface PreviewControls {
  scenarioStore: ScenarioStore;
  services: FakeServices;
  setIsBackground(isBackground: boolean): void;
  /** Stores `records`, which the app finds at its next launch. */
  seedRecords(records: InspectionRecord[]): Promise<void>;
}

declare global {
  interface Window {
    /** Used by the scenario panel and the browser tests. */
    preview: PreviewControls;
  }
}

export function exposePreviewControls(
  scenarioStore: ScenarioStore,
  services: FakeServices,
): void {
  // The panel is in the parent window.
  scenarioStore.subscribe(() =>
    window.parent.postMessage({scenario: scenarioStore.getScenario()}),
  );
  window.preview = {
    scenarioStore,
    services,
    seedRecords: records => seedRecords(records, services),
    // react-native-web derives AppState from the document's visibility.
    setIsBackground(isBackground) {
      Object.defineProperty(document, 'visibilityState', {
        value: isBackground ? 'hidden' : 'visible',
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}

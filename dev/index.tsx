import React from 'react';
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {createPreviewServices} from './preview/createPreviewServices';
import {PhoneFrame} from './preview/PhoneFrame';
import {exposePreviewControls} from './preview/previewControls';
import {readScenario, syncScenarioToUrl} from './preview/scenarioUrl';
import {simulateTextScale} from './preview/simulateTextScale';
import {createScenarioStore} from './scenario/scenario';

/** At this width the page shows the panel, and loads itself again inside the phone frame. */
const WIDE_WINDOW_QUERY = '(min-width: 760px)';

async function renderPreview(container: HTMLElement): Promise<void> {
  const scenarioStore = createScenarioStore(readScenario());
  syncScenarioToUrl(scenarioStore);
  const root = createRoot(container);

  if (window.matchMedia(WIDE_WINDOW_QUERY).matches) {
    root.render(<PhoneFrame scenarioStore={scenarioStore} />);
    return;
  }
  const services = await createPreviewServices(scenarioStore);
  simulateTextScale(scenarioStore);
  exposePreviewControls(scenarioStore, services);
  root.render(<App services={services} />);
}

void renderPreview(document.getElementById('root')!);

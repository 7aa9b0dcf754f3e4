import {seedRecords} from '../dev/fakes/seedSavedData';
import type {Scenario} from '../dev/scenario/scenario';
import {buildInspection} from './builders/buildInspection';
import type {InspectionOptions} from './builders/buildInspection';
import {renderApp} from './renderApp';
import type {RenderedApp} from './renderApp';
import {pressControl} from './userActions';

/** Launches the app with a stored draft and resumes it at its first pending check. */
export async function resumeInspection(
  options: InspectionOptions,
  scenario?: Partial<Scenario>,
): Promise<RenderedApp> {
  const app = await renderApp({
    scenario,
    prepare: services => seedRecords([buildInspection(options)], services),
  });
  await pressControl(/^Continue “/);
  return app;
}

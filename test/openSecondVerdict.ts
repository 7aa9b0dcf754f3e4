import type {Scenario} from '../dev/scenario/scenario';
import {seedRecords} from '../dev/fakes/seedSavedData';
import {buildInspection} from './builders/buildInspection';
import {renderApp} from './renderApp';
import type {RenderedApp} from './renderApp';
import {openVerdict, startInspection} from './userActions';

/** Opens the verdict of "Second phone" for a user whose free save is used. */
export async function openSecondVerdict(
  scenario?: Partial<Scenario>,
): Promise<RenderedApp> {
  const savedRecord = buildInspection({
    title: 'First phone',
    status: 'saved',
    completedAt: '2027-01-10T13:00:00.000Z',
  });
  const app = await renderApp({
    scenario,
    prepare: services => seedRecords([savedRecord], services),
  });
  await startInspection({title: 'Second phone'});
  await openVerdict();
  return app;
}

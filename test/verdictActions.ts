import {screen} from '@testing-library/react-native';
import {seedRecords} from '../dev/fakes/seedSavedData';
import type {Scenario} from '../dev/scenario/scenario';
import {buildInspection} from './builders/buildInspection';
import type {InspectionOptions} from './builders/buildInspection';
import {renderApp} from './renderApp';
import type {RenderedApp} from './renderApp';
import {resumeInspection} from './resumeInspection';
import {openVerdict, startInspection} from './userActions';

/** Launches the app with a completed, unsaved inspection and opens its verdict. */
export async function resumeAtVerdict(
  options: InspectionOptions = {},
  scenario?: Partial<Scenario>,
): Promise<RenderedApp> {
  const app = await resumeInspection(
    {status: 'completed', completedAt: '2027-01-10T14:08:40.000Z', ...options},
    scenario,
  );
  await screen.findByRole('button', {name: 'Save report'});
  return app;
}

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

/** Opens the verdict of a Quick Check, "Station meet", that has no answers. */
export async function openQuickCheckVerdict(
  scenario?: Partial<Scenario>,
): Promise<RenderedApp> {
  const app = await renderApp({scenario});
  await startInspection({isQuick: true, title: 'Station meet'});
  await openVerdict();
  return app;
}

import {screen} from '@testing-library/react-native';
import type {Scenario} from '../dev/scenario/scenario';
import type {InspectionOptions} from './builders/buildInspection';
import type {RenderedApp} from './renderApp';
import {resumeInspection} from './resumeInspection';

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

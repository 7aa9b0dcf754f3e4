import {screen} from '@testing-library/react-native';
import {renderApp} from '../renderApp';
import {openVerdict, pressControl, startInspection} from '../userActions';

async function saveFirstReport() {
  const app = await renderApp();
  await startInspection({title: 'Station meet'});
  await openVerdict();
  await pressControl('Save report');
  return app;
}

it("lists a free user's first saved report on Home", async () => {
  await saveFirstReport();

  await pressControl('Done');

  expect(
    await screen.findByRole('button', {name: /^Station meet/}),
  ).toBeOnTheScreen();
});

it('sets freeSaveUsed on the first save', async () => {
  const {services} = await saveFirstReport();

  const appState = JSON.parse(await services.secureStorage.getItem('appState'));

  expect(appState.freeSaveUsed).toBe(true);
});

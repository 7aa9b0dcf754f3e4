import {screen} from '@testing-library/react-native';
import {buildSampleRecord} from '../../dev/fakes/sampleRecords';
import {seedRecords} from '../../dev/fakes/seedSavedData';
import {renderApp} from '../renderApp';
import {openVerdict, pressControl, startInspection} from '../userActions';

async function openSavedReport() {
  const app = await renderApp({
    prepare: services =>
      seedRecords([buildSampleRecord('negotiate')], services),
  });
  await pressControl(/^iPhone 13 Pro/);
  return app;
}

async function deleteReport() {
  await pressControl('Rename or delete');
  await pressControl('Delete');
  await pressControl('Delete report');
}

it('removes a deleted inspection from Home', async () => {
  await openSavedReport();

  await deleteReport();

  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
});

it('removes the PDF of a deleted inspection and its shared copy', async () => {
  const {services} = await openSavedReport();
  await pressControl('Export PDF');
  expect(services.fileSystem.listFiles()).toHaveLength(2);

  await deleteReport();

  expect(services.fileSystem.listFiles()).toEqual([]);
});

it('does not return the free save when the free report is deleted', async () => {
  const app = await openSavedReport();
  await deleteReport();
  await app.relaunch();
  await startInspection({isQuick: true});
  await openVerdict();

  await pressControl('Save report');

  expect(await screen.findByText('Keep every report')).toBeOnTheScreen();
});

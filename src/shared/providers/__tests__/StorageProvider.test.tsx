import {screen} from '@testing-library/react-native';
import {muteWarnings} from '../../../../test/muteWarnings';
import {renderApp} from '../../../../test/renderApp';
import {advanceTime, pressControl} from '../../../../test/userActions';
import {LAUNCH_CLEANUP_DELAY_MS} from '../../../config/storage';

muteWarnings();

describe('StorageProvider', () => {
  it.each([
    ['corrupt', 'Your saved reports are damaged'],
    ['newerVersion', 'Update OnceOver to continue'],
    ['unopenable', 'Your reports couldn’t be opened'],
  ])('explains a database that is %s', async (databaseFile, expectedTitle) => {
    await renderApp({scenario: {databaseFile}});

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('opens Home on Retry once the database opens', async () => {
    const app = await renderApp({scenario: {databaseFile: 'unopenable'}});
    await app.updateScenario({databaseFile: 'healthy'});

    await pressControl('Retry');

    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  });

  it('removes leftover files only after Home shows', async () => {
    const {services} = await renderApp({
      prepare: ({fileSystem}) =>
        fileSystem.writeTemporaryFile('capture.jpg', 'data:capture'),
    });
    expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
    expect(services.fileSystem.listFiles()).toHaveLength(1);

    await advanceTime(LAUNCH_CLEANUP_DELAY_MS);

    expect(services.fileSystem.listFiles()).toEqual([]);
  });
});

import {screen} from '@testing-library/react-native';
import {muteWarnings} from '../muteWarnings';
import {advanceTime, press, pressTwice} from '../userActions';
import {openQuickCheckVerdict} from '../verdictActions';

muteWarnings();

it('saves one report on a double tap', async () => {
  await openQuickCheckVerdict();

  await pressTwice('Save report');
  await press('Done');

  expect(
    await screen.findAllByRole('button', {name: /^Station meet/}),
  ).toHaveLength(1);
});

it.each([
  [{diskSpace: 'full'}, {diskSpace: 'available'}],
  [{keychain: 'readError'}, {keychain: 'healthy'}],
])(
  'shows a save that failed with %j, and saves on Retry',
  async (fault, recovery) => {
    const app = await openQuickCheckVerdict();
    await app.updateScenario(fault);
    await press('Save report');
    expect(screen.getByText('The report was not saved')).toBeOnTheScreen();

    await app.updateScenario(recovery);
    await press('Retry saving');

    expect(screen.getByText('Report saved')).toBeOnTheScreen();
  },
);

it('shows the failure of a save that waited for a purchase', async () => {
  const app = await openQuickCheckVerdict({savedData: 'few'});
  await press('Save report');
  await app.updateScenario({diskSpace: 'full'});

  await press(/^Start .*free trial/);
  await advanceTime(3000);

  expect(await screen.findByText('The report was not saved')).toBeOnTheScreen();
});

it('shows that a slow save is in progress', async () => {
  const {services} = await openQuickCheckVerdict();
  jest
    .spyOn(services.database, 'executeBatch')
    .mockReturnValue(new Promise(() => {}));

  await press('Save report');
  await advanceTime(200);

  expect(screen.getByRole('button', {name: 'Save report'})).toBeBusy();
});

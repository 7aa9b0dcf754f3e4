import {screen} from '@testing-library/react-native';
import {muteWarnings} from '../muteWarnings';
import {advanceTime, pressControl, pressButtonTwice} from '../userActions';
import {openQuickCheckVerdict} from '../verdictActions';

muteWarnings();

it('saves one report on a double tap', async () => {
  await openQuickCheckVerdict();

  await pressButtonTwice('Save report');
  await pressControl('Done');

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
    await pressControl('Save report');
    expect(screen.getByText('The report was not saved')).toBeOnTheScreen();

    await app.updateScenario(recovery);
    await pressControl('Retry saving');

    expect(screen.getByText('Report saved')).toBeOnTheScreen();
  },
);

it('shows the failure of a save that waited for a purchase', async () => {
  const app = await openQuickCheckVerdict({savedData: 'few'});
  await pressControl('Save report');
  await app.updateScenario({diskSpace: 'full'});

  await pressControl(/^Start .*free trial/);
  await advanceTime(3000);

  expect(await screen.findByText('The report was not saved')).toBeOnTheScreen();
});

it('shows that a slow save is in progress', async () => {
  const {services} = await openQuickCheckVerdict();
  jest
    .spyOn(services.database, 'executeBatch')
    .mockReturnValue(new Promise(() => {}));

  await pressControl('Save report');
  await advanceTime(200);

  expect(screen.getByRole('button', {name: 'Save report'})).toBeBusy();
});

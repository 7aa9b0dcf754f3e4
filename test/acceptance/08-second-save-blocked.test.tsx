import {screen} from '@testing-library/react-native';
import {pressControl} from '../userActions';
import {openSecondVerdict} from '../verdictActions';

async function openPaywall(scenario) {
  const app = await openSecondVerdict(scenario);
  await pressControl('Save report');
  return app;
}

async function listStoredTitles(app) {
  await app.relaunch();
  await screen.findByText('First phone');
  return screen
    .getAllByText(/(First|Second) phone/)
    .map(text => text.props.children);
}

function readDisk({disk}) {
  return disk.listKeys().map(key => [key, disk.read(key)]);
}

it('opens the Paywall on a second save and stores nothing', async () => {
  const app = await openSecondVerdict();
  const expectedContent = readDisk(app);
  await pressControl('Save report');
  expect(await screen.findByText('Keep every report')).toBeOnTheScreen();
  expect(readDisk(app)).toEqual(expectedContent);
});

it.each(['cancelled', 'pending', 'refused'])(
  'stores nothing when the purchase is %s',
  async store => {
    const app = await openPaywall({store});
    await pressControl('Start 7-day free trial');
    expect(await listStoredTitles(app)).toEqual(['First phone']);
  },
);

it('returns to the verdict and completes the save after a purchase', async () => {
  const app = await openPaywall();
  await pressControl('Start 7-day free trial');
  expect(await screen.findByRole('button', {name: 'Done'})).toBeOnTheScreen();
  expect(await listStoredTitles(app)).toContain('Second phone');
});

it('completes the save when the payment ends after the Paywall closed', async () => {
  const app = await openPaywall({store: 'sheetOpen'});
  await pressControl('Start 7-day free trial');
  await pressControl('Close');
  await app.updateScenario({store: 'trial'});
  expect(await screen.findByRole('button', {name: 'Done'})).toBeOnTheScreen();
  expect(await listStoredTitles(app)).toContain('Second phone');
});

it('completes the save when a pending purchase is approved later', async () => {
  const app = await openPaywall({store: 'pending'});
  await pressControl('Start 7-day free trial');
  await pressControl('Close');
  await app.updateScenario({subscription: 'annualTrial'});
  expect(await screen.findByRole('button', {name: 'Done'})).toBeOnTheScreen();
  expect(await listStoredTitles(app)).toContain('Second phone');
});

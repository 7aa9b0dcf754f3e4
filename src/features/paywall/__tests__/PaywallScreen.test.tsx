import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../../test/renderApp';
import {
  advanceTime,
  openVerdict,
  pressControl,
  startInspection,
} from '../../../../test/userActions';

const TRIAL_BUTTON = 'Start 7-day free trial';
const SELLER_WARNING = 'Is this the seller’s phone?';

async function openPaywall(scenario) {
  const app = await renderApp({scenario});
  await pressControl('Upgrade');
  return app;
}

async function expectPremiumHome() {
  expect(await screen.findByText('Premium')).toBeOnTheScreen();
  expect(screen.queryByText('Keep every report')).toBeNull();
}

describe('plans', () => {
  it('shows both plans at the prices of the store', async () => {
    await openPaywall({locale: 'de-DE'});
    expect(
      screen.getByRole('radio', {name: 'Annual, 22,99 € a year, 7 days free'}),
    ).toBeChecked();
    expect(
      screen.getByRole('radio', {name: 'Weekly, 2,99 € a week'}),
    ).not.toBeChecked();
  });

  it('states the price after the trial', async () => {
    await openPaywall();
    expect(
      screen.getByText(/^Free for 7 days, then \$19.99 a year. Renews/),
    ).toBeOnTheScreen();
  });

  it('offers no trial to an account that is not eligible', async () => {
    await openPaywall({store: 'success'});
    expect(screen.getByRole('button', {name: 'Subscribe'})).toBeOnTheScreen();
    expect(screen.queryByText(/trial|days/i)).toBeNull();
  });

  it('buys the selected plan', async () => {
    const app = await openPaywall();
    await pressControl(/^Weekly/, 'radio');
    await pressControl('Subscribe');
    expect(app.scenarioStore.getScenario().subscription).toBe('weekly');
  });
});

describe('loading', () => {
  it('shows the spinner until the timeout of 15 s', async () => {
    await openPaywall({store: 'slow'});
    await advanceTime(14_900);
    expect(screen.getByText('Loading plans')).toBeOnTheScreen();
    await advanceTime(100);
    expect(screen.getByText('The store did not answer')).toBeOnTheScreen();
  });

  it('loads the plans on Retry after a timeout', async () => {
    const app = await openPaywall({store: 'slow'});
    await advanceTime(15_000);
    await app.updateScenario({store: 'trial'});
    await pressControl('Retry');
    expect(screen.getByRole('button', {name: TRIAL_BUTTON})).toBeOnTheScreen();
  });

  it.each([
    [{network: 'offline'}, 'Connect to purchase'],
    [{store: 'offline'}, 'Connect to purchase'],
    [{store: 'unavailable'}, 'The store is not available'],
  ])('with %p shows "%s"', async (scenario, expected) => {
    await openPaywall(scenario);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('closes for a subscriber when Retry reaches the store', async () => {
    const app = await openPaywall({network: 'offline', subscription: 'annual'});
    await app.updateScenario({network: 'online'});
    await pressControl('Retry');
    await expectPremiumHome();
  });

  it.each([
    ['Terms', 'Payment and renewal'],
    ['Privacy', 'What is never stored'],
  ])('opens %s while offline', async (link, expected) => {
    await openPaywall({network: 'offline'});
    await pressControl(link, 'link');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('returns on success', async () => {
    await openPaywall();
    await pressControl(TRIAL_BUTTON);
    await expectPremiumHome();
  });

  it.each([
    ['cancelled', 'You have not been charged.'],
    ['pending', 'Waiting for approval'],
    ['refused', 'The purchase did not go through'],
    ['offline', 'Connect to purchase'],
  ])(
    'stays open when the store is %s and shows "%s"',
    async (store, expected) => {
      const app = await openPaywall();
      await app.updateScenario({store});
      await pressControl(TRIAL_BUTTON);
      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('disables the purchase button while a purchase is pending', async () => {
    const app = await openPaywall();
    await app.updateScenario({store: 'pending'});
    await pressControl(TRIAL_BUTTON);
    expect(screen.getByRole('button', {name: TRIAL_BUTTON})).toBeDisabled();
  });

  it('enables the purchase button when reopened after a pending purchase', async () => {
    const app = await openPaywall();
    await app.updateScenario({store: 'pending'});
    await pressControl(TRIAL_BUTTON);
    await pressControl('Close');
    await pressControl('Upgrade');
    expect(
      await screen.findByRole('button', {name: TRIAL_BUTTON}),
    ).toBeEnabled();
  });

  it('starts no second operation while the payment sheet is open', async () => {
    await openPaywall({store: 'sheetOpen'});
    await pressControl(TRIAL_BUTTON);
    await pressControl('Restore');
    expect(screen.getByRole('button', {name: TRIAL_BUTTON})).toBeBusy();
    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });

  it('keeps the terms open when an approval arrives behind them', async () => {
    const app = await openPaywall();
    await pressControl('Terms', 'link');
    await app.updateScenario({subscription: 'annual'});
    expect(screen.getByText('Payment and renewal')).toBeOnTheScreen();
    await pressControl('Back');
    await expectPremiumHome();
  });
});

describe('restore', () => {
  it('says when there is nothing to restore', async () => {
    await openPaywall();
    await pressControl('Restore');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('returns when the account has a subscription', async () => {
    const app = await openPaywall({store: 'offline', subscription: 'weekly'});
    await app.updateScenario({store: 'success'});
    await pressControl('Restore');
    await expectPremiumHome();
  });
});

it.each([
  ['Buying', 'This phone', 1],
  ['Buying', 'iPhone', 0],
  ['My phone', 'This phone', 0],
])(
  'for %s on %s shows %i warnings about the store account',
  async (mode, phone, expectedCount) => {
    await renderApp({scenario: {savedData: 'few'}});
    await startInspection({mode, phone, title: 'Second phone'});
    await openVerdict();
    await pressControl('Save report');
    await screen.findByText('Keep every report');
    expect(screen.queryAllByText(SELLER_WARNING)).toHaveLength(expectedCount);
  },
);

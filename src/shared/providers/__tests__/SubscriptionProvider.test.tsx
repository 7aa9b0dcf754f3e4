import {act, screen} from '@testing-library/react-native';
import {renderApp, TEST_START_TIME} from '../../../../test/renderApp';

const SEVEN_DAYS_MS = 7 * 24 * 60 * 60 * 1000;

function setClockOffset(offsetMs) {
  jest.setSystemTime(TEST_START_TIME.getTime() + offsetMs);
}

function hasPremiumBadge() {
  expect(screen.getByText('OnceOver')).toBeOnTheScreen();
  return screen.queryByText('Premium') !== null;
}

async function returnToForeground(app) {
  await app.setAppState('background');
  await app.setAppState('active');
}

const renderSubscriber = () => renderApp({scenario: {subscription: 'annual'}});

it.each([
  ['7 days minus one second', SEVEN_DAYS_MS - 1000, true],
  ['7 days plus one second', SEVEN_DAYS_MS + 1000, false],
  ['a clock that was set back', -1000, false],
])('at an offline launch after %s', async (_, offsetMs, expected) => {
  const app = await renderSubscriber();
  setClockOffset(offsetMs);
  await app.relaunch({network: 'offline'});
  expect(hasPremiumBadge()).toBe(expected);
});

it('lapses while the app stays open offline', async () => {
  const app = await renderSubscriber();
  await app.updateScenario({network: 'offline'});
  await act(() => jest.advanceTimersByTimeAsync(SEVEN_DAYS_MS - 1000));
  expect(hasPremiumBadge()).toBe(true);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(hasPremiumBadge()).toBe(false);
});

it('renews while the app stays open online', async () => {
  await renderSubscriber();
  await act(() => jest.advanceTimersByTimeAsync(SEVEN_DAYS_MS + 1000));
  expect(hasPremiumBadge()).toBe(true);
});

it('lapses when the period ended while the app was suspended', async () => {
  const app = await renderSubscriber();
  await app.updateScenario({network: 'offline'});
  setClockOffset(SEVEN_DAYS_MS + 1000);
  await returnToForeground(app);
  expect(hasPremiumBadge()).toBe(false);
});

it('refreshes on a return to the foreground', async () => {
  const app = await renderApp({
    scenario: {subscription: 'annual', network: 'offline'},
  });
  await app.updateScenario({network: 'online'});
  expect(hasPremiumBadge()).toBe(false);
  await returnToForeground(app);
  expect(hasPremiumBadge()).toBe(true);
});

it('shows Home with the cached entitlement while the store is slow', async () => {
  const app = await renderSubscriber();
  await app.relaunch({store: 'slow'});
  expect(hasPremiumBadge()).toBe(true);
});

it('replaces an unreadable cache with the answer of the store', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const app = await renderSubscriber();
  await app.services.secureStorage.setItem('entitlement', '{"isPremium":');
  await app.relaunch();
  expect(hasPremiumBadge()).toBe(true);
  warn.mockRestore();
});

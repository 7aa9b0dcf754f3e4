import {screen} from '@testing-library/react-native';
import {advanceTime, pressControl} from '../../../../../../test/userActions';
import {openSensorStep} from '../../sensors/__tests__/openSensorStep';

async function searchForFix(scenario, durationMs) {
  const app = await openSensorStep('gps', scenario);
  await advanceTime(durationMs);
  return app;
}

describe('GpsStep', () => {
  it('waits past a coarse fix and passes on the first accurate one', async () => {
    await searchForFix({}, 1000);
    expect(screen.getByText('±420 m')).toBeOnTheScreen();

    await advanceTime(600);
    expect(screen.getByText('±14 m')).toBeOnTheScreen();
    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it.each([
    ['weak', /No location fix was accurate to 100 m/],
    ['noFix', /No location fix arrived in 30 seconds/],
    ['cached', /old, stored location/],
    ['mocked', /simulating/],
  ])('is inconclusive after 30 s of %s', async (gps, detail) => {
    const app = await searchForFix({gps}, 29_900);
    expect(screen.queryByText('Could not be confirmed')).toBeNull();

    await advanceTime(100);
    expect(screen.getByText('Could not be confirmed')).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
    expect(app.services.location.getOpenHandleCount()).toBe(0);
  });

  it('treats Location off as a setting and searches on return', async () => {
    const app = await searchForFix({phone: 'pixel', gps: 'locationOff'}, 1000);
    expect(screen.getByText('Location is off')).toBeOnTheScreen();

    await app.setAppState('background');
    await app.updateScenario({gps: 'healthy'});
    await app.setAppState('active');
    await advanceTime(1600);
    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it('treats Location turned off during the search as a setting', async () => {
    const app = await searchForFix({phone: 'pixel', gps: 'noFix'}, 5000);
    await app.updateScenario({gps: 'locationOff'});
    await advanceTime(30_000);

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
    expect(screen.queryByText('Could not be confirmed')).toBeNull();
  });

  it('names Location Services on an iPhone, which reports them as a denial', async () => {
    await searchForFix({gps: 'locationOff'}, 0);

    expect(screen.getByText(/Turn on .* Location Services/)).toBeOnTheScreen();
  });

  it.each(['blocked', 'approximate'])(
    'offers Open Settings and Skip when the permission is %s',
    async locationPermission => {
      const app = await searchForFix({locationPermission}, 1000);

      expect(
        screen.getByRole('button', {name: 'Open Settings'}),
      ).toBeOnTheScreen();
      expect(screen.getByRole('button', {name: 'Skip'})).toBeOnTheScreen();
      expect(app.services.location.getOpenHandleCount()).toBe(0);
    },
  );

  it('leads with Skip, not Pass and Fail, without the permission', async () => {
    await searchForFix({locationPermission: 'blocked'}, 1000);

    expect(
      screen
        .getAllByText(/^(Skip|Fail|Pass)$/)
        .map(text => text.props.children),
    ).toEqual(['Skip', 'Fail', 'Pass']);
  });

  it('starts by itself once the permission is granted', async () => {
    await searchForFix({locationPermission: 'notAsked'}, 0);
    await pressControl('Continue to the location permission');
    await advanceTime(3000);

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });
});

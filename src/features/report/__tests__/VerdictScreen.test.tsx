import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {pressControl} from '../../../../test/userActions';
import {
  openQuickCheckVerdict,
  resumeAtVerdict,
} from '../../../../test/verdictActions';

const WORN_BATTERY = {battery: {result: 'warn', value: '76%'}};

function queryHeading(name) {
  return screen.queryByRole('heading', {name});
}

describe('the verdict', () => {
  it('is Incomplete when everything is skipped', async () => {
    await resumeAtVerdict({defaultResult: 'skipped'});
    expect(queryHeading('Incomplete')).toBeOnTheScreen();
  });

  it('is Incomplete when only Activation Lock is Unsure', async () => {
    await resumeAtVerdict({checks: {activationLock: 'warn'}});
    expect(queryHeading('Incomplete')).toBeOnTheScreen();
  });

  it('becomes Buy once the listed check is repeated and passes', async () => {
    await resumeAtVerdict({checks: {activationLock: 'warn'}});
    await pressControl(/^Activation Lock, Answered Unsure/);
    await pressControl('Yes');
    expect(queryHeading('Buy')).toBeOnTheScreen();
  });

  it('shows the offer on Negotiate', async () => {
    await resumeAtVerdict({checks: WORN_BATTERY});
    expect(
      screen.getByLabelText('Suggested offer: $399 instead of $420, 5% off'),
    ).toBeOnTheScreen();
  });

  it('suggests what to say to the seller on Negotiate', async () => {
    await resumeAtVerdict({checks: WORN_BATTERY});
    expect(screen.getByText(/I can offer \$399/)).toBeOnTheScreen();
  });

  it('is captioned for an owner in My phone mode', async () => {
    await resumeAtVerdict({mode: 'own'});
    expect(screen.getByText('What a buyer would be told')).toBeOnTheScreen();
  });

  it('is announced to screen readers', async () => {
    await resumeAtVerdict({checks: {activationLock: 'fail'}});
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Walk Away\. Walk away now\./),
    );
  });

  it('expands a long Not verified list', async () => {
    await resumeAtVerdict({defaultResult: 'pending', checks: {imei: 'fail'}});
    await pressControl(/^20 checks not run/);
    expect(
      screen.getByRole('button', {name: 'Connectivity, Not run'}),
    ).toBeOnTheScreen();
  });

  it('opens a check from the breakdown', async () => {
    await resumeAtVerdict();
    await pressControl(/^All 21 checks/);
    await pressControl(/^Haptics, Pass/);
    expect(screen.getByText(/^Test 12 of 15/)).toBeOnTheScreen();
  });
});

describe('the suggestion to send oneself the PDF', () => {
  it.each([
    ['buying', 'thisPhone', 1],
    ['buying', 'anotherPhone', 0],
    ['own', 'thisPhone', 0],
  ])(
    'in %s mode on %s appears %i times',
    async (mode, target, expectedCount) => {
      await resumeAtVerdict({mode, target});
      expect(screen.queryAllByText('Send yourself the PDF')).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('Save report', () => {
  it('mentions the open critical checklist items', async () => {
    await resumeAtVerdict({
      checklistAnswers: [{key: 'listingMatch', result: 'pass'}],
    });
    expect(
      screen.getByText(
        /Still to check before saving: company lock, blacklist and erase/,
      ),
    ).toBeOnTheScreen();
  });

  it('makes the findings read-only', async () => {
    await resumeAtVerdict({checks: {haptics: 'fail'}});
    await pressControl('Save report');
    expect(screen.queryByRole('button', {name: /^Haptics/})).toBeNull();
  });
});

describe('leaving', () => {
  it('keeps a full inspection as a draft without asking', async () => {
    await resumeAtVerdict();
    await pressControl('Close');
    expect(screen.getByRole('button', {name: /^Continue/})).toBeOnTheScreen();
  });

  it('asks before Close discards a Quick Check', async () => {
    await openQuickCheckVerdict();
    await pressControl('Close');
    expect(screen.getByText('Leave this Quick Check?')).toBeOnTheScreen();
  });

  it('asks before the Android back button discards a Quick Check', async () => {
    const app = await openQuickCheckVerdict();
    await app.pressAndroidBack();
    expect(screen.getByText('Leave this Quick Check?')).toBeOnTheScreen();
  });

  it('opens Home after the confirmation', async () => {
    await openQuickCheckVerdict();
    await pressControl('Close');
    await pressControl('Leave and discard');
    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  });

  it('does not ask once the Quick Check is saved', async () => {
    await openQuickCheckVerdict();
    await pressControl('Save report');
    await pressControl('Close');
    expect(
      screen.getByRole('button', {name: 'New Inspection'}),
    ).toBeOnTheScreen();
  });
});

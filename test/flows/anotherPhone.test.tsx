import {screen} from '@testing-library/react-native';
import {HARDWARE_TESTS} from '../../src/domain/inspection/checks';
import {renderApp} from '../renderApp';
import {pressControl, startInspection, typeText} from '../userActions';

const IMEI = '490154203237518';

async function answerIdentityChecks({
  activationLock = 'Yes',
  capacity = '91',
} = {}) {
  await typeText('On the tray or box', IMEI);
  await typeText('Settings › General › About', IMEI);
  await pressControl('Confirm');
  await pressControl(activationLock);
  await pressControl('Yes');
  await pressControl('Yes');
  await pressControl('No repairs listed');
  await typeText('Maximum capacity', capacity);
  await pressControl('Confirm and start the tests');
}

async function pressRepeatedly(name, pressCount) {
  for (let index = 0; index < pressCount; index += 1) {
    await pressControl(name);
  }
}

async function inspectPhone(setupChoices, identityAnswers) {
  await startInspection(setupChoices);
  await answerIdentityChecks(identityAnswers);
  await pressRepeatedly('Pass', HARDWARE_TESTS.length);
}

function getVerdictHeading() {
  return screen.getByRole('heading', {
    name: /^(Buy|Negotiate|Walk Away|Incomplete)$/,
  });
}

describe('a whole inspection of another phone', () => {
  it('gives Buy when every check passes', async () => {
    await renderApp();
    await inspectPhone();
    expect(getVerdictHeading()).toHaveTextContent('Buy');
  });

  it('suggests an offer 5% below the asking price for a worn battery', async () => {
    await renderApp();
    await inspectPhone({price: '$1,200'}, {capacity: '76 %'});
    expect(screen.getByText('$1,140')).toBeOnTheScreen();
  });

  it('gives Incomplete for Unsure on Activation Lock with all else passing', async () => {
    await renderApp();
    await inspectPhone({}, {activationLock: 'Unsure'});
    expect(getVerdictHeading()).toHaveTextContent('Incomplete');
  });

  it('gives Incomplete when every check is skipped', async () => {
    await renderApp();
    await startInspection();
    await pressRepeatedly('Skip', 21);
    expect(getVerdictHeading()).toHaveTextContent('Incomplete');
  });

  it('writes nothing to the database during a Quick Check', async () => {
    const {services} = await renderApp();
    const executeBatch = jest.spyOn(services.database, 'executeBatch');
    await inspectPhone({isQuick: true});
    expect(executeBatch).not.toHaveBeenCalled();
  });
});

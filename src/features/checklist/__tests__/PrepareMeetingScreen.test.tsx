import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../../test/renderApp';
import {pressControl} from '../../../../test/userActions';

const SHARE_ERROR = /^The share sheet couldn’t be opened/;

async function sendMessage(scenario) {
  const app = await renderApp({scenario});
  await pressControl(/^Prepare the meeting/);
  await pressControl('Send to the seller');
  return app;
}

describe('PrepareMeetingScreen', () => {
  it('hands the message for the seller to the share sheet', async () => {
    const app = await sendMessage();
    expect(app.services.shareSheet.getRequests()[0].message).toMatch(
      /Charge it.*box and the receipt.*Back it up.*password.*Stolen Device Protection/s,
    );
  });

  it('reports a share sheet that fails to open', async () => {
    await sendMessage({shareOutcome: 'fails'});
    expect(screen.getByText(SHARE_ERROR)).toBeOnTheScreen();
  });

  it('does not treat a cancelled share as an error', async () => {
    await sendMessage({shareOutcome: 'cancelled'});
    expect(screen.queryByText(SHARE_ERROR)).toBeNull();
  });
});

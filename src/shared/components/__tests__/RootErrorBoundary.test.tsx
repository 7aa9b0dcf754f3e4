import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../../test/renderApp';
import {pressControl} from '../../../../test/userActions';

async function causeRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const {services} = await renderApp();
  jest.spyOn(services.deviceInfo, 'getPhoneIdentity').mockImplementation(() => {
    throw new Error('Simulated native module failure');
  });
  await pressControl('New Inspection');
}

describe('RootErrorBoundary', () => {
  it('replaces a screen that throws', async () => {
    await causeRenderError();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Home on Retry', async () => {
    await causeRenderError();
    await pressControl('Retry');
    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  });
});

import {screen} from '@testing-library/react-native';
import {expectStoredResult, typeImeis} from '../identityActions';
import {renderApp} from '../renderApp';
import {pressControl, startInspection} from '../userActions';

describe.each(['iphonePro', 'pixel'])('on %s', phone => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      scenario: {
        phone,
        cameraPermission: 'notAsked',
        permissionDialog: 'refuse',
      },
    });
    await startInspection();
    await pressControl('Continue to the camera permission');
  });

  it('offers "Open Settings" after the permission is denied', async () => {
    await pressControl('Open Settings');
    expect(app.services.permissions.getOpenSettingsCount()).toBe(1);
  });

  it('accepts typed IMEIs', async () => {
    expect(screen.getByText('Open Settings')).toBeOnTheScreen();
    await typeImeis('490154203237518', '490154203237518');
    await pressControl('Confirm');
    await expectStoredResult('IMEI match', 'Pass');
  });
});

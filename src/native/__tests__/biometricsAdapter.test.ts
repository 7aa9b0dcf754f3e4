import {NativeModules, Platform} from 'react-native';

// Only the native module is replaced: the library's JavaScript runs.
const nativeModule = {isSensorAvailable: jest.fn(), simplePrompt: jest.fn()};
NativeModules.ReactNativeBiometrics = nativeModule;
const {createBiometricsAdapter} = require('../biometricsAdapter');

function describeIosError(code, text) {
  return `Error Domain=com.apple.LocalAuthentication Code=${code} "${text}" UserInfo={NSLocalizedDescription=${text}}`;
}

function getAvailability(platform, payload) {
  jest.replaceProperty(Platform, 'OS', platform);
  nativeModule.isSensorAvailable.mockResolvedValue(payload);
  return createBiometricsAdapter().getAvailability();
}

function authenticateWithRejection(platform, code, message) {
  jest.replaceProperty(Platform, 'OS', platform);
  nativeModule.simplePrompt.mockRejectedValue(
    Object.assign(new Error(message), {code}),
  );
  return createBiometricsAdapter().authenticate('Test');
}

describe('getAvailability', () => {
  it.each([
    ['ios', 'FaceID', 'faceId'],
    ['ios', 'TouchID', 'touchId'],
    ['android', 'Biometrics', 'unspecified'],
  ])('reports %s %s as %s', async (platform, biometryType, kind) => {
    expect(
      await getAvailability(platform, {available: true, biometryType}),
    ).toEqual({status: 'available', kind});
  });

  it.each([
    [-5, 'Passcode not set.', 'notEnrolled'],
    [-6, 'User has denied the use of biometry for this app.', 'unavailable'],
    [-7, 'Es sind keine Identitäten registriert.', 'notEnrolled'],
    [-8, 'Biometry is locked out.', 'lockedOut'],
  ])('maps iOS code %d (%s) to %s', async (code, text, status) => {
    const error = describeIosError(code, text);

    expect(await getAvailability('ios', {available: false, error})).toEqual({
      status,
    });
  });

  it.each([
    ['BIOMETRIC_ERROR_NONE_ENROLLED', 'notEnrolled'],
    ['BIOMETRIC_ERROR_NO_HARDWARE', 'noHardware'],
    ['BIOMETRIC_ERROR_HW_UNAVAILABLE', 'unavailable'],
    [undefined, 'unavailable'],
  ])('maps Android status %s to %s', async (error, status) => {
    expect(await getAvailability('android', {available: false, error})).toEqual(
      {status},
    );
  });
});

describe('authenticate', () => {
  it.each([
    [{success: true}, 'matched'],
    [{success: false, error: 'User cancellation'}, 'cancelled'],
  ])('maps %j to %s', async (payload, expected) => {
    nativeModule.simplePrompt.mockResolvedValue(payload);

    expect(await createBiometricsAdapter().authenticate('Test')).toBe(expected);
  });

  it('disables the passcode fallback', async () => {
    nativeModule.simplePrompt.mockResolvedValue({success: true});
    await createBiometricsAdapter().authenticate('Test');

    expect(nativeModule.simplePrompt).toHaveBeenLastCalledWith(
      expect.objectContaining({allowDeviceCredentials: false}),
    );
  });

  it.each([
    [-1, 'Application retry limit exceeded.', 'mismatched'],
    [-4, 'Canceled by another authentication.', 'cancelled'],
    [-6, 'User has denied the use of biometry for this app.', 'unavailable'],
    [-8, 'Biometry is locked out.', 'lockedOut'],
  ])('maps iOS rejection %d (%s) to %s', async (code, text, expected) => {
    const message = describeIosError(code, text);

    expect(
      await authenticateWithRejection('ios', 'biometric_error', message),
    ).toBe(expected);
  });

  it.each([
    ['1', 'Fingerprint hardware not available.', 'unavailable'],
    ['5', 'Fingerprint operation canceled.', 'cancelled'],
    ['7', 'Zu viele Versuche. Versuche es später noch einmal.', 'lockedOut'],
    ['9', 'Too many attempts. Use screen lock instead.', 'lockedOut'],
    ['11', 'No fingerprints enrolled.', 'notEnrolled'],
  ])('maps Android rejection %s (%s) to %s', async (code, text, expected) => {
    expect(await authenticateWithRejection('android', code, text)).toBe(
      expected,
    );
  });
});

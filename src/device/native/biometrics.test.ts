import {NativeModules} from 'react-native';
import {biometrics} from './biometrics';

jest.mock('react-native', () => ({
  NativeModules: {
    ReactNativeBiometrics: {
      isSensorAvailable: jest.fn(),
      simplePrompt: jest.fn(),
    },
  },
}));

const {isSensorAvailable, simplePrompt} = NativeModules.ReactNativeBiometrics;
const PROMPT = {title: 'Unlock Prontia', cancelLabel: 'Use password'};

beforeEach(() => {
  jest.resetAllMocks();
  isSensorAvailable.mockResolvedValue({
    available: true,
    biometryType: 'FaceID',
  });
});

it.each([
  [{success: true}, 'verified'],
  [{success: false, error: 'User cancellation'}, 'cancelled'],
])('converts %j to %s', async (nativeResult, expected) => {
  simplePrompt.mockResolvedValue(nativeResult);

  expect(await biometrics.verifyUser(PROMPT)).toBe(expected);
});

it('reports a lockout as a failure', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts.'));

  expect(await biometrics.verifyUser(PROMPT)).toBe('failed');
});

it('does not prompt if nothing is enrolled', async () => {
  isSensorAvailable.mockResolvedValue({
    available: false,
    error: 'BIOMETRIC_ERROR_NONE_ENROLLED',
  });

  expect(await biometrics.verifyUser(PROMPT)).toBe('unavailable');
  expect(simplePrompt).not.toHaveBeenCalled();
});

it('is unavailable if the sensor check rejects', async () => {
  isSensorAvailable.mockRejectedValue(new Error('Error detecting biometrics'));

  expect(await biometrics.isAvailable()).toBe(false);
});

it("does not accept the device's passcode", async () => {
  await biometrics.verifyUser(PROMPT);

  expect(simplePrompt.mock.lastCall[0].allowDeviceCredentials).toBe(false);
});

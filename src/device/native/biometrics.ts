import ReactNativeBiometrics from 'react-native-biometrics';
import type {Biometrics} from '../biometrics';

const sensor = new ReactNativeBiometrics({allowDeviceCredentials: false});

const isAvailable = (): Promise<boolean> =>
  sensor.isSensorAvailable().then(
    ({available}) => available,
    () => false,
  );

export const biometrics: Biometrics = {
  isAvailable,
  async verifyUser({title, cancelLabel}) {
    if (!(await isAvailable())) {
      return 'unavailable';
    }
    try {
      const {success} = await sensor.simplePrompt({
        promptMessage: title,
        cancelButtonText: cancelLabel,
      });
      return success ? 'verified' : 'cancelled';
    } catch {
      // Android's rejection has only a localized message, so its causes are indistinguishable.
      return 'failed';
    }
  },
};

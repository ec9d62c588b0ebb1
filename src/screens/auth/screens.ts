import type {FeatureScreens} from '../../types/navigation';
import ChangePasswordScreen from './ChangePasswordScreen';
import ClinicPickerScreen from './ClinicPickerScreen';
import LoginScreen from './LoginScreen';

const memberScreens = {
  ChangePassword: ChangePasswordScreen,
  ClinicPicker: ClinicPickerScreen,
};

export const authScreens: FeatureScreens = {
  unauthenticated: {Login: LoginScreen},
  patient: memberScreens,
  staff: memberScreens,
};

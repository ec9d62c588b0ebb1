import type {FeatureScreens} from '../../types/navigation';
import AddClinicScreen from './AddClinicScreen';
import ForgotPasswordScreen from './ForgotPasswordScreen';
import RecoveryEmailScreen from './RecoveryEmailScreen';
import ResetPasswordScreen from './ResetPasswordScreen';

const memberScreens = {
  AddClinic: AddClinicScreen,
  RecoveryEmail: RecoveryEmailScreen,
};

export const accountScreens: FeatureScreens = {
  unauthenticated: {
    ForgotPassword: ForgotPasswordScreen,
    ResetPassword: ResetPasswordScreen,
  },
  patient: memberScreens,
  staff: memberScreens,
};

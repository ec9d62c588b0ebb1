import type {FC, ReactElement} from 'react';
import ChangePasswordScreen from '../screens/auth/ChangePasswordScreen';
import ClinicPickerScreen from '../screens/auth/ClinicPickerScreen';
import {useAccount, useOptionalMembership} from '../state/session';
import type {RouteName, ScreenMap} from '../types/navigation';
import MembershipNavigator from './MembershipNavigator';
import NavigationRoot from './NavigationRoot';
import ScreenStack from './ScreenStack';

const renderStack = (
  initialRouteName: RouteName,
  screens: ScreenMap,
): ReactElement => (
  <NavigationRoot key={initialRouteName}>
    <ScreenStack initialRouteName={initialRouteName} screens={screens} />
  </NavigationRoot>
);

/** Leads an authenticated user through the steps that come before a membership's screens. */
const AccountNavigator: FC = () => {
  const {user} = useAccount();
  const membership = useOptionalMembership();

  if (user.mustChangePassword) {
    return renderStack('ChangePassword', {
      ChangePassword: ChangePasswordScreen,
    });
  }
  if (!membership) {
    return renderStack('ClinicPicker', {ClinicPicker: ClinicPickerScreen});
  }
  return <MembershipNavigator key={membership.id} membership={membership} />;
};

export default AccountNavigator;

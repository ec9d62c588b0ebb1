import {type FC, type ReactElement, useEffect} from 'react';
import {useDevice} from '../context/DeviceContext';
import ChangePasswordScreen from '../screens/auth/ChangePasswordScreen';
import ClinicPickerScreen from '../screens/auth/ClinicPickerScreen';
import {useAuthState, useOptionalMembership} from '../state/session';
import {useSessionLifecycle} from '../state/useSessionLifecycle';
import type {RouteName, ScreenMap} from '../types/navigation';
import {collectScreens} from './features';
import MembershipNavigator from './MembershipNavigator';
import NavigationRoot from './NavigationRoot';
import ScreenStack from './ScreenStack';

const UNAUTHENTICATED_SCREENS = collectScreens('unauthenticated');

const renderStack = (
  initialRouteName: RouteName,
  screens: ScreenMap,
): ReactElement => (
  <NavigationRoot key={initialRouteName}>
    <ScreenStack initialRouteName={initialRouteName} screens={screens} />
  </NavigationRoot>
);

/** Chooses the navigator for the session's state. */
const RootNavigator: FC = () => {
  const {splash} = useDevice();
  const authState = useAuthState();
  const membership = useOptionalMembership();
  const isRestoring = authState.status === 'restoring';
  useSessionLifecycle();

  useEffect(() => {
    if (!isRestoring) {
      splash.hide();
    }
  }, [isRestoring, splash]);

  if (isRestoring) {
    return null;
  }
  if (authState.status === 'unauthenticated') {
    return renderStack('Login', UNAUTHENTICATED_SCREENS);
  }
  if (authState.account.user.mustChangePassword) {
    return renderStack('ChangePassword', {
      ChangePassword: ChangePasswordScreen,
    });
  }
  if (!membership) {
    return renderStack('ClinicPicker', {ClinicPicker: ClinicPickerScreen});
  }
  return <MembershipNavigator key={membership.id} membership={membership} />;
};

export default RootNavigator;

import {type FC, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import {useBackgroundLock, useLockedUser} from '../state/appLock';
import {useNotificationPresses} from '../state/notificationTarget';
import {useAuthState} from '../state/session';
import {useSessionLifecycle} from '../state/useSessionLifecycle';
import AccountNavigator from './AccountNavigator';
import LoginNavigator from './LoginNavigator';
import PrivacyCover from './PrivacyCover';

/** Chooses the navigators for the session's state. */
const RootNavigator: FC = () => {
  const {splash} = useDevice();
  const {status} = useAuthState();
  const isLocked = useLockedUser() !== null;
  const isRestoring = status === 'restoring';
  useSessionLifecycle();
  useBackgroundLock();
  useNotificationPresses();

  useEffect(() => {
    if (!isRestoring) {
      splash.hide();
    }
  }, [isRestoring, splash]);

  return (
    <>
      {status === 'authenticated' && (
        <View
          collapsable={false}
          aria-hidden={isLocked}
          style={[styles.session, isLocked && styles.lockedSession]}>
          <AccountNavigator />
          <PrivacyCover />
        </View>
      )}
      {(status === 'unauthenticated' || isLocked) && <LoginNavigator />}
    </>
  );
};

const styles = StyleSheet.create({
  session: {flex: 1},
  // `display: 'none'` would destroy the native views, and with them a drawn signature.
  lockedSession: {opacity: 0, pointerEvents: 'none'},
});

export default RootNavigator;

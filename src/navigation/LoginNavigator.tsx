import type {FC} from 'react';
import {BackHandler, StyleSheet, View} from 'react-native';
import {useBackButton} from '../hooks/useBackButton';
import {collectScreens} from './features';
import NavigationRoot from './NavigationRoot';
import ScreenStack from './ScreenStack';

const SCREENS = collectScreens('unauthenticated');

/** Mounts before the stack, so it gets the back presses that would reach the locked screens. */
const BackButtonBarrier: FC = () => {
  useBackButton(BackHandler.exitApp);
  return null;
};

/** The screens that need no AuthSession. They cover those of a relocked one. */
const LoginNavigator: FC = () => (
  <View style={StyleSheet.absoluteFill}>
    <BackButtonBarrier />
    <NavigationRoot>
      <ScreenStack initialRouteName="Login" screens={SCREENS} />
    </NavigationRoot>
  </View>
);

export default LoginNavigator;

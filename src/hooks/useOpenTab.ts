import {StackActions, useNavigation} from '@react-navigation/native';
import type {TabName} from '../types/navigation';

/** Returns a function that closes the screens above the tabs and shows one tab. */
export const useOpenTab = (): ((tabName: TabName) => void) => {
  const navigation = useNavigation();
  return tabName =>
    navigation.dispatch(StackActions.popTo('Tabs', {screen: tabName}));
};

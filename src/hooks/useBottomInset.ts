import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FooterHeightContext} from '../context/FooterContext';

/** Returns the home bar's inset, unless a tab bar or a footer already covers it. */
export const useBottomInset = (): number => {
  const {bottom} = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const hasFooter = use(FooterHeightContext) > 0;
  return hasTabBar || hasFooter ? 0 : bottom;
};

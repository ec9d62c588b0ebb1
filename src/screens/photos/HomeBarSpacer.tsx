import type {FC} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useBottomInset} from '../../hooks/useBottomInset';

/** Continues a PhotoPager's bar behind the home bar. */
const HomeBarSpacer: FC = () => {
  const {colors} = useTheme();
  const height = useBottomInset();
  return <View style={{height, backgroundColor: colors.surface}} />;
};

export default HomeBarSpacer;

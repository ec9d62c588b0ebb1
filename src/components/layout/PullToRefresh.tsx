import type {FC} from 'react';
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useRefresh} from '../../hooks/useRefresh';

interface Props extends Pick<RefreshControlProps, 'children' | 'style'> {
  refetch(): Promise<unknown>;
}

/** A list's `refreshControl`. On Android the list passes itself in as `children`. */
const PullToRefresh: FC<Props> = ({refetch, style, children}) => {
  const {colors} = useTheme();
  const refreshProps = useRefresh(refetch);
  return (
    <RefreshControl
      {...refreshProps}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.accent}
      style={[style, Platform.OS === 'ios' && styles.aboveHero]}>
      {children}
    </RefreshControl>
  );
};

const styles = StyleSheet.create({aboveHero: {zIndex: 1}});

export default PullToRefresh;

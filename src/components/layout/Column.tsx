import type {FC, Ref} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../theme/tokens';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  fills?: boolean;
}

const Column: FC<Props> = ({gap, fills, style, ...viewProps}) => (
  <View
    {...viewProps}
    style={[gap && {gap: spacing[gap]}, fills && styles.filling, style]}
  />
);

const styles = StyleSheet.create({filling: {flex: 1}});

export default Column;

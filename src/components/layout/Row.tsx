import type {FC} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  wraps?: boolean;
  /** Pushes the first and the last child to opposite ends. */
  isJustified?: boolean;
}

const Row: FC<Props> = ({
  gap = 'sm',
  wraps,
  isJustified,
  style,
  ...viewProps
}) => (
  <View
    {...viewProps}
    style={[
      styles.row,
      {gap: spacing[gap]},
      wraps && styles.wrapping,
      isJustified && styles.justified,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
  justified: {justifyContent: 'space-between'},
});

export default Row;

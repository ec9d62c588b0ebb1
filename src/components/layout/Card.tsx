import type {FC, PropsWithChildren} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';
import Touchable from '../Touchable';

interface Props extends PropsWithChildren {
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
}

const Card: FC<Props> = ({onPress, style, children}) => {
  const styles = useStyles(createStyles);
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
};

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: theme.colors.surface,
      boxShadow: theme.shadows.card,
    },
  });

export default Card;

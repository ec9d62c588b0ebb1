import type {FC} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme/theme';
import {sizes, spacing} from '../theme/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): unknown;
  role?: 'radio' | 'checkbox';
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const Chip: FC<Props> = ({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
  style,
}) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}>
      <AppText
        variant="bodyMedium"
        color={isSelected ? 'onPrimary' : 'text'}
        isCentered>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    chip: {
      maxWidth: '100%',
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      borderRadius: sizes.touchTarget / 2,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  });

export default Chip;

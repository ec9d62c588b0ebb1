import {StyleSheet} from 'react-native';
import type {Theme} from '../../theme/theme';
import {radii, sizes, spacing, typography} from '../../theme/tokens';

export const createFieldStyles = ({colors, tones}: Theme) =>
  StyleSheet.create({
    frame: {
      minHeight: sizes.input,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: 14,
      paddingRight: spacing.sm,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.background,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    invalid: {
      borderColor: tones.error.text,
      boxShadow: `0 0 0 1px ${tones.error.text}`,
    },
    texts: {flex: 1, paddingVertical: 6},
    // No lineHeight: it misplaces the text of a single-line input on iOS.
    input: {
      minHeight: typography.reading.lineHeight,
      padding: 0,
      fontFamily: typography.reading.fontFamily,
      fontSize: typography.reading.fontSize,
      color: colors.text,
    },
    multilineInput: {minHeight: 120, textAlignVertical: 'top'},
  });

import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme/theme';
import {
  COMPACT_MAX_FONT_SCALE,
  spacing,
  type TextVariant,
} from '../theme/tokens';
import AppText from './AppText';
import Card from './layout/Card';

const MISSING_VALUE = '–';

interface Props {
  figures: {label: string; value: string | number | null | undefined}[];
  variant: TextVariant;
}

/** A card of labelled values, side by side. */
const FigureBand: FC<Props> = ({figures, variant}) => {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {figures.map(({label, value}, index) => (
        <View
          key={label}
          accessible
          style={[styles.figure, index > 0 && styles.divided]}>
          <AppText
            variant={variant}
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {value ?? MISSING_VALUE}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {flexDirection: 'row', gap: 0, paddingHorizontal: 0},
    figure: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: '31%',
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
    },
    divided: {borderLeftWidth: 1, borderLeftColor: colors.divider},
  });

export default FigureBand;

import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MonthlyAmount} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import {useStyles} from '../../context/ThemeContext';
import {useFormatter} from '../../hooks/useFormatter';
import type {Theme} from '../../theme/theme';
import {COMPACT_MAX_FONT_SCALE, spacing} from '../../theme/tokens';
import {capitalizeFirst} from '../../utils/text';

const MAX_BAR_HEIGHT = 126;
const MIN_BAR_HEIGHT = 3;
const BAR_MARGIN = 6;

/** A bar for each month. The last is the report's own. */
const ReceivedChart: FC<{months: MonthlyAmount[]}> = ({months}) => {
  const {t} = useTranslation();
  const {formatDate, formatMoney, formatNumber} = useFormatter();
  const styles = useStyles(createStyles);
  const maximum = Math.max(1, ...months.map(({amount}) => Number(amount)));

  const abbreviateAmount = (value: number): string => {
    if (value >= 999_500) {
      return t('reports.chart.millions', {value: formatNumber(value / 1e6, 1)});
    }
    return value >= 1000
      ? t('reports.chart.thousands', {
          value: formatNumber(value / 1000, value < 10_000 ? 1 : 0),
        })
      : formatNumber(value);
  };

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('reports.chart.title')}
      </AppText>
      <View style={styles.chart}>
        {months.map(({startDate, amount}, index) => (
          <Column
            key={startDate}
            accessible
            role="img"
            aria-label={`${formatDate(startDate, 'monthYear')}: ${formatMoney(amount)}`}
            fills
            gap="xs">
            <AppText
              variant="captionStrong"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {abbreviateAmount(Number(amount))}
            </AppText>
            <View
              style={[
                styles.bar,
                index === months.length - 1 && styles.currentBar,
                {height: (Number(amount) / maximum) * MAX_BAR_HEIGHT},
              ]}
            />
            <AppText
              variant="caption"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {capitalizeFirst(formatDate(startDate, 'shortMonth'))}
            </AppText>
          </Column>
        ))}
      </View>
    </Card>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    chart: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      marginHorizontal: -BAR_MARGIN,
    },
    bar: {
      minHeight: MIN_BAR_HEIGHT,
      marginHorizontal: BAR_MARGIN,
      borderRadius: spacing.sm,
      backgroundColor: colors.accentMuted,
    },
    currentBar: {backgroundColor: colors.primary},
  });

export default ReceivedChart;

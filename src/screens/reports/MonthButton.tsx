import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import OptionSheet from '../../components/sheets/OptionSheet';
import Touchable from '../../components/Touchable';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormatter} from '../../hooks/useFormatter';
import type {DateStyle} from '../../i18n/datePatterns';
import {
  COMPACT_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import {addMonths, getFirstDate} from '../../utils/months';
import {capitalizeFirst} from '../../utils/text';

const MONTH_COUNT = 24;

/** Months are `YYYY-MM`. */
interface Props {
  month: string;
  latestMonth: string;
  onChange(month: string): void;
}

const MonthButton: FC<Props> = ({month, latestMonth, onChange}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const sheet = useDisclosure();
  const isCurrentYear = month.slice(0, 4) === latestMonth.slice(0, 4);

  const formatMonth = (value: string, style: DateStyle): string =>
    capitalizeFirst(formatDate(getFirstDate(value), style));

  const options = Array.from({length: MONTH_COUNT}, (_, index) => {
    const value = addMonths(latestMonth, -index);
    return {value, label: formatMonth(value, 'monthYear')};
  });

  return (
    <>
      <Touchable
        aria-label={t('reports.changeMonth', {
          month: formatMonth(month, 'monthYear'),
        })}
        onPress={sheet.open}
        style={styles.button}>
        <AppText
          variant="bodyStrong"
          color="onHeader"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatMonth(month, isCurrentYear ? 'month' : 'monthYear')}
        </AppText>
        <Icon name="chevron-down" size={20} color="onHeader" />
      </Touchable>
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('reports.month')}
        options={options}
        value={month}
        onSelect={onChange}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});

export default MonthButton;

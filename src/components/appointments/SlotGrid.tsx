import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SlotRead} from '../../api/generated/api.schemas';
import {useFormatter} from '../../hooks/useFormatter';
import {radii, spacing} from '../../theme/tokens';
import type {IconName} from '../../types/icons';
import {
  DAY_PERIODS,
  type DayPeriod,
  getDayPeriod,
} from '../../utils/dayPeriods';
import AppText from '../AppText';
import Chip from '../Chip';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';

const PERIOD_ICONS: Record<DayPeriod, IconName> = {
  morning: 'weather-sunset-up',
  afternoon: 'white-balance-sunny',
  evening: 'weather-night',
};

interface Props {
  slots: SlotRead[];
  selectedStart: string | null;
  onSelect(start: string): void;
}

const SlotGrid: FC<Props> = ({slots, selectedStart, onSelect}) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const labelledSlots = slots.map(({start}) => ({
    start,
    time: formatTime(start),
  }));

  return DAY_PERIODS.map(period => {
    const periodSlots = labelledSlots.filter(
      ({time}) => getDayPeriod(time) === period,
    );
    if (periodSlots.length === 0) {
      return null;
    }
    return (
      <Column key={period} gap="sm">
        <Row>
          <Icon name={PERIOD_ICONS[period]} size={20} color="accent" />
          <AppText variant="bodyStrong">
            {t(`common.dayPeriod.${period}`)}
          </AppText>
        </Row>
        <View role="radiogroup" style={styles.grid}>
          {periodSlots.map(({start, time}) => (
            <View key={start} style={styles.cell}>
              <Chip
                label={time}
                isSelected={start === selectedStart}
                onPress={() => onSelect(start)}
                style={styles.slot}
              />
            </View>
          ))}
        </View>
      </Column>
    );
  });
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs},
  cell: {minWidth: '33.3%', padding: spacing.xs},
  slot: {borderRadius: radii.control},
});

export default SlotGrid;

import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Touchable from '../../../components/Touchable';
import {useStyles} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Theme} from '../../../theme/theme';
import {radii, sizes} from '../../../theme/tokens';
import {capitalizeFirst} from '../../../utils/text';
import CompactText from '../CompactText';
import {listWeekDates} from '../weeks';

interface Props {
  date: string;
  today: string;
  onSelect(date: string): void;
}

const WeekDays: FC<Props> = ({date: selectedDate, today, onSelect}) => {
  const styles = useStyles(createStyles);
  const {formatDate} = useFormatter();
  return (
    <View role="radiogroup" style={styles.days}>
      {listWeekDates(selectedDate).map(date => {
        const isSelected = date === selectedDate;
        const color = isSelected ? 'headerInset' : 'onHeader';
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'longWeekday')}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              date === today && styles.today,
              isSelected && styles.selected,
            ]}>
            <CompactText color={color}>
              {capitalizeFirst(formatDate(date, 'weekday'))}
            </CompactText>
            <CompactText variant="heading" color={color}>
              {formatDate(date, 'day')}
            </CompactText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    days: {flexDirection: 'row'},
    day: {
      flex: 1,
      minHeight: sizes.button,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.header,
    },
    today: {borderColor: colors.onHeader},
    selected: {backgroundColor: colors.onHeader},
  });

export default WeekDays;

import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {useStyles} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Theme} from '../../../theme/theme';
import type {GridColumn} from './columns';
import {type Geometry, getTapStart} from './geometry';
import {formatMinute, HOUR_STARTS} from './minutes';

const MAX_TAP_DISTANCE = 10;

interface Props {
  columns: GridColumn[];
  geometry: Geometry;
}

/** Hour lines and shaded hours off. A tap starts an appointment at that time. */
const GridBackground: FC<Props> = ({columns, geometry}) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {getInstant} = useFormatter();
  const {columnWidth, minuteHeight} = geometry;

  const openForm = (x: number, y: number): void => {
    const column = columns[Math.floor(x / columnWidth)];
    if (column) {
      const time = formatMinute(getTapStart(column, y / minuteHeight));
      navigation.navigate('AppointmentForm', {
        professionalId: column.professional.id,
        start: getInstant(column.date, time),
      });
    }
  };

  const gesture = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => scheduleOnRN(openForm, x, y),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.background}>
        {columns.map(({key, workingSpans}) => (
          <View key={key} style={styles.column}>
            {workingSpans.map(({start, end}) => (
              <View
                key={start}
                style={[
                  styles.workingHours,
                  {
                    top: start * minuteHeight,
                    height: (end - start) * minuteHeight,
                  },
                ]}
              />
            ))}
          </View>
        ))}
        {HOUR_STARTS.map(minute => (
          <View
            key={minute}
            style={[styles.hourLine, {top: minute * minuteHeight}]}
          />
        ))}
      </View>
    </GestureDetector>
  );
};

const createStyles = ({colors, tones, isDark}: Theme) =>
  StyleSheet.create({
    background: {
      flex: 1,
      flexDirection: 'row',
      backgroundColor: isDark ? colors.background : tones.neutral.background,
    },
    column: {flex: 1, borderLeftWidth: 1, borderLeftColor: colors.divider},
    workingHours: {
      position: 'absolute',
      left: 0,
      right: 0,
      backgroundColor: colors.surface,
    },
    hourLine: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: 1,
      backgroundColor: colors.divider,
    },
  });

export default GridBackground;

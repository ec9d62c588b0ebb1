import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {useNow} from '../../../hooks/useNow';
import type {Theme} from '../../../theme/theme';
import type {GridColumn} from './columns';
import type {Geometry} from './geometry';
import {parseMinute} from './minutes';

const DOT_SIZE = 8;

interface Props {
  columns: GridColumn[];
  geometry: Geometry;
}

/** Crosses today's columns at the current time. */
const NowLine: FC<Props> = ({columns, geometry}) => {
  const styles = useStyles(createStyles);
  const {formatTime, getClinicDate} = useFormatter();
  const now = useNow();
  const today = getClinicDate(now);
  const isToday = ({date}: GridColumn): boolean => date === today;
  if (!columns.some(isToday)) {
    return null;
  }
  const frame = {
    top: parseMinute(formatTime(now)) * geometry.minuteHeight,
    left: columns.findIndex(isToday) * geometry.columnWidth,
    width: columns.filter(isToday).length * geometry.columnWidth,
  };
  return (
    <View style={[styles.frame, frame]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
};

const createStyles = ({tones}: Theme) =>
  StyleSheet.create({
    frame: {
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: -DOT_SIZE / 2,
      pointerEvents: 'none',
    },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      backgroundColor: tones.error.text,
    },
    // Translucent, so that a name under it stays legible.
    line: {
      flex: 1,
      height: 2,
      opacity: 0.45,
      backgroundColor: tones.error.text,
    },
  });

export default NowLine;

import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import {useStyles} from '../../../context/ThemeContext';
import type {Theme} from '../../../theme/theme';
import {sizes} from '../../../theme/tokens';
import {countMinutesBetween} from '../../../utils/calendar';
import CompactText from '../CompactText';
import {cardStyles, NARROW_CARD_WIDTH} from './cardStyles';
import {type DragState, getDropTarget, type Point} from './drag';
import type {Geometry} from './geometry';
import {formatMinute} from './minutes';

const SNAP_TIMING = {duration: 150};

interface Props {
  appointment: AppointmentRead;
  drag: SharedValue<DragState>;
  scrollOffset: DerivedValue<Point>;
  geometry: Geometry;
}

/** Marks the drop target. It moves on the UI thread, and renders only when its time changes. */
const DragPreview: FC<Props> = ({
  appointment,
  drag,
  scrollOffset,
  geometry,
}) => {
  const styles = useStyles(createStyles);
  const [minute, setMinute] = useState<number>();
  const {columnWidth, minuteHeight} = geometry;
  const height =
    countMinutesBetween(appointment.start, appointment.end) * minuteHeight;

  const target = useDerivedValue(() =>
    getDropTarget(drag.get(), scrollOffset.get(), geometry),
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(
          target.get().columnIndex * columnWidth,
          SNAP_TIMING,
        ),
      },
      {translateY: withTiming(target.get().minute * minuteHeight, SNAP_TIMING)},
    ],
  }));
  useAnimatedReaction(
    () => target.get().minute,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setMinute, current);
      }
    },
  );

  return (
    <Animated.View
      style={[
        cardStyles.frame,
        styles.frame,
        {width: columnWidth, height},
        positionStyle,
      ]}>
      <View
        style={[
          cardStyles.card,
          columnWidth < NARROW_CARD_WIDTH && cardStyles.narrowCard,
          styles.card,
        ]}>
        <CompactText variant="captionStrong" color="onPrimary" isTabular>
          {minute !== undefined && formatMinute(minute)}
        </CompactText>
        <CompactText color="onPrimary">{appointment.patientName}</CompactText>
      </View>
    </Animated.View>
  );
};

const createStyles = ({colors, shadows}: Theme) =>
  StyleSheet.create({
    frame: {
      top: 0,
      left: 0,
      minHeight: sizes.touchTarget,
      pointerEvents: 'none',
    },
    card: {backgroundColor: colors.primary, boxShadow: shadows.floating},
  });

export default DragPreview;

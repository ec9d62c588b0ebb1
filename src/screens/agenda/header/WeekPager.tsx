import type {FC, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/layout/Row';
import {ANIMATION_DURATION_MS, sizes, spacing} from '../../../theme/tokens';
import {addCalendarDays} from '../../../utils/calendar';
import {WEEK_DAY_COUNT} from '../weeks';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 40;

interface Props extends PropsWithChildren {
  date: string;
  hasArrows: boolean;
  onChange(date: string): void;
}

/** Moves `date` by a week, with a swipe over its children or with the arrows beside them. */
const WeekPager: FC<Props> = ({date, hasArrows, onChange, children}) => {
  const {t} = useTranslation();
  const offset = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  const addWeeks = (weekCount: number): void =>
    onChange(addCalendarDays(date, weekCount * WEEK_DAY_COUNT));

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({translationX}) => offset.set(translationX),
    onDeactivate: ({translationX, canceled}) => {
      if (!canceled && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(addWeeks, -Math.sign(translationX));
        // The new week enters from the opposite side.
        offset.set(-translationX);
      }
      offset.set(withTiming(0, {duration: ANIMATION_DURATION_MS}));
    },
  });

  return (
    <Row style={[styles.pager, !hasArrows && styles.padded]}>
      {hasArrows && (
        <IconButton
          icon="chevron-left"
          color="onHeader"
          label={t('agenda.previousWeek')}
          onPress={() => addWeeks(-1)}
        />
      )}
      <View style={styles.viewport}>
        <GestureDetector gesture={gesture}>
          <Animated.View style={[styles.page, swipeStyle]}>
            {children}
          </Animated.View>
        </GestureDetector>
      </View>
      {hasArrows && (
        <IconButton
          icon="chevron-right"
          color="onHeader"
          label={t('agenda.nextWeek')}
          onPress={() => addWeeks(1)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  pager: {gap: 0, paddingBottom: spacing.sm},
  padded: {paddingHorizontal: 10},
  viewport: {flex: 1, marginHorizontal: -spacing.xs, overflow: 'hidden'},
  page: {minHeight: sizes.button, justifyContent: 'center'},
});

export default WeekPager;

import {replaceEqualDeep} from '@tanstack/react-query';
import {type FC, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {radii, sizes} from '../../theme/tokens';
import FlowCard from './FlowCard';
import type {BoardMotion} from './useBoardMotion';
import {useCardDragGesture} from './useCardDragGesture';

const LONG_PRESS_DURATION_MS = 250;
// Less than the distance at which a scroll view takes the touch.
const HANDLE_ACTIVATION_DISTANCE = 2;

/** Keeps its identity between renders of the board. */
export interface CardController {
  motion: BoardMotion;
  startDrag(appointment: AppointmentRead): void;
  openMenu(appointmentId: string): void;
}

interface Props {
  appointment: AppointmentRead;
  isLifted: boolean;
  controller: CardController;
}

/** A drag starts at once on the handle, and after a long press anywhere else. */
const DraggableCard: FC<Props> = ({appointment, isLifted, controller}) => {
  const styles = useStyles(createStyles);
  const cardRef = useAnimatedRef<Animated.View>();
  const dragOptions = {
    motion: controller.motion,
    cardRef,
    onStart: () => controller.startDrag(appointment),
  };
  const cardGesture = useCardDragGesture({
    ...dragOptions,
    longPressMs: LONG_PRESS_DURATION_MS,
  });
  const handleGesture = useCardDragGesture({
    ...dragOptions,
    minDistance: HANDLE_ACTIVATION_DISTANCE,
  });

  return (
    <Animated.View ref={cardRef} collapsable={false}>
      {isLifted && (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]} />
      )}
      <GestureDetector gesture={cardGesture}>
        <View collapsable={false} style={isLifted && styles.hidden}>
          <FlowCard
            appointment={appointment}
            onPress={() => !isLifted && controller.openMenu(appointment.id)}
          />
        </View>
      </GestureDetector>
      <GestureDetector gesture={handleGesture}>
        <View collapsable={false} style={styles.handle} />
      </GestureDetector>
    </Animated.View>
  );
};

/** Compares appointments by value, because an insertion into a cached list copies later items. */
const arePropsEqual = (previous: Props, next: Props): boolean =>
  previous.isLifted === next.isLifted &&
  previous.controller === next.controller &&
  replaceEqualDeep(previous.appointment, next.appointment) ===
    previous.appointment;

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    placeholder: {
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      borderRadius: radii.card,
      opacity: 0.5,
    },
    hidden: {opacity: 0},
    handle: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: sizes.touchTarget,
      height: sizes.input,
    },
  });

export default memo(DraggableCard, arePropsEqual);

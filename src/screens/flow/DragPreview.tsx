import {type FC, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {
  CARE_STAGES,
  type CareStage,
} from '../../components/appointments/careStages';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {ANIMATION_DURATION_MS, radii} from '../../theme/tokens';
import {COLUMN_PADDING, getColumnIndexAt} from './boardLayout';
import FlowCard from './FlowCard';
import type {BoardMotion} from './useBoardMotion';
import {useEdgeScroll} from './useEdgeScroll';

const SPRING = {duration: ANIMATION_DURATION_MS, dampingRatio: 0.75};

interface Props {
  appointment: AppointmentRead;
  motion: BoardMotion;
  /** Resolves to whether the server accepted the move. */
  onDrop(appointment: AppointmentRead, stage: CareStage): Promise<boolean>;
  /** The card has left its column, by this drop or by another user's change. */
  hasMoved: boolean;
  onEnd(): void;
}

/** The lifted copy of a card. It is mounted from the start of a drag until its outcome. */
const DragPreview: FC<Props> = ({
  appointment,
  motion,
  onDrop,
  hasMoved,
  onEnd,
}) => {
  const styles = useStyles(createStyles);
  const {
    layout,
    scrollRef,
    scrollOffset,
    origin,
    translationX,
    translationY,
    pointerX,
    phase,
  } = motion;
  useEdgeScroll(motion);
  useEffect(() => () => origin.set(null), [origin]);
  useEffect(() => {
    if (hasMoved) {
      onEnd();
    }
  }, [hasMoved, onEnd]);

  const returnToOrigin = (): void => {
    const startOffset = origin.get()?.scrollOffset;
    // The origin is gone if another user's change has already moved the card.
    if (startOffset !== undefined) {
      scrollRef.current?.scrollTo({x: startOffset});
      translationY.set(withSpring(0, SPRING));
      translationX.set(withSpring(0, SPRING, () => scheduleOnRN(onEnd)));
    }
  };

  const dropCard = async (columnIndex: number): Promise<void> => {
    const stage = CARE_STAGES[columnIndex];
    if (!stage || stage === appointment.status) {
      returnToOrigin();
    } else if (await onDrop(appointment, stage)) {
      scrollRef.current?.scrollTo({x: layout.columnOffsets[columnIndex]});
    } else {
      returnToOrigin();
    }
  };

  useAnimatedReaction(
    () => phase.get(),
    (currentPhase, previousPhase) => {
      if (currentPhase === previousPhase) {
        return;
      }
      if (currentPhase === 'dropped') {
        const contentX = pointerX.get() + scrollOffset.get();
        scheduleOnRN(dropCard, getColumnIndexAt(layout, contentX));
      } else if (currentPhase === 'cancelled') {
        scheduleOnRN(returnToOrigin);
      }
    },
  );

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: (origin.get()?.x ?? 0) + translationX.get()},
      {translateY: (origin.get()?.y ?? 0) + translationY.get()},
      {rotate: '3deg'},
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.preview,
        {width: layout.columnWidth - 2 * COLUMN_PADDING},
        positionStyle,
      ]}>
      <FlowCard appointment={appointment} />
    </Animated.View>
  );
};

const createStyles = ({shadows}: Theme) =>
  StyleSheet.create({
    preview: {
      position: 'absolute',
      top: 0,
      left: 0,
      borderRadius: radii.card,
      boxShadow: shadows.floating,
      pointerEvents: 'none',
    },
  });

export default DragPreview;

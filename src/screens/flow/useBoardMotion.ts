import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import {type BoardLayout, computeBoardLayout} from './boardLayout';

type DragPhase = 'dragging' | 'dropped' | 'cancelled';

/** Where a drag started. `x` and `y` locate the card on the board. */
interface DragOrigin {
  /** Identifies the gesture, so that a second finger cannot move the card. */
  handlerTag: number;
  x: number;
  y: number;
  scrollOffset: number;
}

/** Scrolling and dragging change only these shared values, so their frames render nothing. */
export interface BoardMotion {
  layout: BoardLayout;
  boardRef: AnimatedRef<Animated.View>;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  /** Null while no card is lifted. */
  origin: SharedValue<DragOrigin | null>;
  translationX: SharedValue<number>;
  translationY: SharedValue<number>;
  pointerX: SharedValue<number>;
  phase: SharedValue<DragPhase>;
}

export const useBoardMotion = (): BoardMotion => {
  const {width} = useWindowDimensions();
  const boardRef = useAnimatedRef<Animated.View>();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const origin = useSharedValue<DragOrigin | null>(null);
  const translationX = useSharedValue(0);
  const translationY = useSharedValue(0);
  const pointerX = useSharedValue(0);
  const phase = useSharedValue<DragPhase>('cancelled');

  return useMemo(
    () => ({
      layout: computeBoardLayout(width),
      boardRef,
      scrollRef,
      scrollOffset,
      origin,
      translationX,
      translationY,
      pointerX,
      phase,
    }),
    [
      width,
      boardRef,
      scrollRef,
      scrollOffset,
      origin,
      translationX,
      translationY,
      pointerX,
      phase,
    ],
  );
};

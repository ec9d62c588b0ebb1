import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type DerivedValue,
  useAnimatedRef,
  useDerivedValue,
  useScrollOffset,
} from 'react-native-reanimated';
import type {Point} from './drag';

export interface GridScroll {
  horizontalView: AnimatedRef<Animated.ScrollView>;
  verticalView: AnimatedRef<Animated.ScrollView>;
  offset: DerivedValue<Point>;
}

/** The grid's two scroll views, and their offsets on the UI thread. */
export const useGridScroll = (): GridScroll => {
  const horizontalView = useAnimatedRef<Animated.ScrollView>();
  const verticalView = useAnimatedRef<Animated.ScrollView>();
  const x = useScrollOffset(horizontalView);
  const y = useScrollOffset(verticalView);
  const offset = useDerivedValue(() => ({x: x.get(), y: y.get()}));
  return {horizontalView, verticalView, offset};
};

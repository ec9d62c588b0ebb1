import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {type AnimatedRef, measure} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {BoardMotion} from './useBoardMotion';

interface Options {
  motion: BoardMotion;
  cardRef: AnimatedRef<Animated.View>;
  /** The drag starts after `minDistance`, or else after a press of `longPressMs`. */
  minDistance?: number;
  longPressMs?: number;
  onStart(): void;
}

/** Writes a drag of the card into `motion`, on the UI thread. */
export const useCardDragGesture = ({
  motion,
  cardRef,
  minDistance,
  longPressMs,
  onStart,
}: Options): PanGesture => {
  const {
    boardRef,
    scrollOffset,
    origin,
    translationX,
    translationY,
    pointerX,
    phase,
  } = motion;

  return usePanGesture({
    minDistance,
    activateAfterLongPress: longPressMs,
    onActivate: ({handlerTag, absoluteX}) => {
      const card = measure(cardRef);
      const board = measure(boardRef);
      if (origin.get() || !card || !board) {
        return;
      }
      origin.set({
        handlerTag,
        x: card.pageX - board.pageX,
        y: card.pageY - board.pageY,
        scrollOffset: scrollOffset.get(),
      });
      translationX.set(0);
      translationY.set(0);
      pointerX.set(absoluteX);
      phase.set('dragging');
      scheduleOnRN(onStart);
    },
    onUpdate: event => {
      if (
        event.handlerTag === origin.get()?.handlerTag &&
        phase.get() === 'dragging'
      ) {
        translationX.set(event.translationX);
        translationY.set(event.translationY);
        pointerX.set(event.absoluteX);
      }
    },
    onDeactivate: ({handlerTag, canceled}) => {
      if (
        handlerTag === origin.get()?.handlerTag &&
        phase.get() === 'dragging'
      ) {
        phase.set(canceled ? 'cancelled' : 'dropped');
      }
    },
  });
};

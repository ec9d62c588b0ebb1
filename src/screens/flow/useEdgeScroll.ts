import {
  clamp,
  scrollTo,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import {getEdgeVelocity} from '../../utils/edgeVelocity';
import type {BoardMotion} from './useBoardMotion';

/** Scrolls the board while a card is held near the edge that it was dragged towards. */
export const useEdgeScroll = (motion: BoardMotion): void => {
  const {layout, scrollRef, origin, translationX, pointerX, phase} = motion;
  // Scroll events arrive a frame late, so `scrollOffset` cannot accumulate the distance.
  const requestedOffset = useSharedValue<number | null>(null);

  useFrameCallback(({timeSincePreviousFrame}) => {
    const velocity = getEdgeVelocity(
      pointerX.get() - translationX.get(),
      translationX.get(),
      layout.width,
    );
    const offset = requestedOffset.get() ?? origin.get()?.scrollOffset;
    if (phase.get() !== 'dragging' || velocity === 0 || offset === undefined) {
      return;
    }
    const nextOffset = clamp(
      offset + velocity * (timeSincePreviousFrame ?? 0),
      0,
      layout.maxOffset,
    );
    requestedOffset.set(nextOffset);
    scrollTo(scrollRef, nextOffset, 0, false);
  });
};

import {
  clamp,
  scrollTo,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import type {BoardMotion} from './useBoardMotion';

const EDGE_WIDTH = 48;
const MAX_POINTS_PER_MS = 0.6;

/** Scrolls the board while a card is held near the edge that it was dragged towards. */
export const useEdgeScroll = (motion: BoardMotion): void => {
  const {layout, scrollRef, origin, translationX, pointerX, phase} = motion;
  // Scroll events arrive a frame late, so `scrollOffset` cannot accumulate the distance.
  const requestedOffset = useSharedValue<number | null>(null);

  useFrameCallback(({timeSincePreviousFrame}) => {
    const direction = translationX.get() > 0 ? 1 : -1;
    const edgeDistance =
      direction > 0 ? layout.width - pointerX.get() : pointerX.get();
    const offset = requestedOffset.get() ?? origin.get()?.scrollOffset;
    if (
      phase.get() !== 'dragging' ||
      edgeDistance >= EDGE_WIDTH ||
      offset === undefined
    ) {
      return;
    }
    const velocity =
      direction *
      MAX_POINTS_PER_MS *
      (1 - Math.max(edgeDistance, 0) / EDGE_WIDTH);
    const nextOffset = clamp(
      offset + velocity * (timeSincePreviousFrame ?? 0),
      0,
      layout.maxOffset,
    );
    requestedOffset.set(nextOffset);
    scrollTo(scrollRef, nextOffset, 0, false);
  });
};

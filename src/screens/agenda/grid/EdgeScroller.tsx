import type {FC} from 'react';
import {
  scrollTo,
  type SharedValue,
  useFrameCallback,
} from 'react-native-reanimated';
import {getEdgeVelocity} from '../../../utils/edgeVelocity';
import type {DragState} from './drag';
import type {Size} from './geometry';
import type {GridScroll} from './useGridScroll';

interface Props {
  drag: SharedValue<DragState>;
  scroll: GridScroll;
  viewport: Size;
}

/** While mounted, scrolls the grid when the dragging pointer is near an edge of the viewport. */
const EdgeScroller: FC<Props> = ({drag, scroll, viewport}) => {
  const {horizontalView, verticalView, offset} = scroll;

  useFrameCallback(({timeSincePreviousFrame}) => {
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const {origin, initialScroll, translation} = drag.get();
    const {x, y} = offset.get();
    const velocityX = getEdgeVelocity(
      origin.x - initialScroll.x,
      translation.x,
      viewport.width,
    );
    const velocityY = getEdgeVelocity(
      origin.y - initialScroll.y,
      translation.y,
      viewport.height,
    );
    if (velocityX !== 0) {
      scrollTo(horizontalView, x + velocityX * elapsedMs, 0, false);
    }
    if (velocityY !== 0) {
      scrollTo(verticalView, 0, y + velocityY * elapsedMs, false);
    }
  });

  return null;
};

export default EdgeScroller;

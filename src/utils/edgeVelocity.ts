const EDGE_SIZE = 48;
const MIN_TRANSLATION = 12;
const MAX_POINTS_PER_MS = 0.5;

/**
 * Returns the scroll velocity on one axis, in points per millisecond, for a pointer that went down
 * at `origin` in the viewport. It is zero unless the pointer has moved towards an edge and is near it.
 */
export const getEdgeVelocity = (
  origin: number,
  translation: number,
  viewportLength: number,
): number => {
  'worklet';
  const position = origin + translation;
  const edgeDistance = translation < 0 ? position : viewportLength - position;
  if (Math.abs(translation) < MIN_TRANSLATION || edgeDistance >= EDGE_SIZE) {
    return 0;
  }
  return (
    Math.sign(translation) *
    Math.min(1 - edgeDistance / EDGE_SIZE, 1) *
    MAX_POINTS_PER_MS
  );
};

/** The arithmetic of dragging a card. These functions run on the UI thread. */
import type {Geometry} from './geometry';
import {DAY_MINUTES} from './minutes';

const STEP_MINUTES = 15;

export interface Point {
  x: number;
  y: number;
}

export interface DragState {
  /** The start of the dragged card. */
  startMinute: number;
  /** The pointer's position in the grid's content when the drag began. */
  origin: Point;
  initialScroll: Point;
  translation: Point;
}

interface DropTarget {
  columnIndex: number;
  minute: number;
  hasMoved: boolean;
}

export const ZERO_POINT: Point = {x: 0, y: 0};

export const getDropTarget = (
  {startMinute, origin, initialScroll, translation}: DragState,
  scroll: Point,
  {columnWidth, columnCount, minuteHeight}: Geometry,
): DropTarget => {
  'worklet';
  const x = origin.x + translation.x + scroll.x - initialScroll.x;
  const minuteOffset =
    (translation.y + scroll.y - initialScroll.y) / minuteHeight;
  const roundedMinute =
    Math.round((startMinute + minuteOffset) / STEP_MINUTES) * STEP_MINUTES;
  const columnIndex = Math.min(
    Math.max(Math.floor(x / columnWidth), 0),
    columnCount - 1,
  );
  // A sideways drag keeps a start that is between two steps.
  const minute =
    Math.abs(minuteOffset) < STEP_MINUTES / 2
      ? startMinute
      : Math.min(Math.max(roundedMinute, 0), DAY_MINUTES - STEP_MINUTES);
  const hasMoved =
    minute !== startMinute ||
    columnIndex !== Math.floor(origin.x / columnWidth);
  return {columnIndex, minute, hasMoved};
};

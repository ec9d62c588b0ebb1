/** Conversions between minutes and points. */
import {COMPACT_MAX_FONT_SCALE, sizes} from '../../../theme/tokens';
import type {GridColumn} from './columns';
import {DAY_MINUTES, type Span} from './minutes';

export const CARD_GAP = 4;

const GUTTER_WIDTH = 50;
const MIN_COLUMN_WIDTHS = {day: 128, week: sizes.touchTarget + CARD_GAP};
/** The visible part of the next column, which shows that the grid scrolls sideways. */
const PARTIAL_COLUMN_FRACTION = 0.3;
const TAP_STEP_MINUTES = 30;
const ROUNDING_MINUTES = 5;
const DEFAULT_START_MINUTE = 8 * 60;
const MINUTES_ABOVE_NOW = 90;
const MIN_VISIBLE_MINUTES = 180;

export interface Size {
  width: number;
  height: number;
}

export interface Geometry {
  gutterWidth: number;
  columnWidth: number;
  columnCount: number;
  minuteHeight: number;
}

/** A rectangle of the grid. Its column indexes can be fractional. */
export interface Region {
  columns: Span;
  minutes: Span;
}

interface GeometryInput {
  mode: keyof typeof MIN_COLUMN_WIDTHS;
  width: number;
  columnCount: number;
  minCardMinutes: number;
  fontScale: number;
}

export const computeGeometry = ({
  mode,
  width,
  columnCount,
  minCardMinutes,
  fontScale,
}: GeometryInput): Geometry => {
  const scale = Math.min(Math.max(fontScale, 1), COMPACT_MAX_FONT_SCALE);
  const gutterWidth = GUTTER_WIDTH * scale;
  const viewportWidth = width - gutterWidth;
  const fittingCount = Math.floor(
    viewportWidth / (MIN_COLUMN_WIDTHS[mode] * scale),
  );
  const visibleCount = Math.min(
    columnCount,
    fittingCount + PARTIAL_COLUMN_FRACTION,
  );
  return {
    gutterWidth,
    columnWidth: viewportWidth / visibleCount,
    columnCount,
    minuteHeight: ((sizes.touchTarget + CARD_GAP) * scale) / minCardMinutes,
  };
};

/** Returns the start for a tap at `minute`: its half hour, or the end of what occupies that. */
export const getTapStart = (column: GridColumn, minute: number): number => {
  const boundaries = [
    Math.floor(minute / TAP_STEP_MINUTES) * TAP_STEP_MINUTES,
    ...column.workingSpans.map(({start}) => start),
    ...[...column.blockSpans, ...column.cards].map(({end}) => end),
  ];
  const start = Math.max(...boundaries.filter(boundary => boundary <= minute));
  return Math.min(
    Math.ceil(start / ROUNDING_MINUTES) * ROUNDING_MINUTES,
    DAY_MINUTES - ROUNDING_MINUTES,
  );
};

/** Returns the minute at the top of a grid that has just opened. Only today has a `nowMinute`. */
export const getInitialMinute = (
  columns: GridColumn[],
  nowMinute = 0,
): number => {
  const spans = columns.flatMap(column => [
    ...column.workingSpans,
    ...column.cards,
  ]);
  if (spans.length === 0) {
    return DEFAULT_START_MINUTE;
  }
  const firstStart = Math.min(...spans.map(({start}) => start));
  const lastEnd = Math.max(...spans.map(({end}) => end));
  return Math.max(
    firstStart,
    Math.min(nowMinute - MINUTES_ABOVE_NOW, lastEnd - MIN_VISIBLE_MINUTES),
  );
};

/** A scroll view stops at the end of its content, `limit`. */
const getScrolledSpan = (
  start: number,
  length: number,
  limit: number,
): Span => {
  const end = Math.min(start + length, limit);
  return {start: end - length, end};
};

/** Returns what `viewport` shows when scrolled to `columnIndex` and `minute`. */
export const getVisibleRegion = (
  {columnWidth, columnCount, minuteHeight}: Geometry,
  viewport: Size,
  columnIndex: number,
  minute: number,
): Region => ({
  columns: getScrolledSpan(
    columnIndex,
    viewport.width / columnWidth,
    columnCount,
  ),
  minutes: getScrolledSpan(minute, viewport.height / minuteHeight, DAY_MINUTES),
});

export const isCardInRegion = (
  {columns, minutes}: Region,
  columnIndex: number,
  card: Span,
): boolean =>
  columnIndex + 1 > columns.start &&
  columnIndex < columns.end &&
  card.end > minutes.start &&
  card.start < minutes.end;

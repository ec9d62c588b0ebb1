import {CARE_STAGES} from '../../components/appointments/careStages';
import {spacing} from '../../theme/tokens';

export const BOARD_PADDING = spacing.lg;
export const COLUMN_GAP = spacing.lg;
export const COLUMN_PADDING = spacing.md;
// Leaves a part of the next column in view, as a drop target.
const COLUMN_WIDTH_RATIO = 0.68;
const MAX_COLUMN_WIDTH = 320;

export interface BoardLayout {
  width: number;
  columnWidth: number;
  maxOffset: number;
  /** The scroll offset at which each column rests. */
  columnOffsets: number[];
}

export const computeBoardLayout = (width: number): BoardLayout => {
  const columnWidth = Math.min(
    Math.round(width * COLUMN_WIDTH_RATIO),
    MAX_COLUMN_WIDTH,
  );
  const stride = columnWidth + COLUMN_GAP;
  const contentWidth =
    CARE_STAGES.length * stride - COLUMN_GAP + 2 * BOARD_PADDING;
  const maxOffset = Math.max(contentWidth - width, 0);
  const columnOffsets = CARE_STAGES.map((_, index) =>
    Math.min(index * stride, maxOffset),
  );
  return {width, columnWidth, maxOffset, columnOffsets};
};

/** Returns the index of the column nearest to `contentX`, which includes the scroll offset. */
export const getColumnIndexAt = (
  layout: BoardLayout,
  contentX: number,
): number => {
  'worklet';
  const index = Math.floor(
    (contentX - BOARD_PADDING + COLUMN_GAP / 2) /
      (layout.columnWidth + COLUMN_GAP),
  );
  return Math.min(Math.max(index, 0), layout.columnOffsets.length - 1);
};

export const getVisibleColumnIndex = (
  layout: BoardLayout,
  scrollOffset: number,
): number => {
  'worklet';
  const distances = layout.columnOffsets.map(offset =>
    Math.abs(offset - scrollOffset),
  );
  return distances.indexOf(Math.min(...distances));
};

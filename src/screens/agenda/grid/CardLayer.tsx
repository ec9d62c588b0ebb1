import {type FC, useDeferredValue} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {GridColumn} from './columns';
import {type DragState, ZERO_POINT} from './drag';
import DragPreview from './DragPreview';
import DropSheet from './DropSheet';
import EdgeScroller from './EdgeScroller';
import {
  type Geometry,
  isCardInRegion,
  type Region,
  type Size,
} from './geometry';
import GridCard from './GridCard';
import type {GridScroll} from './useGridScroll';
import {usePendingMove} from './usePendingMove';

const INITIAL_DRAG: DragState = {
  startMinute: 0,
  origin: ZERO_POINT,
  initialScroll: ZERO_POINT,
  translation: ZERO_POINT,
};

interface Props {
  columns: GridColumn[];
  geometry: Geometry;
  scroll: GridScroll;
  viewport: Size;
  /** Its cards are in the first frame. The others follow in a background render. */
  initialRegion: Region;
}

/** The appointments of all columns, and the drag that moves one of them. */
const CardLayer: FC<Props> = ({
  columns,
  geometry,
  scroll,
  viewport,
  initialRegion,
}) => {
  const isFirstFrame = useDeferredValue(false, true);
  const isOnline = useIsOnline();
  const drag = useSharedValue(INITIAL_DRAG);
  const {move, startMove, chooseDestination, clearMove} = usePendingMove(
    columns,
    geometry,
  );
  const {columnWidth, minuteHeight} = geometry;

  return (
    <>
      {columns.flatMap(({date, cards}, columnIndex) =>
        cards
          .filter(
            card =>
              !isFirstFrame || isCardInRegion(initialRegion, columnIndex, card),
          )
          .map(({appointment, start, end, left, width}) => (
            <GridCard
              key={`${date} ${appointment.id}`}
              appointment={appointment}
              startMinute={Math.floor(start)}
              left={(columnIndex + left) * columnWidth}
              top={start * minuteHeight}
              width={width * columnWidth}
              height={(end - start) * minuteHeight}
              isDraggable={isOnline && appointment.canReschedule}
              isDragged={appointment.id === move?.appointment.id}
              drag={drag}
              scrollOffset={scroll.offset}
              onDragStart={startMove}
              onDragCancel={clearMove}
              onDrop={chooseDestination}
            />
          )),
      )}
      {move && (
        <>
          <DragPreview
            appointment={move.appointment}
            drag={drag}
            scrollOffset={scroll.offset}
            geometry={geometry}
          />
          {move.destination ? (
            <DropSheet
              appointment={move.appointment}
              destination={move.destination}
              onClose={clearMove}
            />
          ) : (
            <EdgeScroller drag={drag} scroll={scroll} viewport={viewport} />
          )}
        </>
      )}
    </>
  );
};

export default CardLayer;

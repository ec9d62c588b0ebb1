import {type FC, useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {GridColumn} from './columns';
import {type DragState, getDropTarget, type Point, ZERO_POINT} from './drag';
import DragPreview from './DragPreview';
import DropSheet, {type Destination} from './DropSheet';
import EdgeScroller from './EdgeScroller';
import type {Geometry, Size} from './geometry';
import GridCard from './GridCard';
import {formatMinute} from './minutes';
import type {GridScroll} from './useGridScroll';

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
}

/** The appointments of all columns, and the drag that moves one of them. */
const CardLayer: FC<Props> = ({columns, geometry, scroll, viewport}) => {
  const {getInstant} = useFormatter();
  const isOnline = useIsOnline();
  const drag = useSharedValue(INITIAL_DRAG);
  const [dragged, setDragged] = useState<AppointmentRead | null>(null);
  const [destination, setDestination] = useState<Destination | null>(null);
  const {columnWidth, minuteHeight} = geometry;

  // A ref keeps endDrag stable. Otherwise each live event would render every card.
  const layout = useRef({columns, geometry});
  useLayoutEffect(() => {
    layout.current = {columns, geometry};
  });

  const endDrag = useCallback(
    (isCancelled: boolean, state: DragState, scrollOffset: Point) => {
      const target = getDropTarget(
        state,
        scrollOffset,
        layout.current.geometry,
      );
      const column = layout.current.columns[target.columnIndex];
      if (isCancelled || !target.hasMoved || !column) {
        setDragged(null);
        return;
      }
      setDestination({
        professional: column.professional,
        start: getInstant(column.date, formatMinute(target.minute)),
      });
    },
    [getInstant],
  );

  const clearDrag = (): void => {
    setDragged(null);
    setDestination(null);
  };

  return (
    <>
      {columns.flatMap(({date, cards}, columnIndex) =>
        cards.map(({appointment, start, end, left, width}) => (
          <GridCard
            key={`${date} ${appointment.id}`}
            appointment={appointment}
            startMinute={Math.floor(start)}
            left={(columnIndex + left) * columnWidth}
            top={start * minuteHeight}
            width={width * columnWidth}
            height={(end - start) * minuteHeight}
            isDraggable={isOnline && appointment.canReschedule}
            isDragged={appointment.id === dragged?.id}
            drag={drag}
            scrollOffset={scroll.offset}
            onDragStart={setDragged}
            onDragEnd={endDrag}
          />
        )),
      )}
      {dragged && (
        <>
          <DragPreview
            appointment={dragged}
            drag={drag}
            scrollOffset={scroll.offset}
            geometry={geometry}
          />
          {destination ? (
            <DropSheet
              appointment={dragged}
              destination={destination}
              onClose={clearDrag}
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

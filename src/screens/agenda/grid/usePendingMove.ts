import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import {useFormatter} from '../../../hooks/useFormatter';
import type {GridColumn} from './columns';
import {type DragState, getDropTarget, type Point} from './drag';
import type {Destination} from './DropSheet';
import type {Geometry} from './geometry';
import {formatMinute} from './minutes';

interface Move {
  appointment: AppointmentRead;
  /** Set once the card has been dropped. */
  destination?: Destination;
}

interface PendingMove {
  move: Move | null;
  startMove(appointment: AppointmentRead): void;
  chooseDestination(drag: DragState, scrollOffset: Point): void;
  clearMove(): void;
}

/** A move from the long press to its confirmation. The functions are stable, for memoized cards. */
export const usePendingMove = (
  columns: GridColumn[],
  geometry: Geometry,
): PendingMove => {
  const {getInstant} = useFormatter();
  const [move, setMove] = useState<Move | null>(null);
  const layout = useRef({columns, geometry});

  useLayoutEffect(() => {
    layout.current = {columns, geometry};
  });

  const startMove = useCallback(
    (appointment: AppointmentRead) => setMove({appointment}),
    [],
  );
  const clearMove = useCallback(() => setMove(null), []);

  const chooseDestination = useCallback(
    (drag: DragState, scrollOffset: Point) => {
      const target = getDropTarget(drag, scrollOffset, layout.current.geometry);
      const column = layout.current.columns[target.columnIndex];
      if (!target.hasMoved || !column) {
        setMove(null);
        return;
      }
      const destination = {
        professional: column.professional,
        start: getInstant(column.date, formatMinute(target.minute)),
      };
      setMove(current => current && {...current, destination});
    },
    [getInstant],
  );

  return {move, startMove, chooseDestination, clearMove};
};

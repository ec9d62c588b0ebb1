import {replaceEqualDeep} from '@tanstack/react-query';
import {type FC, memo, useEffect} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {DerivedValue, SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import Column from '../../../components/layout/Column';
import {cardStyles, type Frame} from './cardStyles';
import {type DragState, type Point, ZERO_POINT} from './drag';
import GridCardContent from './GridCardContent';

const LONG_PRESS_MS = 300;

interface Props extends Frame {
  appointment: AppointmentRead;
  startMinute: number;
  isDraggable: boolean;
  isDragged: boolean;
  drag: SharedValue<DragState>;
  scrollOffset: DerivedValue<Point>;
  onDragStart(appointment: AppointmentRead): void;
  onDragCancel(): void;
  onDrop(drag: DragState, scrollOffset: Point): void;
}

const GridCard: FC<Props> = ({
  appointment,
  startMinute,
  isDraggable,
  isDragged,
  drag,
  scrollOffset,
  onDragStart,
  onDragCancel,
  onDrop,
  ...frame
}) => {
  const gesture = usePanGesture({
    enabled: isDraggable,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: ({x, y}) => {
      drag.set({
        startMinute,
        origin: {x: frame.left + x, y: frame.top + y},
        initialScroll: scrollOffset.get(),
        translation: ZERO_POINT,
      });
      scheduleOnRN(onDragStart, appointment);
    },
    onUpdate: ({translationX, translationY}) => {
      drag.set({
        ...drag.get(),
        translation: {x: translationX, y: translationY},
      });
    },
    onDeactivate: ({canceled}) => {
      if (canceled) {
        scheduleOnRN(onDragCancel);
      } else {
        scheduleOnRN(onDrop, drag.get(), scrollOffset.get());
      }
    },
  });

  // A live event can unmount the card during its drag, and the gesture then reports no end.
  useEffect(
    () => (isDragged ? onDragCancel : undefined),
    [isDragged, onDragCancel],
  );

  return (
    <View style={[cardStyles.frame, frame]}>
      <GestureDetector gesture={gesture}>
        <Column fills collapsable={false}>
          <GridCardContent
            appointment={appointment}
            width={frame.width}
            height={frame.height}
            isDragged={isDragged}
          />
        </Column>
      </GestureDetector>
    </View>
  );
};

// By value, because the cache copies every appointment after one that a live event inserts.
const arePropsEqual = (previous: Props, next: Props): boolean =>
  replaceEqualDeep(previous, next) === previous;

export default memo(GridCard, arePropsEqual);

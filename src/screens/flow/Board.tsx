import {type FC, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import type {
  AppointmentRead,
  AppointmentStatus,
} from '../../api/generated/api.schemas';
import {CARE_STAGES} from '../../components/appointments/careStages';
import StagePromptSheet from '../../components/appointments/StagePromptSheet';
import {useStageChange} from '../../components/appointments/useStageChange';
import {spacing} from '../../theme/tokens';
import {BOARD_PADDING, COLUMN_GAP} from './boardLayout';
import CardMenu from './CardMenu';
import DragPreview from './DragPreview';
import NoShows from './NoShows';
import StageColumn from './StageColumn';
import StageTabs from './StageTabs';
import {useBoardMotion} from './useBoardMotion';

interface Props {
  appointments: AppointmentRead[];
  refetch(): Promise<unknown>;
}

const Board: FC<Props> = ({appointments, refetch}) => {
  const stageChange = useStageChange();
  const motion = useBoardMotion();
  const {layout, boardRef, scrollRef} = motion;
  const [liftedAppointment, setLiftedAppointment] =
    useState<AppointmentRead | null>(null);
  const [menuAppointmentId, setMenuAppointmentId] = useState<string | null>(
    null,
  );
  const controller = useMemo(
    () => ({
      motion,
      startDrag: setLiftedAppointment,
      openMenu: setMenuAppointmentId,
    }),
    [motion],
  );
  const menuAppointment = appointments.find(({id}) => id === menuAppointmentId);

  const listByStatus = (status: AppointmentStatus): AppointmentRead[] =>
    appointments.filter(appointment => appointment.status === status);
  const noShows = listByStatus('no_show');

  return (
    <Animated.View ref={boardRef} collapsable={false} style={styles.board}>
      <StageTabs
        motion={motion}
        getCount={stage => listByStatus(stage).length}
      />
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        snapToOffsets={layout.columnOffsets}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}>
        {CARE_STAGES.map(stage => (
          <StageColumn
            key={stage}
            stage={stage}
            appointments={listByStatus(stage)}
            liftedAppointment={liftedAppointment}
            controller={controller}
            refetch={refetch}
          />
        ))}
      </Animated.ScrollView>
      {noShows.length > 0 && (
        <NoShows appointments={noShows} stageChange={stageChange} />
      )}
      {liftedAppointment && (
        <DragPreview
          appointment={liftedAppointment}
          motion={motion}
          onDrop={stageChange.changeStage}
          hasMoved={
            !listByStatus(liftedAppointment.status).some(
              ({id}) => id === liftedAppointment.id,
            )
          }
          onEnd={() => setLiftedAppointment(null)}
        />
      )}
      {menuAppointment && (
        <CardMenu
          appointment={menuAppointment}
          stageChange={stageChange}
          onClose={() => setMenuAppointmentId(null)}
        />
      )}
      <StagePromptSheet stageChange={stageChange} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  board: {flex: 1, overflow: 'hidden'},
  columns: {
    gap: COLUMN_GAP,
    paddingHorizontal: BOARD_PADDING,
    paddingBottom: spacing.md,
  },
});

export default Board;

import {FlashList} from '@shopify/flash-list';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {
  type CareStage,
  getStageIndex,
} from '../../components/appointments/careStages';
import AppText from '../../components/AppText';
import PullToRefresh from '../../components/layout/PullToRefresh';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';
import {COLUMN_PADDING} from './boardLayout';
import DraggableCard, {type CardController} from './DraggableCard';
import DropHighlight from './DropHighlight';

interface Props {
  stage: CareStage;
  appointments: AppointmentRead[];
  liftedAppointment: AppointmentRead | null;
  controller: CardController;
  refetch(): Promise<unknown>;
}

const StageColumn: FC<Props> = ({
  stage,
  appointments,
  liftedAppointment,
  controller,
  refetch,
}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {motion} = controller;
  const title = t(`appointments.status.${stage}`);

  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.column, {width: motion.layout.columnWidth}]}>
      {liftedAppointment && liftedAppointment.status !== stage && (
        <DropHighlight
          columnIndex={getStageIndex(stage)}
          isAllowed={liftedAppointment.allowedStatuses.includes(stage)}
          motion={motion}
        />
      )}
      <AppText
        role="heading"
        variant="bodyStrong"
        tone="neutral"
        style={styles.title}>
        {title}
      </AppText>
      <FlashList
        data={appointments}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <View style={styles.item}>
            <DraggableCard
              appointment={item}
              isLifted={item.id === liftedAppointment?.id}
              controller={controller}
            />
          </View>
        )}
        refreshControl={<PullToRefresh refetch={refetch} />}
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <AppText tone="neutral" isCentered style={styles.emptyMessage}>
            {t(`flow.stages.${stage}.empty`)}
          </AppText>
        }
      />
    </View>
  );
};

const createStyles = ({tones}: Theme) =>
  StyleSheet.create({
    column: {
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: tones.neutral.background,
    },
    title: {padding: COLUMN_PADDING, paddingBottom: spacing.xs},
    item: {
      paddingHorizontal: COLUMN_PADDING,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
    },
    emptyMessage: {padding: spacing.xl},
  });

export default StageColumn;

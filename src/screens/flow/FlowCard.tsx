import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import AlertPills from '../../components/appointments/AlertPills';
import {getDisplayStatus} from '../../components/appointments/appointmentStatus';
import AppointmentStatusPill from '../../components/appointments/AppointmentStatusPill';
import {describeAppointment} from '../../components/appointments/describeAppointment';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import Pill from '../../components/Pill';
import {useFormatter} from '../../hooks/useFormatter';
import {spacing} from '../../theme/tokens';
import StageTimePill from './StageTimePill';

interface Props {
  appointment: AppointmentRead;
  onPress?(): unknown;
}

const FlowCard: FC<Props> = ({appointment, onPress}) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {status, alerts, hasPendingAnamnesis} = appointment;
  const enteredAt =
    appointment.finishedAt ?? appointment.inRoomAt ?? appointment.checkedInAt;
  const isConfirmed = getDisplayStatus(appointment) === 'confirmed';
  const hasPills =
    enteredAt || isConfirmed || alerts?.length || hasPendingAnamnesis;

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Column fills>
          <AppText variant="bodyStrong">{appointment.patientName}</AppText>
          <AppText variant="caption" color="secondaryText">
            {describeAppointment(appointment, formatter)}
          </AppText>
        </Column>
        <Icon name="drag-vertical" color="secondaryText" />
      </Row>
      {hasPills ? (
        <Row gap="xs" wraps>
          {enteredAt ? (
            <StageTimePill status={status} enteredAt={enteredAt} />
          ) : null}
          {isConfirmed && <AppointmentStatusPill appointment={appointment} />}
          <AlertPills alerts={alerts} />
          {hasPendingAnamnesis && (
            <Pill tone="info" label={t('agenda.detail.pendingAnamnesis')} />
          )}
        </Row>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, padding: spacing.md, paddingRight: spacing.sm},
  header: {alignItems: 'flex-start'},
});

export default FlowCard;

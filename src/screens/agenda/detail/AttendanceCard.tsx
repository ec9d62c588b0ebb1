import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import {useConfirmAppointment} from '../../../api/generated/scheduling';
import AppText from '../../../components/AppText';
import Notice from '../../../components/feedback/Notice';
import IconTile from '../../../components/IconTile';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import WriteButton from '../../../components/WriteButton';
import {useFormatter} from '../../../hooks/useFormatter';
import {useWrite} from '../../../hooks/useWrite';

/** What reception needs before the patient arrives: the check-in code and the confirmation. */
const AttendanceCard: FC<{appointment: AppointmentRead}> = ({appointment}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {id, checkInCode, confirmedAt} = appointment;
  const confirmation = useWrite(useConfirmAppointment(), {
    successMessage: t('appointments.confirmed'),
  });

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="dialpad" />
        <Column fills>
          <AppText variant="caption" color="secondaryText">
            {t('agenda.detail.checkInCode')}
          </AppText>
          <AppText variant="title" selectable style={styles.code}>
            {checkInCode}
          </AppText>
        </Column>
      </Row>
      {confirmedAt ? (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={t('appointments.confirmed')}
          message={formatDateTime(confirmedAt)}
        />
      ) : (
        <WriteButton
          variant="tonal"
          icon="check"
          label={t('agenda.detail.confirm')}
          isPending={confirmation.isPending}
          onPress={() => confirmation.submit({appointmentId: id})}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({code: {letterSpacing: 3}});

export default AttendanceCard;

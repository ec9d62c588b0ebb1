import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {describeAppointment} from '../../components/appointments/describeAppointment';
import type {StageChange} from '../../components/appointments/useStageChange';
import ActionSheet from '../../components/sheets/ActionSheet';
import {useFormatter} from '../../hooks/useFormatter';

interface Props {
  appointment: AppointmentRead;
  stageChange: StageChange;
  onClose(): void;
}

/** The tap alternative to dragging a card. Open while it is mounted. */
const CardMenu: FC<Props> = ({appointment, stageChange, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={appointment.patientName}
      subtitle={describeAppointment(appointment, formatter)}
      actions={[
        ...stageChange.listForwardActions(appointment),
        ...stageChange.listRevertActions(appointment),
        {
          icon: 'calendar-text-outline',
          label: t('flow.openAppointment'),
          worksOffline: true,
          onPress: () =>
            navigation.navigate('AppointmentDetail', {
              appointmentId: appointment.id,
            }),
        },
        {
          icon: 'folder-account-outline',
          label: t('agenda.detail.openRecord'),
          worksOffline: true,
          onPress: () =>
            navigation.navigate('PatientRecord', {
              patientId: appointment.patientId,
            }),
        },
      ]}
    />
  );
};

export default CardMenu;

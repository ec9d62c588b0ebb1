import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {joinDetails} from '../../utils/text';
import Row from '../layout/Row';
import AlertPills from './AlertPills';
import AppointmentCard from './AppointmentCard';
import {formatProfessionalName} from './describeAppointment';

interface Props {
  appointment: AppointmentRead;
  timeCaption: string;
  showsProfessional: boolean;
}

/** Names the patient and their clinical alerts, and opens the appointment. */
const StaffAppointmentCard: FC<Props> = ({
  appointment,
  timeCaption,
  showsProfessional,
}) => {
  const navigation = useNavigation();
  const {id, patientName, professionalName, service, alerts} = appointment;
  return (
    <AppointmentCard
      appointment={appointment}
      timeCaption={timeCaption}
      title={patientName}
      subtitle={joinDetails(
        service,
        showsProfessional && formatProfessionalName(professionalName),
      )}
      onPress={() =>
        navigation.navigate('AppointmentDetail', {appointmentId: id})
      }>
      {alerts?.length ? (
        <Row gap="xs" wraps>
          <AlertPills alerts={alerts} />
        </Row>
      ) : null}
    </AppointmentCard>
  );
};

export default StaffAppointmentCard;

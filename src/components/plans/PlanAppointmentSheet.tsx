import {useNavigation} from '@react-navigation/native';
import type {FC, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {useListAppointments} from '../../api/generated/scheduling';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useFormatter} from '../../hooks/useFormatter';
import type {PatientReference} from '../../types/patients';
import {joinDetails} from '../../utils/text';
import ListSkeleton from '../feedback/ListSkeleton';
import QueryView from '../feedback/QueryView';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import BottomSheet from '../sheets/BottomSheet';
import SheetRows from '../sheets/SheetRows';
import WriteButton from '../WriteButton';

const UPCOMING_COUNT = 2;
const PAST_COUNT = 4;

interface Props {
  patient: PatientReference;
  onSelect(appointmentId: string): void;
  onClose(): void;
}

/** Asks which appointment a new plan belongs to. Open while it is mounted. */
const PlanAppointmentSheet: FC<Props> = ({patient, onSelect, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useFormatter();
  const getDayLabel = useDayLabel();
  const patientId = patient.id;
  const upcoming = useListAppointments({
    patientId,
    period: 'upcoming',
    limit: UPCOMING_COUNT,
  });
  const past = useListAppointments({
    patientId,
    period: 'past',
    limit: PAST_COUNT,
  });
  const query = {
    data: upcoming.data &&
      past.data && [...upcoming.data.items, ...past.data.items],
    error: upcoming.error ?? past.error,
    refetch: () => Promise.all([upcoming.refetch(), past.refetch()]),
  };

  const openBooking = (): void => {
    onClose();
    navigation.navigate('AppointmentForm', {patient});
  };

  const renderAppointment = (appointment: AppointmentRead): ReactElement => (
    <ListRow
      key={appointment.id}
      leading={<IconTile icon="calendar-blank-outline" />}
      title={joinDetails(
        getDayLabel(appointment.start),
        formatTime(appointment.start),
      )}
      subtitle={joinDetails(appointment.service, appointment.professionalName)}
      onPress={() => {
        onClose();
        onSelect(appointment.id);
      }}
    />
  );

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('plans.appointment.title')}
      subtitle={t('plans.appointment.hint')}>
      <QueryView
        query={query}
        skeleton={<ListSkeleton rowCount={2} />}
        isInline>
        {appointments =>
          appointments.length > 0 ? (
            <SheetRows>{appointments.map(renderAppointment)}</SheetRows>
          ) : (
            <WriteButton label={t('booking.title')} onPress={openBooking} />
          )
        }
      </QueryView>
    </BottomSheet>
  );
};

export default PlanAppointmentSheet;

import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import SlotPicker from '../../components/appointments/SlotPicker';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import ClinicTimeNotice from '../../components/feedback/ClinicTimeNotice';
import EmptyState from '../../components/feedback/EmptyState';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import QueryView from '../../components/feedback/QueryView';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import WaitlistLink from '../../components/waitlist/WaitlistLink';
import {useCatalog} from '../../hooks/useCatalog';
import {useFormatter} from '../../hooks/useFormatter';
import type {ScreenProps} from '../../types/navigation';
import BookingButton from './BookingButton';
import {resolveSelection} from './bookingSelection';
import SelectionCard from './SelectionCard';

const BookAppointmentScreen: FC<ScreenProps<'BookAppointment'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {getClinicDate} = useFormatter();
  const catalogQuery = useCatalog();
  const {appointmentId, start = null} = route.params;
  const isRescheduled = appointmentId !== undefined;
  const selection =
    catalogQuery.data && resolveSelection(catalogQuery.data, route.params);
  const criteria = selection && {
    professionalId: selection.professional.id,
    serviceId: selection.service.id,
    appointmentId,
  };

  const setStart = (slotStart: string | null): void =>
    navigation.setParams({start: slotStart});

  return (
    <Screen
      header={
        <Header
          title={t(isRescheduled ? 'appointments.reschedule' : 'booking.title')}
        />
      }
      footer={
        criteria && (
          <BookingButton
            {...criteria}
            start={start}
            onSaved={savedId =>
              navigation.replace('BookingConfirmation', {
                appointmentId: savedId,
                isRescheduled,
              })
            }
            onSlotUnavailable={() => setStart(null)}
          />
        )
      }>
      <QueryView
        query={catalogQuery}
        skeleton={
          <>
            <ListSkeleton rowCount={2} />
            <CardSkeleton contentHeight={200} />
          </>
        }>
        {() => (
          <ScrollContent>
            {criteria ? (
              <>
                <SelectionCard
                  selection={selection}
                  onChange={ids => navigation.setParams({...ids, start: null})}
                />
                <ClinicTimeNotice />
                <SlotPicker
                  key={criteria.professionalId + criteria.serviceId}
                  criteria={{
                    ...criteria,
                    startDate: start && getClinicDate(start),
                  }}
                  selectedStart={start}
                  onSelect={setStart}
                />
                <WaitlistLink {...criteria} />
              </>
            ) : (
              <EmptyState
                icon="calendar-lock-outline"
                title={t('booking.unavailable')}
                message={t('booking.unavailableHint')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default BookAppointmentScreen;

import {type FC, useState} from 'react';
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
import type {ScreenProps} from '../../types/navigation';
import BookingButton from './BookingButton';
import {resolveSelection} from './bookingSelection';
import SelectionCard from './SelectionCard';

const BookAppointmentScreen: FC<ScreenProps<'BookAppointment'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const catalogQuery = useCatalog();
  const [start, setStart] = useState<string | null>(null);
  const {appointmentId} = route.params;
  const isRescheduled = appointmentId !== undefined;
  const selection =
    catalogQuery.data && resolveSelection(catalogQuery.data, route.params);
  const criteria = selection && {
    professionalId: selection.professional.id,
    serviceId: selection.service.id,
    appointmentId,
  };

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
                  onChange={ids => {
                    setStart(null);
                    navigation.setParams(ids);
                  }}
                />
                <ClinicTimeNotice />
                <SlotPicker
                  key={criteria.professionalId + criteria.serviceId}
                  criteria={criteria}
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

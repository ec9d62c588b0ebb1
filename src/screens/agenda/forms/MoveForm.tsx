import type {FC} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {
  AppointmentRead,
  ProfessionalRead,
} from '../../../api/generated/api.schemas';
import AppointmentSummary from '../../../components/appointments/AppointmentSummary';
import AppText from '../../../components/AppText';
import SelectField from '../../../components/form/SelectField';
import Card from '../../../components/layout/Card';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import WriteButton from '../../../components/WriteButton';
import {useFormatter} from '../../../hooks/useFormatter';
import {countMinutesBetween} from '../../../utils/calendar';
import DurationField from './DurationField';
import FormExit from './FormExit';
import {buildProfessionalOption, type TimeValues} from './formValues';
import OutsideHoursSheet from './OutsideHoursSheet';
import TimeFields from './TimeFields';
import {useMove} from './useMove';

interface Props {
  appointment: AppointmentRead;
  professionals: ProfessionalRead[];
}

const MoveForm: FC<Props> = ({appointment, professionals}) => {
  const {t} = useTranslation();
  const {formatTime, getClinicDate, getInstant} = useFormatter();
  const {professionalId, serviceId, start, end} = appointment;
  const form = useForm<TimeValues>({
    defaultValues: {
      professionalId,
      durationMinutes: countMinutesBetween(start, end),
      date: getClinicDate(start),
      time: formatTime(start),
    },
  });
  const move = useMove(appointment.id, message =>
    form.setError('time', {message}, {shouldFocus: true}),
  );

  const submitForm = form.handleSubmit(({date, time, ...values}) =>
    move.submit({...values, start: getInstant(date, time)}),
  );

  // The current professional stays an option even after being deactivated.
  const professionalOptions = [
    {value: professionalId, label: appointment.professionalName},
    ...professionals
      .filter(
        ({id, serviceIds}) =>
          id !== professionalId && serviceIds.includes(serviceId),
      )
      .map(buildProfessionalOption),
  ];

  return (
    <Screen
      header={<Header title={t('agenda.move.title')} />}
      footer={
        <WriteButton
          label={t('agenda.move.title')}
          isDisabled={!form.formState.isDirty}
          isPending={move.isPending}
          onPress={submitForm}
        />
      }>
      <FormProvider {...form}>
        <ScrollContent>
          <Card>
            <AppText variant="heading">{appointment.patientName}</AppText>
            <AppointmentSummary appointment={appointment} />
          </Card>
          <Card>
            <SelectField
              control={form.control}
              name="professionalId"
              label={t('booking.professional')}
              icon="doctor"
              options={professionalOptions}
            />
            <DurationField />
            <TimeFields
              patientId={appointment.patientId}
              appointmentId={appointment.id}
            />
          </Card>
        </ScrollContent>
      </FormProvider>
      <OutsideHoursSheet
        isOpen={move.outsideHoursPrompt.isOpen}
        onClose={move.outsideHoursPrompt.close}
        isPending={move.isPending}
        onConfirm={submitForm}
      />
      <FormExit isDirty={form.formState.isDirty} isSaved={move.isSaved} />
    </Screen>
  );
};

export default MoveForm;

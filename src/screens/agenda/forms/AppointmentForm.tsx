import type {FC} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useBookAppointment} from '../../../api/generated/scheduling';
import ChipField from '../../../components/form/ChipField';
import TextField from '../../../components/form/TextField';
import Card from '../../../components/layout/Card';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import PatientField from '../../../components/patients/PatientField';
import WriteButton from '../../../components/WriteButton';
import type {Catalog} from '../../../hooks/useCatalog';
import {useFormatter} from '../../../hooks/useFormatter';
import {useWrite} from '../../../hooks/useWrite';
import {showToast} from '../../../utils/toast';
import {MAX_NOTES_LENGTH} from '../textLimits';
import FormExit from './FormExit';
import type {AppointmentValues} from './formValues';
import OfferingFields from './OfferingFields';
import OutsideHoursSheet from './OutsideHoursSheet';
import TimeFields from './TimeFields';
import {useTimeRejections} from './useTimeRejections';

interface Props {
  catalog: Catalog;
  defaultValues: AppointmentValues;
}

const AppointmentForm: FC<Props> = ({catalog, defaultValues}) => {
  const {t} = useTranslation();
  const {formatDateTime, getInstant} = useFormatter();
  const form = useForm({defaultValues});
  const {control} = form;
  const [patient, isWalkIn] = useWatch({
    control,
    name: ['patient', 'isWalkIn'],
  });

  const {outsideHoursPrompt, onRejection} = useTimeRejections(
    message =>
      form.setError(
        isWalkIn ? 'professionalId' : 'time',
        {message},
        {shouldFocus: true},
      ),
    t(isWalkIn ? 'agenda.form.walkInOverlap' : 'agenda.form.overlap'),
  );
  const mutation = useBookAppointment();
  const booking = useWrite(mutation, {
    form,
    onRejection,
    onSuccess: ({patientName, start}) =>
      showToast(
        'success',
        isWalkIn
          ? t('agenda.form.walkInAdded', {name: patientName})
          : t('agenda.form.booked', {
              date: formatDateTime(start, 'shortWeekday'),
            }),
      ),
  });

  const submitForm = form.handleSubmit(values =>
    booking.submit({
      data: {
        id: booking.requestId,
        patientId: values.patient?.id,
        professionalId: values.professionalId,
        serviceId: values.serviceId,
        durationMinutes: values.durationMinutes,
        isWalkIn,
        start: isWalkIn ? null : getInstant(values.date, values.time),
        notes: values.notes,
        allowOutsideHours: outsideHoursPrompt.isOpen,
      },
    }),
  );

  return (
    <Screen
      header={<Header title={t('agenda.newAppointment')} />}
      footer={
        <WriteButton
          label={t(isWalkIn ? 'agenda.form.addWalkIn' : 'booking.title')}
          isPending={booking.isPending}
          onPress={submitForm}
        />
      }>
      <FormProvider {...form}>
        <ScrollContent>
          <Card>
            <PatientField
              control={control}
              name="patient"
              label={t('common.role.patient')}
              rules={{required: t('agenda.form.choosePatient')}}
            />
            <OfferingFields catalog={catalog} />
          </Card>
          <Card>
            <ChipField
              control={control}
              name="isWalkIn"
              label={t('agenda.form.when')}
              hint={isWalkIn ? t('agenda.form.walkInHint') : undefined}
              options={[
                {value: false, label: t('agenda.form.setTime')},
                {value: true, label: t('agenda.walkIn')},
              ]}
              rules={{onChange: () => form.clearErrors('professionalId')}}
            />
            {!isWalkIn && <TimeFields patientId={patient?.id} />}
          </Card>
          <Card>
            <TextField
              control={control}
              name="notes"
              label={t('agenda.notes.label')}
              hint={t('agenda.notes.hint')}
              multiline
              maxLength={MAX_NOTES_LENGTH}
            />
          </Card>
        </ScrollContent>
      </FormProvider>
      <OutsideHoursSheet
        isOpen={outsideHoursPrompt.isOpen}
        onClose={outsideHoursPrompt.close}
        isPending={booking.isPending}
        onConfirm={submitForm}
      />
      <FormExit isDirty={form.formState.isDirty} isSaved={mutation.isSuccess} />
    </Screen>
  );
};

export default AppointmentForm;

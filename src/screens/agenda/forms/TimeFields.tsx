import type {FC} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import ClinicTimeNotice from '../../../components/feedback/ClinicTimeNotice';
import DateField from '../../../components/form/DateField';
import {useFormatter} from '../../../hooks/useFormatter';
import type {TimeValues} from './formValues';
import SlotSuggestions from './SlotSuggestions';

const USER_INPUT = {shouldDirty: true, shouldValidate: true};

interface Props {
  patientId: string | undefined;
  /** The appointment being moved. */
  appointmentId?: string;
}

/** Any date and time, with the free slots as shortcuts. */
const TimeFields: FC<Props> = ({patientId, appointmentId}) => {
  const {t} = useTranslation();
  const {formatTime, getClinicDate} = useFormatter();
  const {control, setValue} = useFormContext<TimeValues>();
  const [professionalId, durationMinutes, date, time] = useWatch({
    control,
    name: ['professionalId', 'durationMinutes', 'date', 'time'],
  });

  const selectSlot = (start: string): void => {
    setValue('date', getClinicDate(start), USER_INPUT);
    setValue('time', formatTime(start), USER_INPUT);
  };

  return (
    <>
      <ClinicTimeNotice />
      <DateField
        control={control}
        name="date"
        mode="date"
        label={t('agenda.form.date')}
      />
      <DateField
        control={control}
        name="time"
        mode="time"
        label={t('agenda.form.time')}
        rules={{required: t('booking.chooseTime')}}
      />
      <SlotSuggestions
        criteria={{
          professionalId,
          durationMinutes,
          date,
          patientId,
          appointmentId,
        }}
        selectedTime={time}
        onSelect={selectSlot}
      />
    </>
  );
};

export default TimeFields;

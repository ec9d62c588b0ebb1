import type {FC} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import SelectField from '../../../components/form/SelectField';
import type {TimeValues} from './formValues';

const COMMON_DURATIONS = [10, 15, 20, 30, 40, 45, 60, 75, 90, 120, 180, 240];

const DurationField: FC = () => {
  const {t} = useTranslation();
  const {control} = useFormContext<TimeValues>();
  const durationMinutes = useWatch({control, name: 'durationMinutes'});
  const durations = [...new Set([...COMMON_DURATIONS, durationMinutes])].sort(
    (left, right) => left - right,
  );

  return (
    <SelectField
      control={control}
      name="durationMinutes"
      label={t('agenda.form.duration')}
      icon="timer-outline"
      options={durations.map(minutes => ({
        value: minutes,
        label: t('common.minutes', {minutes}),
      }))}
    />
  );
};

export default DurationField;

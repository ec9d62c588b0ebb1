import type {FC} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Input, {type InputProps} from '../form/Input';
import {insertDateSeparators, parseBirthDate} from './birthDates';
import type {PatientFormValues} from './patientFormValues';

interface Props extends Pick<
  InputProps,
  'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
> {
  control: Control<PatientFormValues>;
}

/** Typed instead of picked, because a calendar is slow to page through decades. */
const BirthDateField: FC<Props> = ({control, ...inputProps}) => {
  const {t} = useTranslation();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({
    control,
    name: 'birthDate',
    rules: {
      validate: text =>
        !text.trim() ||
        parseBirthDate(text) !== null ||
        t('patients.form.invalidBirthDate'),
    },
  });

  return (
    <Input
      {...inputProps}
      ref={ref}
      label={t('patients.form.birthDate')}
      icon="cake-variant-outline"
      placeholder={t('patients.form.birthDateFormat')}
      inputMode="numeric"
      value={value}
      onChangeText={text => onChange(insertDateSeparators(text))}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
};

export default BirthDateField;

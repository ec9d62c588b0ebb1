import type {FC} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_SHORT_TEXT_LENGTH} from '../../api/limits';
import type {InputProps} from '../form/Input';
import TextField from '../form/TextField';
import Column from '../layout/Column';
import BirthDateField from './BirthDateField';
import type {PatientFormValues} from './patientFormValues';

interface Props {
  form: UseFormReturn<PatientFormValues>;
  onSubmit(): unknown;
}

/** Autofill is off, because it would offer the staff member's own details. */
const PatientFormFields: FC<Props> = ({form, onSubmit}) => {
  const {t} = useTranslation();
  const {control} = form;

  const getNextKeyProps = (
    nextName: keyof PatientFormValues,
  ): Pick<
    InputProps,
    'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
  > => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  });

  return (
    <Column gap="md">
      <TextField
        control={control}
        name="name"
        label={t('patients.form.name')}
        icon="account-outline"
        isRequired
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...getNextKeyProps('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('patients.form.phone')}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="off"
        {...getNextKeyProps('birthDate')}
      />
      <BirthDateField control={control} {...getNextKeyProps('taxId')} />
      <TextField
        control={control}
        name="taxId"
        label={t('patients.form.taxId')}
        icon="card-account-details-outline"
        inputMode="numeric"
        autoComplete="off"
        {...getNextKeyProps('email')}
      />
      <TextField
        control={control}
        name="email"
        label={t('patients.form.email')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </Column>
  );
};

export default PatientFormFields;

import type {ReactNode} from 'react';
import type {FieldPath, FieldValues} from 'react-hook-form';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {PatientReference} from '../../types/patients';
import type {FieldProps} from '../form/fieldProps';
import PickerInput from '../form/PickerInput';
import {useChoiceField} from '../form/useChoiceField';
import PatientPickerSheet from './PatientPickerSheet';

/** Holds a `PatientReference`, or null. */
const PatientField = <
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  label,
  hint,
  ...fieldProps
}: FieldProps<Values, Name>): ReactNode => {
  const {value, onChange, error, attachView} = useChoiceField(fieldProps);
  const sheet = useDisclosure();
  const patient: PatientReference | null = value;

  return (
    <>
      <PickerInput
        ref={attachView}
        label={label}
        icon="account-outline"
        text={patient?.name}
        hint={hint}
        error={error}
        onPress={sheet.open}
      />
      <PatientPickerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={onChange}
      />
    </>
  );
};

export default PatientField;

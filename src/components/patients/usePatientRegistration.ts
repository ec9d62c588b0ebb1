import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {PatientRead} from '../../api/generated/api.schemas';
import {
  listDuplicatePatients,
  useCreatePatient,
} from '../../api/generated/patients';
import {useWrite} from '../../hooks/useWrite';
import {
  buildInitialValues,
  convertToPatientInput,
  type PatientFormValues,
} from './patientFormValues';

export interface PatientRegistration {
  form: UseFormReturn<PatientFormValues>;
  /** Registers the patient, unless the lookup fills `duplicates`. */
  submitForm(): Promise<void>;
  /** Registers the patient without the lookup. */
  createPatient(): Promise<void>;
  duplicates: PatientRead[];
  dismissDuplicates(): void;
  isPending: boolean;
}

export const usePatientRegistration = (
  searchText: string | undefined,
  onRegistered: (patient: PatientRead) => void,
): PatientRegistration => {
  const {t} = useTranslation();
  const form = useForm({defaultValues: buildInitialValues(searchText)});
  const [duplicates, setDuplicates] = useState<PatientRead[]>([]);
  const creation = useWrite(useCreatePatient(), {
    form,
    successMessage: t('patients.registered'),
    onSuccess: patient => onRegistered(patient),
  });

  const dismissDuplicates = (): void => setDuplicates([]);

  const createPatient = async (): Promise<void> => {
    const input = convertToPatientInput(form.getValues());
    await creation.submit({data: {...input, id: creation.requestId}});
    dismissDuplicates();
  };

  const lookup = useWrite(
    {mutateAsync: listDuplicatePatients},
    {
      form,
      onSuccess: async ({items}) => {
        // An attempt that timed out may have stored this very patient.
        const otherPatients = items.filter(({id}) => id !== creation.requestId);
        if (otherPatients.length === 0) {
          await createPatient();
        } else {
          Keyboard.dismiss();
          setDuplicates(otherPatients);
        }
      },
    },
  );

  return {
    form,
    submitForm: form.handleSubmit(async values => {
      await lookup.submit(convertToPatientInput(values));
    }),
    createPatient,
    duplicates,
    dismissDuplicates,
    isPending: lookup.isPending || creation.isPending,
  };
};

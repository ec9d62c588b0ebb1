import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientRead} from '../../api/generated/api.schemas';
import {useDisclosure} from '../../hooks/useDisclosure';
import BottomSheet from '../sheets/BottomSheet';
import DiscardSheet from '../sheets/DiscardSheet';
import WriteButton from '../WriteButton';
import DuplicatePatientsSheet from './DuplicatePatientsSheet';
import PatientFormFields from './PatientFormFields';
import {usePatientRegistration} from './usePatientRegistration';

interface Props {
  searchText: string;
  onClose(): void;
  /** Receives the new patient, or the existing one that the user recognized. */
  onSelect(patient: PatientRead): void;
}

/** Open while it is mounted. */
const PatientRegistrationSheet: FC<Props> = ({
  searchText,
  onClose,
  onSelect,
}) => {
  const {t} = useTranslation();
  const discardSheet = useDisclosure();
  const registration = usePatientRegistration(searchText, onSelect);
  const {form, submitForm, isPending} = registration;

  return (
    <>
      <BottomSheet
        isOpen
        onClose={form.formState.isDirty ? discardSheet.open : onClose}
        title={t('patients.new')}
        subtitle={t('patients.form.hint')}
        footer={
          <WriteButton
            label={t('patients.register')}
            isPending={isPending}
            onPress={submitForm}
          />
        }>
        <PatientFormFields form={form} onSubmit={submitForm} />
      </BottomSheet>
      <DuplicatePatientsSheet registration={registration} onSelect={onSelect} />
      <DiscardSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={onClose}
      />
    </>
  );
};

export default PatientRegistrationSheet;

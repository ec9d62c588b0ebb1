import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientReference} from '../../types/patients';
import BottomSheet from '../sheets/BottomSheet';
import PatientRegistrationSheet from './PatientRegistrationSheet';
import PatientSearch from './PatientSearch';

interface Props {
  isOpen: boolean;
  onClose(): void;
  onSelect(patient: PatientReference): unknown;
  /** Turn it off where the choice is a filter. */
  allowsRegistration?: boolean;
}

/** Finds a patient, or registers a new one. It closes itself before `onSelect`. */
const PatientPickerSheet: FC<Props> = ({
  isOpen,
  onClose,
  onSelect,
  allowsRegistration = true,
}) => {
  const {t} = useTranslation();
  const [registration, setRegistration] = useState<{searchText: string}>();

  const selectPatient = ({id, name}: PatientReference): void => {
    setRegistration(undefined);
    onClose();
    onSelect({id, name});
  };

  if (isOpen && registration) {
    return (
      <PatientRegistrationSheet
        searchText={registration.searchText}
        onClose={() => setRegistration(undefined)}
        onSelect={selectPatient}
      />
    );
  }
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('patients.choose')}>
      <PatientSearch
        onSelect={selectPatient}
        onRegister={
          allowsRegistration
            ? searchText => setRegistration({searchText})
            : undefined
        }
      />
    </BottomSheet>
  );
};

export default PatientPickerSheet;

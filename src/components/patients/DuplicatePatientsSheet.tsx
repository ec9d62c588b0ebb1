import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientRead} from '../../api/generated/api.schemas';
import Button from '../Button';
import BottomSheet from '../sheets/BottomSheet';
import SheetRows from '../sheets/SheetRows';
import WriteButton from '../WriteButton';
import PatientRow from './PatientRow';
import type {PatientRegistration} from './usePatientRegistration';

interface Props {
  registration: PatientRegistration;
  onSelect(patient: PatientRead): void;
}

const DuplicatePatientsSheet: FC<Props> = ({registration, onSelect}) => {
  const {t} = useTranslation();
  const {form, duplicates, dismissDuplicates} = registration;
  const cpf = form.getValues('taxId').replace(/\D/g, '');
  const isCpfInUse = duplicates.some(({taxId}) => taxId === cpf);

  return (
    <BottomSheet
      isOpen={duplicates.length > 0}
      onClose={dismissDuplicates}
      title={t('patients.duplicates.title')}
      subtitle={t(
        isCpfInUse ? 'errors.cpf_in_use' : 'patients.duplicates.message',
      )}
      footer={
        <>
          {!isCpfInUse && (
            <WriteButton
              variant="tonal"
              label={t('patients.duplicates.confirm')}
              isPending={registration.isPending}
              onPress={registration.createPatient}
            />
          )}
          <Button
            variant="text"
            label={t('common.discard.keep')}
            onPress={dismissDuplicates}
          />
        </>
      }>
      <SheetRows>
        {duplicates.map(patient => (
          <PatientRow
            key={patient.id}
            patient={patient}
            onPress={() => {
              dismissDuplicates();
              onSelect(patient);
            }}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
};

export default DuplicatePatientsSheet;

import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useArchivePatient} from '../../api/generated/patients';
import {DOCUMENT_ICONS} from '../../components/documents/documentIcons';
import IconButton from '../../components/IconButton';
import ActionSheet, {
  type SheetAction,
} from '../../components/sheets/ActionSheet';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useWrite} from '../../hooks/useWrite';
import type {PatientReference} from '../../types/patients';
import RequestAnamnesisSheet from './RequestAnamnesisSheet';

const ISSUED_TYPES = ['contract', 'consent'] as const;

interface Props {
  patient: PatientReference;
  isArchived: boolean;
}

const RecordMenu: FC<Props> = ({patient, isArchived}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const requestSheet = useDisclosure();
  const archiveSheet = useDisclosure();
  const archival = useWrite(useArchivePatient(), {
    successMessage: t('record.archival.done'),
    onSuccess: archiveSheet.close,
  });

  const actions: SheetAction[] = [
    {
      icon: DOCUMENT_ICONS.procedure,
      label: t('documents.new.procedure'),
      worksOffline: true,
      onPress: () =>
        navigation.navigate('ClinicalNoteForm', {patient, type: 'procedure'}),
    },
    ...ISSUED_TYPES.map(type => ({
      icon: DOCUMENT_ICONS[type],
      label: t(`documents.new.${type}`),
      onPress: () => navigation.navigate('IssueDocument', {patient, type}),
    })),
    {
      icon: 'clipboard-text-outline',
      label: t('anamnesis.request.action'),
      onPress: requestSheet.open,
    },
  ];
  const archiveAction: SheetAction = {
    icon: 'archive-outline',
    label: t('record.archival.action'),
    tone: 'error',
    onPress: archiveSheet.open,
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="onHeader"
        label={t('record.moreActions')}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={patient.name}
        actions={isArchived ? actions : [...actions, archiveAction]}
      />
      {requestSheet.isOpen && (
        <RequestAnamnesisSheet patient={patient} onClose={requestSheet.close} />
      )}
      <ConfirmSheet
        isOpen={archiveSheet.isOpen}
        onClose={archiveSheet.close}
        title={t('record.archival.title', {name: patient.name})}
        message={t('record.archival.message')}
        confirmLabel={t('record.archival.action')}
        isDestructive
        isPending={archival.isPending}
        onConfirm={() => archival.submit({patientId: patient.id})}
      />
    </>
  );
};

export default RecordMenu;

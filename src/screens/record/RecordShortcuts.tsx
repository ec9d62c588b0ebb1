import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {DOCUMENT_ICONS} from '../../components/documents/documentIcons';
import Shortcuts, {type Shortcut} from '../../components/Shortcuts';
import {useMembership} from '../../state/session';
import type {PatientReference} from '../../types/patients';

const RecordShortcuts: FC<{patient: PatientReference}> = ({patient}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {professionalId} = useMembership();

  const buildNoteShortcut = (
    type: 'evaluation' | 'prescription',
  ): Shortcut => ({
    icon: DOCUMENT_ICONS[type],
    label: t(`documents.type.${type}`),
    onPress: () => navigation.navigate('ClinicalNoteForm', {patient, type}),
  });
  const contractShortcut: Shortcut = {
    icon: DOCUMENT_ICONS.contract,
    label: t('documents.type.contract'),
    onPress: () =>
      navigation.navigate('IssueDocument', {patient, type: 'contract'}),
  };

  return (
    <Shortcuts
      shortcuts={[
        buildNoteShortcut('evaluation'),
        professionalId ? buildNoteShortcut('prescription') : contractShortcut,
        {
          icon: 'calendar-plus-outline',
          label: t('record.book'),
          onPress: () => navigation.navigate('AppointmentForm', {patient}),
        },
      ]}
    />
  );
};

export default RecordShortcuts;

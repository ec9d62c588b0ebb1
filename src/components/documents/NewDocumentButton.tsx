import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentType} from '../../api/generated/api.schemas';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useMembership} from '../../state/session';
import type {PatientReference} from '../../types/patients';
import FloatingButton from '../FloatingButton';
import ActionSheet, {type SheetAction} from '../sheets/ActionSheet';
import {DOCUMENT_ICONS} from './documentIcons';

type WritableType = Exclude<DocumentType, 'quote'>;

interface Props {
  /** The types to offer, as far as the member can write them. */
  types: DocumentType[];
  /** Required for clinical notes. */
  patient?: PatientReference;
}

const NewDocumentButton: FC<Props> = ({types, patient}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {professionalId} = useMembership();
  const sheet = useDisclosure();

  const buildAction = (type: WritableType): SheetAction[] => {
    const appearance = {
      icon: DOCUMENT_ICONS[type],
      label: t(`documents.new.${type}`),
    };
    if (type === 'contract' || type === 'consent') {
      return [
        {
          ...appearance,
          onPress: () => navigation.navigate('IssueDocument', {type, patient}),
        },
      ];
    }
    if (!patient || (type === 'prescription' && !professionalId)) {
      return [];
    }
    return [
      {
        ...appearance,
        worksOffline: true,
        onPress: () => navigation.navigate('ClinicalNoteForm', {type, patient}),
      },
    ];
  };

  return (
    <>
      <FloatingButton
        icon="plus"
        label={t('documents.add')}
        onPress={sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('documents.add')}
        subtitle={patient?.name}
        actions={types.filter(type => type !== 'quote').flatMap(buildAction)}
      />
    </>
  );
};

export default NewDocumentButton;

import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import IconTile from '../../../components/IconTile';
import RowGroup from '../../../components/layout/RowGroup';
import ListRow from '../../../components/ListRow';
import DeleteDraftRow from './DeleteDraftRow';
import IssuerRow from './IssuerRow';

const DraftActions: FC<{document: DocumentRead}> = ({document}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: documentId, type} = document;
  const patient = {id: document.patientId, name: document.patientName};
  const isNote =
    type === 'evaluation' || type === 'procedure' || type === 'prescription';

  return (
    <RowGroup>
      {type === 'contract' && <IssuerRow document={document} />}
      {isNote && (
        <ListRow
          leading={<IconTile icon="pencil-outline" />}
          title={t('documents.note.edit')}
          onPress={() =>
            navigation.navigate('ClinicalNoteForm', {patient, type, documentId})
          }
        />
      )}
      <DeleteDraftRow documentId={documentId} />
    </RowGroup>
  );
};

export default DraftActions;

import {type ComponentProps, type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {useDocument} from '../../../api/documentQueries';
import FormFallback from '../../../components/form/FormFallback';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import {useDraft} from '../../../hooks/useDraft';
import type {ScreenProps} from '../../../types/navigation';
import NoteForm from './NoteForm';
import {convertToValues, EMPTY_MEDICINE, type NoteValues} from './noteValues';

interface ExistingNoteProps extends Omit<
  ComponentProps<typeof NoteForm>,
  'savedValues'
> {
  documentId: string;
}

const ExistingNoteForm: FC<ExistingNoteProps> = ({
  documentId,
  ...formProps
}) => {
  const query = useDocument(documentId);
  return query.data ? (
    <NoteForm {...formProps} savedValues={convertToValues(query.data)} />
  ) : (
    <FormFallback header={formProps.header} query={query} />
  );
};

const ClinicalNoteScreen: FC<ScreenProps<'ClinicalNoteForm'>> = ({
  route: {params},
}) => {
  const {t} = useTranslation();
  const {patient, type, documentId} = params;
  const draft = useDraft<NoteValues>(
    `note/${patient.id}/${documentId ?? type}`,
  );
  const [emptyValues] = useState(() =>
    convertToValues({
      id: uuid.v4(),
      title: t(`documents.type.${type}`),
      medicines: type === 'prescription' ? [EMPTY_MEDICINE] : null,
    }),
  );
  const header = (
    <Header
      title={t(documentId ? 'documents.note.edit' : `documents.new.${type}`)}
    />
  );
  const formProps = {params, header, draft};

  if (draft.storedValue === undefined) {
    return <Screen header={header} />;
  }
  if (documentId) {
    return <ExistingNoteForm {...formProps} documentId={documentId} />;
  }
  return <NoteForm {...formProps} savedValues={emptyValues} />;
};

export default ClinicalNoteScreen;

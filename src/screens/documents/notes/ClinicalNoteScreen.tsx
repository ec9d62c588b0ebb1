import type {ComponentProps, FC} from 'react';
import {useTranslation} from 'react-i18next';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import {useDraft} from '../../../hooks/useDraft';
import type {ScreenProps} from '../../../types/navigation';
import FormFallback from '../FormFallback';
import {useDocument} from '../useDocument';
import NoteForm from './NoteForm';
import {EMPTY_MEDICINE, type NoteDraft} from './noteValues';

interface ExistingNoteProps extends Omit<
  ComponentProps<typeof NoteForm>,
  'savedContent'
> {
  documentId: string;
}

const ExistingNoteForm: FC<ExistingNoteProps> = ({
  documentId,
  ...formProps
}) => {
  const query = useDocument(documentId);
  return query.data ? (
    <NoteForm {...formProps} savedContent={query.data} />
  ) : (
    <FormFallback header={formProps.header} query={query} />
  );
};

const ClinicalNoteScreen: FC<ScreenProps<'ClinicalNoteForm'>> = ({
  route: {params},
}) => {
  const {t} = useTranslation();
  const {patient, type, documentId} = params;
  const draft = useDraft<NoteDraft>(`note/${patient.id}/${documentId ?? type}`);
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
  return (
    <NoteForm
      {...formProps}
      savedContent={{
        title: t(`documents.type.${type}`),
        medicines: type === 'prescription' ? [EMPTY_MEDICINE] : null,
      }}
    />
  );
};

export default ClinicalNoteScreen;

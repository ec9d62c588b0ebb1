import {useNavigation} from '@react-navigation/native';
import {type FC, type ReactNode, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';
import type {DocumentUpdate} from '../../../api/generated/api.schemas';
import Row from '../../../components/layout/Row';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import WriteButton from '../../../components/WriteButton';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Draft} from '../../../hooks/useDraft';
import {useWrite} from '../../../hooks/useWrite';
import type {RouteParams} from '../../../types/navigation';
import {showToast} from '../../../utils/toast';
import ReleaseSheet from '../ReleaseSheet';
import LocalDraftNotice from './LocalDraftNotice';
import NoteFields from './NoteFields';
import {convertToContent, convertToValues, type NoteDraft} from './noteValues';
import {saveNote} from './saveNote';

interface Props {
  params: RouteParams['ClinicalNoteForm'];
  header: ReactNode;
  /** The server's draft, or the content of an empty note. */
  savedContent: DocumentUpdate;
  /** Already loaded from the device. */
  draft: Draft<NoteDraft>;
}

const NoteForm: FC<Props> = ({params, header, savedContent, draft}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const {patient, type} = params;
  const savedValues = convertToValues(savedContent);
  const form = useForm({
    defaultValues: draft.storedValue?.values ?? savedValues,
  });
  const [documentId, setDocumentId] = useState(
    () => draft.storedValue?.documentId ?? params.documentId ?? uuid.v4(),
  );

  const saving = useWrite(
    {mutateAsync: saveNote},
    {
      form,
      onSuccess: async (_document, {shouldRelease}) => {
        await draft.deleteDraft();
        showToast(
          'success',
          t(
            shouldRelease
              ? 'documents.release.success'
              : 'documents.note.saved',
          ),
        );
        navigation.goBack();
      },
      onRejection: {
        // A release that seemed to fail has succeeded. Saving again creates another note.
        document_frozen: () => {
          setDocumentId(uuid.v4());
          showToast('error', t('errors.id_conflict'));
        },
      },
    },
  );

  const submitNote = (shouldRelease: boolean): Promise<boolean> => {
    sheet.close();
    return saving.submit({
      request: {
        ...convertToContent(form.getValues()),
        id: documentId,
        patientId: patient.id,
        type,
      },
      isNew: documentId !== params.documentId,
      shouldRelease,
    });
  };

  const askToRelease = (): void => {
    Keyboard.dismiss();
    sheet.open();
  };

  return (
    <Screen
      header={header}
      footer={
        <Row style={styles.actions}>
          <WriteButton
            variant="tonal"
            label={t('documents.note.saveDraft')}
            isDisabled={saving.isPending}
            onPress={form.handleSubmit(() => submitNote(false))}
            style={styles.action}
          />
          <WriteButton
            label={t('documents.release.confirm')}
            isPending={saving.isPending}
            onPress={form.handleSubmit(askToRelease)}
            style={styles.action}
          />
        </Row>
      }>
      <ScrollContent>
        <NoteFields control={form.control} patient={patient} type={type} />
        <LocalDraftNotice
          form={form}
          savedValues={savedValues}
          documentId={documentId}
          draft={draft}
        />
      </ScrollContent>
      <ReleaseSheet
        sheet={sheet}
        patientName={patient.name}
        isPending={saving.isPending}
        onConfirm={() => submitNote(true)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: {alignItems: 'stretch'},
  action: {flexGrow: 1, flexShrink: 1},
});

export default NoteForm;

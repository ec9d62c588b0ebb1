import {StackActions, useNavigation} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import {releaseDocument} from '../../../api/generated/documents';
import Button from '../../../components/Button';
import Notice from '../../../components/feedback/Notice';
import DraftAutosave from '../../../components/form/DraftAutosave';
import Row from '../../../components/layout/Row';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import WriteButton from '../../../components/WriteButton';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Draft} from '../../../hooks/useDraft';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useWrite} from '../../../hooks/useWrite';
import type {RouteParams} from '../../../types/navigation';
import {showToast} from '../../../utils/toast';
import ReleaseSheet from '../ReleaseSheet';
import NoteFields from './NoteFields';
import type {NoteValues} from './noteValues';
import {saveNote} from './saveNote';

interface Props {
  params: RouteParams['ClinicalNoteForm'];
  header: ReactNode;
  /** The server's draft, or an empty note. */
  savedValues: NoteValues;
  /** Already loaded from the device. */
  draft: Draft<NoteValues>;
}

const NoteForm: FC<Props> = ({params, header, savedValues, draft}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const {patient, type} = params;
  const form = useForm({defaultValues: draft.storedValue ?? savedValues});

  const writeOptions = {
    form,
    onSuccess: async ({id}: DocumentRead) => {
      await draft.deleteDraft();
      if (type === 'prescription' && !params.documentId) {
        // Its PDF is printed next, from the viewer.
        navigation.dispatch(StackActions.replace('Document', {documentId: id}));
      } else {
        navigation.goBack();
      }
    },
    onRejection: {
      // A release that seemed to fail has succeeded. Saving again creates another note.
      document_frozen: () => {
        form.setValue('id', uuid.v4());
        showToast('error', t('errors.id_conflict'));
      },
    },
  };
  const saveValues = (values: NoteValues): Promise<DocumentRead> =>
    saveNote(params, values);
  const saving = useWrite(
    {mutateAsync: saveValues},
    {...writeOptions, successMessage: t('documents.note.saved')},
  );
  const release = useWrite(
    {
      mutateAsync: async (values: NoteValues) =>
        releaseDocument((await saveValues(values)).id),
    },
    {...writeOptions, successMessage: t('documents.release.success')},
  );

  const confirmRelease = (): void => {
    sheet.close();
    release.submit(form.getValues());
  };

  const askToRelease = (): void => {
    Keyboard.dismiss();
    sheet.open();
  };

  return (
    <Screen
      header={header}
      footer={
        <Row wraps>
          {isOnline && (
            <Button
              variant="tonal"
              label={t('documents.note.saveDraft')}
              isPending={saving.isPending}
              isDisabled={release.isPending}
              onPress={form.handleSubmit(saving.submit)}
              style={styles.action}
            />
          )}
          <WriteButton
            label={t('documents.release.confirm')}
            isPending={release.isPending}
            isDisabled={saving.isPending}
            onPress={form.handleSubmit(askToRelease)}
            style={styles.action}
          />
        </Row>
      }>
      <ScrollContent>
        <DraftAutosave
          form={form}
          savedValues={savedValues}
          draft={draft}
          restoredMessage={t('documents.note.restored')}
        />
        {!isOnline && (
          <Notice
            tone="neutral"
            icon="cellphone-check"
            message={t('documents.note.storedLocally')}
          />
        )}
        <NoteFields control={form.control} patient={patient} type={type} />
      </ScrollContent>
      <ReleaseSheet
        sheet={sheet}
        patientName={patient.name}
        isPending={release.isPending}
        onConfirm={confirmRelease}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({action: {flexGrow: 1}});

export default NoteForm;

import {type FC, useEffect} from 'react';
import {type UseFormReturn, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/feedback/Notice';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Draft} from '../../../hooks/useDraft';
import type {NoteDraft, NoteValues} from './noteValues';

interface Props {
  form: UseFormReturn<NoteValues>;
  /** What the server has, or the empty note. */
  savedValues: NoteValues;
  documentId: string;
  draft: Draft<NoteDraft>;
}

/** Stores the form on the device while it differs from `savedValues`, and offers to discard it. */
const LocalDraftNotice: FC<Props> = ({
  form,
  savedValues,
  documentId,
  draft: {saveDraft, deleteDraft},
}) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const serializedValues = JSON.stringify(useWatch({control: form.control}));
  const hasChanges = serializedValues !== JSON.stringify(savedValues);

  useEffect(() => {
    if (hasChanges) {
      saveDraft({documentId, values: JSON.parse(serializedValues)});
    } else {
      deleteDraft();
    }
  }, [hasChanges, serializedValues, documentId, saveDraft, deleteDraft]);

  const discardChanges = (): void => {
    sheet.close();
    form.reset(savedValues);
  };

  if (!hasChanges) {
    return null;
  }
  return (
    <>
      <Notice
        tone="neutral"
        icon="cellphone-check"
        message={t('documents.note.storedLocally')}
      />
      <Button
        variant="text"
        label={t('documents.note.discard')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.keep')}
        onConfirm={discardChanges}
        isDestructive
        worksOffline
      />
    </>
  );
};

export default LocalDraftNotice;

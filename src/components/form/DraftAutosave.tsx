import {type ReactNode, useEffect, useState} from 'react';
import {type FieldValues, type UseFormReturn, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Draft} from '../../hooks/useDraft';
import Notice from '../feedback/Notice';
import IconButton from '../IconButton';
import DiscardSheet from '../sheets/DiscardSheet';

interface Props<Values extends FieldValues> {
  /** Its default values are `draft.storedValue`, or else `savedValues`. */
  form: UseFormReturn<Values>;
  /** What the server has, or the empty form. */
  savedValues: Values;
  draft: Draft<Values>;
  restoredMessage: string;
}

/** Stores `form` in `draft` while it differs from `savedValues`, and announces a restored draft. */
const DraftAutosave = <Values extends FieldValues>({
  form,
  savedValues,
  draft: {storedValue, saveDraft, deleteDraft},
  restoredMessage,
}: Props<Values>): ReactNode => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const [isRestored, setIsRestored] = useState(Boolean(storedValue));
  const serializedValues = JSON.stringify(useWatch({control: form.control}));
  const hasChanges = serializedValues !== JSON.stringify(savedValues);

  useEffect(() => {
    if (hasChanges) {
      saveDraft(JSON.parse(serializedValues));
    } else {
      deleteDraft();
    }
  }, [hasChanges, serializedValues, saveDraft, deleteDraft]);

  const discardDraft = (): void => {
    form.reset(savedValues);
    setIsRestored(false);
  };

  if (!isRestored) {
    return null;
  }
  return (
    <>
      <Notice
        tone="primary"
        icon="history"
        message={restoredMessage}
        trailing={
          <IconButton
            icon="trash-can-outline"
            tone="primary"
            label={t('common.discard.confirm')}
            onPress={sheet.open}
          />
        }
      />
      <DiscardSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={discardDraft}
      />
    </>
  );
};

export default DraftAutosave;

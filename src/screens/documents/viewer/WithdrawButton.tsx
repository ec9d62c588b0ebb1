import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWithdrawDocument} from '../../../api/generated/documents';
import {MAX_SHORT_TEXT_LENGTH} from '../../../api/limits';
import TextField from '../../../components/form/TextField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import WriteButton from '../../../components/WriteButton';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useWrite} from '../../../hooks/useWrite';

const WithdrawButton: FC<{documentId: string}> = ({documentId}) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const form = useForm({defaultValues: {reason: ''}});
  const withdrawal = useWrite(useWithdrawDocument(), {
    form,
    successMessage: t('documents.withdrawal.success'),
    onSuccess: sheet.close,
  });

  return (
    <>
      <WriteButton
        variant="destructive"
        icon="file-cancel-outline"
        label={t('documents.withdrawal.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('documents.withdrawal.title')}
        message={t('documents.withdrawal.message')}
        confirmLabel={t('documents.withdrawal.action')}
        isDestructive
        isPending={withdrawal.isPending}
        onConfirm={form.handleSubmit(data =>
          withdrawal.submit({documentId, data}),
        )}>
        <TextField
          control={form.control}
          name="reason"
          icon="text"
          label={t('documents.withdrawal.reason')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          isRequired
        />
      </ConfirmSheet>
    </>
  );
};

export default WithdrawButton;

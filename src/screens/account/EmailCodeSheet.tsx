import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useConfirmEmail} from '../../api/generated/accounts';
import TextField from '../../components/form/TextField';
import BottomSheet from '../../components/sheets/BottomSheet';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import {MAILED_CODE_INPUT} from './mailedCodeInput';

interface Props {
  email: string;
  onConfirmed(): void;
  onClose(): void;
}

const EmailCodeSheet: FC<Props> = ({email, onConfirmed, onClose}) => {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {code: ''}});
  const confirmation = useWrite(useConfirmEmail(), {
    form,
    successMessage: t('account.recoveryEmail.confirmed'),
    onSuccess: () => {
      onConfirmed();
      onClose();
    },
  });

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('account.recoveryEmail.confirm')}
      subtitle={t('account.recoveryEmail.sent', {email})}
      footer={
        <WriteButton
          label={t('account.recoveryEmail.confirm')}
          isPending={confirmation.isPending}
          onPress={form.handleSubmit(data => confirmation.submit({data}))}
        />
      }>
      <TextField
        {...MAILED_CODE_INPUT}
        control={form.control}
        name="code"
        label={t('account.code')}
        autoFocus
      />
    </BottomSheet>
  );
};

export default EmailCodeSheet;

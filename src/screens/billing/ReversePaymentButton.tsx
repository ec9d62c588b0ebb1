import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PaymentRead} from '../../api/generated/api.schemas';
import {useReversePayment} from '../../api/generated/billing';
import {MAX_SHORT_TEXT_LENGTH} from '../../api/limits';
import TextField from '../../components/form/TextField';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormatter} from '../../hooks/useFormatter';
import {useWrite} from '../../hooks/useWrite';

const ReversePaymentButton: FC<{payment: PaymentRead}> = ({payment}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const sheet = useDisclosure();
  const form = useForm({defaultValues: {reason: ''}});
  const reversal = useWrite(useReversePayment(), {
    form,
    successMessage: t('billing.reversal.done'),
    onSuccess: sheet.close,
  });

  const submitForm = form.handleSubmit(data =>
    reversal.submit({paymentId: payment.id, data}),
  );

  return (
    <>
      <WriteButton
        variant="text"
        label={t('billing.reversal.open')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('billing.reversal.title')}
        message={t('billing.reversal.message', {
          amount: formatMoney(payment.amount),
        })}
        confirmLabel={t('billing.reversal.confirm')}
        isDestructive
        isPending={reversal.isPending}
        onConfirm={submitForm}>
        <TextField
          control={form.control}
          name="reason"
          label={t('billing.reversal.reason')}
          icon="text-box-outline"
          isRequired
          maxLength={MAX_SHORT_TEXT_LENGTH}
          enterKeyHint="done"
        />
      </ConfirmSheet>
    </>
  );
};

export default ReversePaymentButton;

import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TitleRead} from '../../api/generated/api.schemas';
import {useRecordPayment} from '../../api/generated/billing';
import {useTitleLabels} from '../../components/billing/useTitleLabels';
import BottomSheet from '../../components/sheets/BottomSheet';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useNow';
import {useWrite} from '../../hooks/useWrite';
import {parseAmount} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import PaymentFields, {type PaymentValues} from './PaymentFields';

const RecordPaymentButton: FC<{title: TitleRead}> = ({title}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const {getName} = useTitleLabels();
  const today = useToday();
  const sheet = useDisclosure();
  const form = useForm<PaymentValues>();
  const {isDirty} = form.formState;
  const payment = useWrite(useRecordPayment(), {
    form,
    successMessage: t('billing.payment.recorded'),
    onSuccess: () => {
      sheet.close();
      form.reset();
    },
  });

  const openSheet = (): void => {
    // What was typed before the sheet was dismissed is kept.
    if (!isDirty) {
      form.reset({
        amount: formatMoney(title.balance),
        interestAmount: '',
        paidAt: today,
        paymentMethod: 'pix',
      });
    }
    sheet.open();
  };

  const submitForm = form.handleSubmit(({amount, interestAmount, ...values}) =>
    payment.submit({
      titleId: title.id,
      data: {
        ...values,
        id: payment.requestId,
        amount: parseAmount(amount) ?? amount,
        interestAmount: parseAmount(interestAmount) ?? undefined,
      },
    }),
  );

  return (
    <>
      <WriteButton
        icon="cash-check"
        isPending={payment.isPending}
        label={t('billing.payment.record')}
        onPress={openSheet}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('billing.payment.record')}
        subtitle={joinDetails(title.patientName, getName(title))}
        footer={
          <WriteButton
            label={t('billing.payment.confirm')}
            isPending={payment.isPending}
            onPress={submitForm}
          />
        }>
        <PaymentFields control={form.control} title={title} />
      </BottomSheet>
    </>
  );
};

export default RecordPaymentButton;

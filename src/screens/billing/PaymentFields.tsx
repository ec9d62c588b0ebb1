import type {FC} from 'react';
import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PaymentMethod, type TitleRead} from '../../api/generated/api.schemas';
import SummaryPanel from '../../components/billing/SummaryPanel';
import AmountField from '../../components/form/AmountField';
import ChipField from '../../components/form/ChipField';
import DateField from '../../components/form/DateField';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useNow';
import {convertFromCents, convertToCents, parseAmount} from '../../utils/money';

export interface PaymentValues {
  amount: string;
  interestAmount: string;
  paidAt: string;
  paymentMethod: PaymentMethod;
}

interface Props {
  control: Control<PaymentValues>;
  title: TitleRead;
}

const PaymentFields: FC<Props> = ({control, title}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const today = useToday();
  const amount = parseAmount(useWatch({control, name: 'amount'})) ?? '0.00';
  const remainingCents = convertToCents(title.balance) - convertToCents(amount);

  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label={t('billing.amount')}
        maximum={title.balance}
        isRequired
        selectTextOnFocus
      />
      {title.status === 'overdue' && (
        <AmountField
          control={control}
          name="interestAmount"
          label={t('billing.payment.interest')}
          icon="percent-outline"
          allowsZero
        />
      )}
      <DateField
        control={control}
        name="paidAt"
        mode="date"
        label={t('billing.payment.date')}
        maximumDate={today}
      />
      <ChipField
        control={control}
        name="paymentMethod"
        label={t('billing.payment.method')}
        options={Object.values(PaymentMethod).map(value => ({
          value,
          label: t(`billing.method.${value}`),
        }))}
      />
      <SummaryPanel
        rows={[
          {
            label: t('billing.balance'),
            value:
              remainingCents < 0
                ? '—'
                : formatMoney(convertFromCents(remainingCents)),
          },
        ]}
      />
    </>
  );
};

export default PaymentFields;

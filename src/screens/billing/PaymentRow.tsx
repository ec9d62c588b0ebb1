import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PaymentRead} from '../../api/generated/api.schemas';
import {useTitleLabels} from '../../components/billing/useTitleLabels';
import IconTile from '../../components/IconTile';
import Row from '../../components/layout/Row';
import ListRow from '../../components/ListRow';
import {useFormatter} from '../../hooks/useFormatter';
import {sizes, spacing} from '../../theme/tokens';
import {convertToCents} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import ReceiptButton from './ReceiptButton';
import ReversePaymentButton from './ReversePaymentButton';

const PaymentRow: FC<{payment: PaymentRead}> = ({payment}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const {formatDay} = useTitleLabels();
  const amount = formatMoney(payment.amount);
  const hasInterest = convertToCents(payment.interestAmount) > 0;

  return (
    <>
      <ListRow
        overline={
          payment.reversedAt
            ? joinDetails(
                t('billing.reversal.reversed'),
                payment.reversalReason,
              )
            : undefined
        }
        title={
          hasInterest
            ? t('billing.payment.withInterest', {
                amount,
                interest: formatMoney(payment.interestAmount),
              })
            : amount
        }
        subtitle={joinDetails(
          formatDay(payment.paidAt),
          t(`billing.method.${payment.paymentMethod}`),
          payment.receivedByName,
        )}
        leading={
          payment.reversedAt ? (
            <IconTile icon="undo-variant" tone="neutral" />
          ) : (
            <IconTile icon="check" tone="success" />
          )
        }
      />
      {payment.receiptPath ? (
        <Row wraps style={styles.actions}>
          <ReceiptButton path={payment.receiptPath} />
          {payment.canReverse && <ReversePaymentButton payment={payment} />}
        </Row>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  // The buttons' labels line up with the row's texts.
  actions: {marginTop: -spacing.md, marginLeft: spacing.lg + sizes.iconTile},
});

export default PaymentRow;

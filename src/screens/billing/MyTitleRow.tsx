import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TitleRead} from '../../api/generated/api.schemas';
import TitleRow from '../../components/billing/TitleRow';
import Row from '../../components/layout/Row';
import {spacing} from '../../theme/tokens';
import ReceiptButton from './ReceiptButton';
import SlipPanel from './SlipPanel';

/** A TitleRow with its slip, or with its receipt if one payment settled it. */
const MyTitleRow: FC<{title: TitleRead}> = ({title}) => {
  const receiptPath = title.payments.find(
    payment => payment.receiptPath && payment.amount === title.amount,
  )?.receiptPath;

  if (receiptPath) {
    return (
      <Row style={styles.receiptRow}>
        <View style={styles.receiptTitle}>
          <TitleRow title={title} isAmountInCaption />
        </View>
        <ReceiptButton path={receiptPath} />
      </Row>
    );
  }
  return (
    <>
      <TitleRow title={title} />
      {title.slipLine ? (
        <View style={styles.slip}>
          <SlipPanel slipLine={title.slipLine} />
        </View>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  receiptRow: {gap: 0, paddingRight: spacing.xs},
  receiptTitle: {flex: 1, marginRight: -spacing.lg},
  slip: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});

export default MyTitleRow;

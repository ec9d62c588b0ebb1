import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {TitleRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import {
  getDisplayAmount,
  isOutstanding,
} from '../../components/billing/titleStatus';
import Notice from '../../components/feedback/Notice';
import FittedNumber from '../../components/FittedNumber';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import ProgressBar from '../../components/ProgressBar';
import {useFormatter} from '../../hooks/useFormatter';
import {convertFromCents, convertToCents} from '../../utils/money';
import PaymentOptions from './PaymentOptions';
import TitleHeading from './TitleHeading';

const TitleSummaryCard: FC<{title: TitleRead}> = ({title}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const totalCents = convertToCents(title.amount);
  const paidCents = totalCents - convertToCents(title.balance);
  const progressLabel = t('billing.paidOfTotal', {
    paid: formatMoney(convertFromCents(paidCents)),
    total: formatMoney(title.amount),
  });

  return (
    <Card>
      <TitleHeading title={title} />
      <Column accessible>
        <AppText variant="caption" color="secondaryText">
          {t(isOutstanding(title) ? 'billing.balance' : 'billing.amount')}
        </AppText>
        <FittedNumber
          variant="hero"
          text={formatMoney(getDisplayAmount(title))}
        />
      </Column>
      {isOutstanding(title) && paidCents > 0 && (
        <Column gap="sm">
          <ProgressBar
            progress={paidCents / totalCents}
            label={progressLabel}
          />
          <AppText aria-hidden variant="caption" color="secondaryText">
            {progressLabel}
          </AppText>
        </Column>
      )}
      {title.needsNewSlip && (
        <Notice
          tone="warning"
          icon="barcode-off"
          title={t('billing.slip.cleared')}
          message={t(
            title.canRegisterSlip
              ? 'billing.slip.clearedStaffHint'
              : 'billing.slip.clearedPatientHint',
            {amount: formatMoney(title.balance)},
          )}
        />
      )}
      {isOutstanding(title) && <PaymentOptions title={title} />}
    </Card>
  );
};

export default TitleSummaryCard;

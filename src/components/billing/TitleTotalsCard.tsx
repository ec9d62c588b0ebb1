import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {TitleTotalsRead} from '../../api/generated/api.schemas';
import {useTheme} from '../../context/ThemeContext';
import {useFormatter} from '../../hooks/useFormatter';
import type {Tone} from '../../theme/colors';
import {radii, spacing} from '../../theme/tokens';
import AppText from '../AppText';
import FittedNumber from '../FittedNumber';
import Card from '../layout/Card';
import Column from '../layout/Column';
import Row from '../layout/Row';

const TotalPanel: FC<{label: string; amount: string; tone: Tone}> = ({
  label,
  amount,
  tone,
}) => {
  const {tones} = useTheme();
  const {formatMoney} = useFormatter();
  return (
    <Column
      accessible
      fills
      style={[styles.panel, {backgroundColor: tones[tone].background}]}>
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
      <FittedNumber variant="heading" tone={tone} text={formatMoney(amount)} />
    </Column>
  );
};

const TitleTotalsCard: FC<{totals: TitleTotalsRead}> = ({totals}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  return (
    <Card>
      <Column accessible>
        <AppText variant="caption" color="secondaryText">
          {t('billing.totals.outstanding')}
        </AppText>
        <FittedNumber
          variant="display"
          text={formatMoney(totals.outstandingAmount)}
        />
      </Column>
      <Row>
        <TotalPanel
          label={t('billing.totals.overdue')}
          amount={totals.overdueAmount}
          tone={totals.overdueCount > 0 ? 'error' : 'neutral'}
        />
        <TotalPanel
          label={t('billing.totals.received')}
          amount={totals.monthReceivedAmount}
          tone="success"
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});

export default TitleTotalsCard;

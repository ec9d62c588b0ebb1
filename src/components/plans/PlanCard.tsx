import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useFormatter} from '../../hooks/useFormatter';
import {useMembership} from '../../state/session';
import {joinDetails} from '../../utils/text';
import AppText from '../AppText';
import Notice from '../feedback/Notice';
import Icon from '../Icon';
import Card from '../layout/Card';
import Row from '../layout/Row';
import PlanHeading from './PlanHeading';
import PlanProgress from './PlanProgress';

const PlanCard: FC<{plan: PlanRead}> = ({plan}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney} = useFormatter();
  const getDayLabel = useDayLabel();
  const isPatient = useMembership().role === 'patient';

  return (
    <Card onPress={() => navigation.navigate('Plan', {planId: plan.id})}>
      <PlanHeading
        variant="heading"
        title={plan.title}
        status={plan.status}
        subtitle={joinDetails(
          getDayLabel(plan.createdAt),
          plan.professionalName,
        )}
      />
      {plan.approvedAt ? (
        <PlanProgress plan={plan} label={formatMoney(plan.total)} />
      ) : (
        <Row wraps isJustified>
          <AppText variant="bodyStrong">{formatMoney(plan.total)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t('plans.itemCount', {count: plan.items.length})}
          </AppText>
        </Row>
      )}
      {isPatient && plan.canApprove && (
        <Notice
          tone="info"
          icon="file-document-edit-outline"
          title={t('plans.reviewQuote')}
          trailing={<Icon name="chevron-right" tone="info" />}
        />
      )}
    </Card>
  );
};

export default PlanCard;

import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import Notice from '../../components/feedback/Notice';
import Card from '../../components/layout/Card';
import PlanHeading from '../../components/plans/PlanHeading';
import PlanProgress from '../../components/plans/PlanProgress';
import ToothChart from '../../components/plans/ToothChart';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useFormatter} from '../../hooks/useFormatter';
import {joinDetails} from '../../utils/text';
import {useAudience} from './useAudience';

const PlanSummaryCard: FC<{plan: PlanRead}> = ({plan}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const getDayLabel = useDayLabel();
  const audience = useAudience();
  const awaitsAnotherUser =
    plan.status === 'proposed' && (audience === 'staff' || !plan.canApprove);

  return (
    <Card>
      <PlanHeading
        title={plan.title}
        status={plan.status}
        subtitle={joinDetails(
          getDayLabel(plan.createdAt),
          plan.professionalName,
        )}
      />
      {plan.items.some(({teeth}) => teeth.length > 0) && (
        <ToothChart procedures={plan.items} />
      )}
      {plan.approvedAt && (
        <PlanProgress plan={plan} label={t('plans.progressLabel')} />
      )}
      {awaitsAnotherUser && (
        <Notice
          tone="info"
          icon="information-outline"
          message={t(`plans.quote.waiting.${audience}`)}
        />
      )}
      {plan.status === 'draft' && plan.declinedAt && (
        <Notice
          tone="warning"
          icon="close-circle-outline"
          message={t('plans.decline.notice', {
            date: formatDate(plan.declinedAt, 'longDay'),
          })}
        />
      )}
    </Card>
  );
};

export default PlanSummaryCard;

import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/layout/Card';
import type {RouteParams} from '../../../types/navigation';
import TimelineStep from '../TimelineStep';

const NextStepsCard: FC<Pick<RouteParams['IssueDocument'], 'type'>> = ({
  type,
}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('documents.issue.nextSteps')}
      </AppText>
      {(['preview', type] as const).map(step => (
        <TimelineStep
          key={step}
          state="future"
          title={t(`documents.issue.step.${step}.title`)}
          detail={t(`documents.issue.step.${step}.detail`)}
        />
      ))}
      <TimelineStep
        state="future"
        title={t('documents.timeline.patient.title')}
        detail={t('documents.timeline.patient.detail')}
      />
    </Card>
  );
};

export default NextStepsCard;

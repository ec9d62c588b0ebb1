import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import Icon from '../../../components/Icon';
import RowGroup from '../../../components/layout/RowGroup';
import SectionHeader from '../../../components/layout/SectionHeader';
import ListRow from '../../../components/ListRow';
import type {RouteParams} from '../../../types/navigation';

const NextStepsCard: FC<Pick<RouteParams['IssueDocument'], 'type'>> = ({
  type,
}) => {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('documents.issue.nextSteps')} />
      <RowGroup>
        <ListRow
          leading={<Icon name="numeric-1-circle" />}
          title={t('documents.issue.step.preview.title')}
          subtitle={t('documents.issue.step.preview.detail')}
        />
        <ListRow
          leading={<Icon name="numeric-2-circle" />}
          title={t(`documents.issue.step.${type}.title`)}
          subtitle={t(`documents.issue.step.${type}.detail`)}
        />
        <ListRow
          leading={<Icon name="numeric-3-circle" />}
          title={t('documents.timeline.patient.title')}
          subtitle={t('documents.timeline.patient.detail')}
        />
      </RowGroup>
    </>
  );
};

export default NextStepsCard;

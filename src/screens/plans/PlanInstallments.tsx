import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import TitleRow from '../../components/billing/TitleRow';
import Notice from '../../components/feedback/Notice';
import RowGroup from '../../components/layout/RowGroup';
import SectionHeader from '../../components/layout/SectionHeader';

const PlanInstallments: FC<{plan: PlanRead}> = ({plan}) => {
  const {t} = useTranslation();
  if (plan.titles.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('plans.installments.title')} />
      {plan.status === 'cancelled' && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('plans.cancel.keptTitles', {count: plan.titles.length})}
        />
      )}
      <RowGroup>
        {plan.titles.map(title => (
          <TitleRow key={title.id} title={title} />
        ))}
      </RowGroup>
    </>
  );
};

export default PlanInstallments;

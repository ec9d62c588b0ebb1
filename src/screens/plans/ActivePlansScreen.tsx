import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlanList} from '../../api/planQueries';
import EmptyState from '../../components/feedback/EmptyState';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/PagedList';
import ActivePlanCard from '../../components/plans/ActivePlanCard';

const ActivePlansScreen: FC = () => {
  const {t} = useTranslation();
  const query = usePlanList({isActive: true});

  return (
    <Screen
      header={<Header title={t('plans.active.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        layout="cards"
        renderItem={plan => <ActivePlanCard plan={plan} />}
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title={t('plans.active.empty')}
            message={t('plans.active.emptyHint')}
          />
        }
      />
    </Screen>
  );
};

export default ActivePlansScreen;

import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlanList} from '../../api/planQueries';
import CardSkeleton from '../feedback/CardSkeleton';
import QueryView from '../feedback/QueryView';
import IconTile from '../IconTile';
import RowGroup from '../layout/RowGroup';
import SectionHeader from '../layout/SectionHeader';
import ListRow from '../ListRow';
import ActivePlanCard from './ActivePlanCard';

const PLAN_COUNT = 3;

/** The clinic's latest approved and in-progress plans, as a section of a ScrollContent. */
const ActivePlans: FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = usePlanList({isActive: true, limit: PLAN_COUNT});
  const plans = query.data?.pages[0]?.items ?? [];
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('ActivePlans'),
  };

  return (
    <>
      <SectionHeader
        title={t('plans.active.title')}
        action={plans.length > 0 ? seeAllAction : undefined}
      />
      <QueryView
        query={query}
        skeleton={<CardSkeleton contentHeight={6} />}
        isInline>
        {() =>
          plans.length > 0 ? (
            plans.map(plan => <ActivePlanCard key={plan.id} plan={plan} />)
          ) : (
            <RowGroup>
              <ListRow
                leading={<IconTile icon="clipboard-check-outline" />}
                title={t('plans.active.empty')}
                subtitle={t('plans.active.emptyHint')}
              />
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
};

export default ActivePlans;

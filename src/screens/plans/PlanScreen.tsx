import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import {usePlan} from '../../api/planQueries';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import QueryView from '../../components/feedback/QueryView';
import Header from '../../components/layout/Header';
import Hero from '../../components/layout/Hero';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import type {ScreenProps} from '../../types/navigation';
import ApproveButton from './ApproveButton';
import BillButton from './BillButton';
import DeclineButton from './DeclineButton';
import PlanDocuments from './PlanDocuments';
import PlanInstallments from './PlanInstallments';
import PlanItems from './PlanItems';
import PlanMenu from './PlanMenu';
import PlanSummaryCard from './PlanSummaryCard';
import QuoteButton from './QuoteButton';
import TotalBar from './TotalBar';
import {useAudience} from './useAudience';

const renderMainAction = (plan: PlanRead): ReactNode => {
  if (plan.canQuote) {
    return <QuoteButton plan={plan} />;
  }
  if (plan.canApprove) {
    return <ApproveButton plan={plan} />;
  }
  return plan.canBill && <BillButton plan={plan} />;
};

const PlanScreen: FC<ScreenProps<'Plan'>> = ({route}) => {
  const {t} = useTranslation();
  const isStaff = useAudience() === 'staff';
  const query = usePlan(route.params.planId);
  const loadedPlan = query.data;
  const mainAction = loadedPlan && renderMainAction(loadedPlan);

  return (
    <Screen
      header={
        isStaff && loadedPlan ? (
          <Header
            title={loadedPlan.patientName}
            actions={<PlanMenu plan={loadedPlan} />}
          />
        ) : (
          <Header title={t('plans.title')} />
        )
      }
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        loadedPlan &&
        mainAction && <TotalBar total={loadedPlan.total}>{mainAction}</TotalBar>
      }>
      <QueryView
        query={query}
        skeleton={
          <>
            <CardSkeleton contentHeight={130} />
            <ListSkeleton rowCount={3} />
          </>
        }>
        {plan => (
          <ScrollContent refetch={query.refetch}>
            <Hero />
            <PlanSummaryCard plan={plan} />
            <PlanItems plan={plan} hasTotal={!mainAction} />
            <PlanDocuments plan={plan} />
            <PlanInstallments plan={plan} />
            {plan.canApprove && <DeclineButton plan={plan} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default PlanScreen;

import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlan} from '../../../api/planQueries';
import CardSkeleton from '../../../components/feedback/CardSkeleton';
import QueryView from '../../../components/feedback/QueryView';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import {useDraft} from '../../../hooks/useDraft';
import type {ScreenProps} from '../../../types/navigation';
import PlanEditor from './PlanEditor';
import {getPlanValues, type PlanValues, saveStoredPlan} from './planValues';

const EditPlanScreen: FC<ScreenProps<'EditPlan'>> = ({navigation, route}) => {
  const {t} = useTranslation();
  const {planId} = route.params;
  const query = usePlan(planId);
  const draft = useDraft<PlanValues>(`plan/${planId}`);
  const plan = query.data;

  if (!plan || draft.storedValue === undefined) {
    return (
      <Screen header={<Header title={t('plans.edit')} />}>
        <QueryView
          query={query}
          skeleton={<CardSkeleton contentHeight={130} />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <PlanEditor
      patient={{id: plan.patientId, name: plan.patientName}}
      status={plan.status}
      initialValues={getPlanValues(plan)}
      draft={draft}
      savePlan={saveStoredPlan}
      onSaved={() => navigation.goBack()}
    />
  );
};

export default EditPlanScreen;

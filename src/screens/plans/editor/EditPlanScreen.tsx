import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlan} from '../../../api/planQueries';
import FormFallback from '../../../components/form/FormFallback';
import Header from '../../../components/layout/Header';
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
      <FormFallback header={<Header title={t('plans.edit')} />} query={query} />
    );
  }
  return (
    <PlanEditor
      patient={{id: plan.patientId, name: plan.patientName}}
      status={plan.status}
      savedValues={getPlanValues(plan)}
      draft={draft}
      savePlan={saveStoredPlan}
      onSaved={() => navigation.goBack()}
    />
  );
};

export default EditPlanScreen;

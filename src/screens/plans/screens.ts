import type {FeatureScreens} from '../../types/navigation';
import ActivePlansScreen from './ActivePlansScreen';
import EditPlanScreen from './editor/EditPlanScreen';
import NewPlanScreen from './editor/NewPlanScreen';
import MyTreatmentScreen from './MyTreatmentScreen';
import PlanScreen from './PlanScreen';

export const plansScreens: FeatureScreens = {
  patient: {MyTreatment: MyTreatmentScreen, Plan: PlanScreen},
  staff: {
    ActivePlans: ActivePlansScreen,
    Plan: PlanScreen,
    NewPlan: NewPlanScreen,
    EditPlan: EditPlanScreen,
  },
};

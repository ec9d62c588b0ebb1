import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import type {PlanRead} from '../../api/generated/api.schemas';
import {joinDetails} from '../../utils/text';
import Card from '../layout/Card';
import PlanProgress from './PlanProgress';

const ActivePlanCard: FC<{plan: PlanRead}> = ({plan}) => {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Plan', {planId: plan.id})}>
      <PlanProgress
        plan={plan}
        label={joinDetails(plan.patientName, plan.title)}
      />
    </Card>
  );
};

export default ActivePlanCard;

import {type FC, useState} from 'react';
import uuid from 'react-native-uuid';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import {useDraft} from '../../../hooks/useDraft';
import type {ScreenProps} from '../../../types/navigation';
import PlanEditor from './PlanEditor';
import {type PlanValues, saveNewPlan} from './planValues';

const NewPlanScreen: FC<ScreenProps<'NewPlan'>> = ({navigation, route}) => {
  const {patient, appointmentId} = route.params;
  const draft = useDraft<PlanValues>(`plan/new/${appointmentId}`);
  const [emptyValues] = useState(() => ({
    id: uuid.v4(),
    title: '',
    items: [],
  }));

  if (draft.storedValue === undefined) {
    return <Screen header={<Header title={patient.name} />} />;
  }
  return (
    <PlanEditor
      patient={patient}
      status="draft"
      savedValues={emptyValues}
      draft={draft}
      savePlan={values => saveNewPlan(appointmentId, values)}
      onSaved={({id}) => navigation.replace('Plan', {planId: id})}
    />
  );
};

export default NewPlanScreen;

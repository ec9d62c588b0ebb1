import type {PatientReference} from '../patients';

export type PlansRoutes = {
  MyTreatment: undefined;
  ActivePlans: undefined;
  Plan: {planId: string};
  NewPlan: {patient: PatientReference; appointmentId: string};
  EditPlan: {planId: string};
};

import type {PatientReference} from '../patients';

export type BillingRoutes = {
  Billing: undefined;
  MyFinances: undefined;
  NewTitle: {patient?: PatientReference};
  Title: {titleId: string};
};

export type PlansRoutes = {
  MyTreatment: undefined;
  Plan: {planId: string};
};

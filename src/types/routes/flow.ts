export type FlowRoutes = {
  CareFlow: undefined;
};

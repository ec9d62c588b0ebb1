export type BillingRoutes = {
  Billing: undefined;
  MyFinances: undefined;
  Title: {titleId: string};
};

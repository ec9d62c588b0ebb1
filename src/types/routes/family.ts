export type FamilyRoutes = {
  Family: undefined;
};

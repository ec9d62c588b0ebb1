export type TodayRoutes = {
  Today: undefined;
};

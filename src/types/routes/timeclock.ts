export type TimeclockRoutes = {
  TimeClock: undefined;
};

export type TimeclockRoutes = {
  TimeClock: undefined;
  /** The user's own timesheet and, for a manager, the team's list. */
  Timesheet: undefined;
  /** `month` is `YYYY-MM`. */
  EmployeeTimesheet: {userId: string; userName: string; month: string};
  TimesheetDay: {userId: string; date: string};
  ClockCorrection: {
    userId: string;
    userName: string;
    kind: 'in' | 'out';
    date?: string;
  };
};

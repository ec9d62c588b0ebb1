import type {FeatureScreens} from '../../types/navigation';
import ClockCorrectionScreen from './ClockCorrectionScreen';
import EmployeeTimesheetScreen from './EmployeeTimesheetScreen';
import TimeClockScreen from './TimeClockScreen';
import TimesheetDayScreen from './TimesheetDayScreen';
import TimesheetScreen from './TimesheetScreen';

export const timeclockScreens: FeatureScreens = {
  staff: {
    TimeClock: TimeClockScreen,
    Timesheet: TimesheetScreen,
    EmployeeTimesheet: EmployeeTimesheetScreen,
    TimesheetDay: TimesheetDayScreen,
    ClockCorrection: ClockCorrectionScreen,
  },
};

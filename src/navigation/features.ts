import {accountScreens} from '../screens/account/screens';
import {agendaScreens} from '../screens/agenda/screens';
import {anamnesisScreens} from '../screens/anamnesis/screens';
import {appointmentsScreens} from '../screens/appointments/screens';
import {authScreens} from '../screens/auth/screens';
import {billingScreens} from '../screens/billing/screens';
import {bookingScreens} from '../screens/booking/screens';
import {checkinScreens} from '../screens/checkin/screens';
import {documentsScreens} from '../screens/documents/screens';
import {familyScreens} from '../screens/family/screens';
import {flowScreens} from '../screens/flow/screens';
import {homeScreens} from '../screens/home/screens';
import {notificationsScreens} from '../screens/notifications/screens';
import {patientsScreens} from '../screens/patients/screens';
import {photosScreens} from '../screens/photos/screens';
import {plansScreens} from '../screens/plans/screens';
import {recordScreens} from '../screens/record/screens';
import {reportsScreens} from '../screens/reports/screens';
import {settingsScreens} from '../screens/settings/screens';
import {timeclockScreens} from '../screens/timeclock/screens';
import {todayScreens} from '../screens/today/screens';
import {waitlistScreens} from '../screens/waitlist/screens';
import type {FeatureScreens, ScreenMap} from '../types/navigation';

const FEATURES: FeatureScreens[] = [
  accountScreens,
  agendaScreens,
  anamnesisScreens,
  appointmentsScreens,
  authScreens,
  billingScreens,
  bookingScreens,
  checkinScreens,
  documentsScreens,
  familyScreens,
  flowScreens,
  homeScreens,
  notificationsScreens,
  patientsScreens,
  photosScreens,
  plansScreens,
  recordScreens,
  reportsScreens,
  settingsScreens,
  timeclockScreens,
  todayScreens,
  waitlistScreens,
];

export const collectScreens = (audience: keyof FeatureScreens): ScreenMap =>
  Object.assign({}, ...FEATURES.map(feature => feature[audience]));

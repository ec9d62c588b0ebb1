import {account, accountErrors} from './messages/account';
import {agenda, agendaErrors} from './messages/agenda';
import {anamnesis, anamnesisErrors} from './messages/anamnesis';
import {appointments} from './messages/appointments';
import {auth, authErrors} from './messages/auth';
import {billing, billingErrors} from './messages/billing';
import {booking, bookingErrors} from './messages/booking';
import {checkin, checkinErrors} from './messages/checkin';
import {common, commonErrors, tabs} from './messages/common';
import {crash} from './messages/crash';
import {documents, documentsErrors} from './messages/documents';
import {family} from './messages/family';
import {flow, flowErrors} from './messages/flow';
import {home} from './messages/home';
import {notifications} from './messages/notifications';
import {patients, patientsErrors} from './messages/patients';
import {photos, photosErrors} from './messages/photos';
import {plans, plansErrors} from './messages/plans';
import {record} from './messages/record';
import {reports} from './messages/reports';
import {settings} from './messages/settings';
import {timeclock, timeclockErrors} from './messages/timeclock';
import {today} from './messages/today';
import {unlock} from './messages/unlock';
import {waitlist, waitlistErrors} from './messages/waitlist';
import type {MessageTree} from './messageTree';

export const catalog = {
  account,
  agenda,
  anamnesis,
  appointments,
  auth,
  billing,
  booking,
  checkin,
  common,
  crash,
  documents,
  family,
  flow,
  home,
  notifications,
  patients,
  photos,
  plans,
  record,
  reports,
  settings,
  tabs,
  timeclock,
  today,
  unlock,
  waitlist,
  /** Keyed by the API's ErrorCode. */
  errors: {
    ...accountErrors,
    ...agendaErrors,
    ...anamnesisErrors,
    ...authErrors,
    ...billingErrors,
    ...bookingErrors,
    ...checkinErrors,
    ...commonErrors,
    ...documentsErrors,
    ...flowErrors,
    ...patientsErrors,
    ...photosErrors,
    ...plansErrors,
    ...timeclockErrors,
    ...waitlistErrors,
  },
} satisfies MessageTree;

import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {FC} from 'react';
import type {AccountRoutes} from './routes/account';
import type {AgendaRoutes} from './routes/agenda';
import type {AnamnesisRoutes} from './routes/anamnesis';
import type {AuthRoutes} from './routes/auth';
import type {BillingRoutes} from './routes/billing';
import type {BookingRoutes} from './routes/booking';
import type {CheckinRoutes} from './routes/checkin';
import type {DocumentsRoutes} from './routes/documents';
import type {FamilyRoutes} from './routes/family';
import type {FlowRoutes} from './routes/flow';
import type {NotificationsRoutes} from './routes/notifications';
import type {PatientsRoutes} from './routes/patients';
import type {PhotosRoutes} from './routes/photos';
import type {PlansRoutes} from './routes/plans';
import type {RecordRoutes} from './routes/record';
import type {ReportsRoutes} from './routes/reports';
import type {TimeclockRoutes} from './routes/timeclock';
import type {TodayRoutes} from './routes/today';
import type {WaitlistRoutes} from './routes/waitlist';

export type TabName =
  | 'HomeTab'
  | 'AppointmentsTab'
  | 'DocumentsTab'
  | 'FinancesTab'
  | 'SettingsTab'
  | 'TodayTab'
  | 'AgendaTab'
  | 'FlowTab'
  | 'PatientsTab'
  | 'BillingTab';

export type RouteParams = {
  Tabs: {screen: TabName} | undefined;
} & AccountRoutes &
  AgendaRoutes &
  AnamnesisRoutes &
  AuthRoutes &
  BillingRoutes &
  BookingRoutes &
  CheckinRoutes &
  DocumentsRoutes &
  FamilyRoutes &
  FlowRoutes &
  NotificationsRoutes &
  PatientsRoutes &
  PhotosRoutes &
  PlansRoutes &
  RecordRoutes &
  ReportsRoutes &
  TimeclockRoutes &
  TodayRoutes &
  WaitlistRoutes;

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export type ScreenMap = {[Name in RouteName]?: FC<ScreenProps<Name>>};

/** The screens that a feature adds to each navigator. */
export interface FeatureScreens {
  unauthenticated?: ScreenMap;
  patient?: ScreenMap;
  staff?: ScreenMap;
}

declare global {
  // React Navigation types useNavigation() through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}

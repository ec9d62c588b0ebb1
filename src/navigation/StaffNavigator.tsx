import type {FC} from 'react';
import {collectScreens} from './features';
import ScreenStack from './ScreenStack';
import type {TabDefinition} from './tabDefinition';
import TabNavigator from './TabNavigator';

const SCREENS = collectScreens('staff');

const TABS: TabDefinition[] = [
  {
    name: 'TodayTab',
    labelKey: 'tabs.today',
    icon: 'home-outline',
    activeIcon: 'home',
    routeNames: ['Today'],
  },
  {
    name: 'AgendaTab',
    labelKey: 'tabs.agenda',
    icon: 'calendar-blank-outline',
    activeIcon: 'calendar-blank',
    routeNames: ['Agenda'],
  },
  {
    name: 'FlowTab',
    labelKey: 'tabs.flow',
    icon: 'view-column-outline',
    activeIcon: 'view-column',
    routeNames: ['CareFlow'],
  },
  {
    name: 'PatientsTab',
    labelKey: 'tabs.patients',
    icon: 'account-multiple-outline',
    activeIcon: 'account-multiple',
    routeNames: ['Patients', 'PatientRecord'],
  },
  {
    name: 'BillingTab',
    labelKey: 'tabs.billing',
    icon: 'wallet-outline',
    activeIcon: 'wallet',
    routeNames: ['Billing'],
  },
];

const StaffTabs: FC = () => <TabNavigator tabs={TABS} screens={SCREENS} />;

const StaffNavigator: FC = () => (
  <ScreenStack
    initialRouteName="Tabs"
    screens={{...SCREENS, Tabs: StaffTabs}}
  />
);

export default StaffNavigator;

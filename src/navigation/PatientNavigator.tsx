import type {FC} from 'react';
import {collectScreens} from './features';
import ScreenStack from './ScreenStack';
import type {TabDefinition} from './tabDefinition';
import TabNavigator from './TabNavigator';

const SCREENS = collectScreens('patient');

const TABS: TabDefinition[] = [
  {
    name: 'HomeTab',
    labelKey: 'tabs.home',
    icon: 'home-outline',
    activeIcon: 'home',
    routeNames: ['Home'],
  },
  {
    name: 'AppointmentsTab',
    labelKey: 'tabs.appointments',
    icon: 'calendar-blank-outline',
    activeIcon: 'calendar-blank',
    routeNames: ['MyAppointments'],
  },
  {
    name: 'DocumentsTab',
    labelKey: 'tabs.documents',
    icon: 'file-document-outline',
    activeIcon: 'file-document',
    routeNames: ['MyDocuments'],
  },
  {
    name: 'FinancesTab',
    labelKey: 'tabs.finances',
    icon: 'wallet-outline',
    activeIcon: 'wallet',
    routeNames: ['MyFinances'],
  },
  {
    name: 'SettingsTab',
    labelKey: 'tabs.settings',
    icon: 'cog-outline',
    activeIcon: 'cog',
    routeNames: ['Settings'],
  },
];

const PatientTabs: FC = () => <TabNavigator tabs={TABS} screens={SCREENS} />;

const PatientNavigator: FC = () => (
  <ScreenStack
    initialRouteName="Tabs"
    screens={{...SCREENS, Tabs: PatientTabs}}
  />
);

export default PatientNavigator;

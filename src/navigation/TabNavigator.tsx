import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {FC} from 'react';
import type {ScreenMap} from '../types/navigation';
import ScreenStack from './ScreenStack';
import TabBar from './TabBar';
import type {TabDefinition} from './tabDefinition';

const Tabs = createBottomTabNavigator();

interface Props {
  tabs: TabDefinition[];
  screens: ScreenMap;
}

const TabNavigator: FC<Props> = ({tabs, screens}) => (
  <Tabs.Navigator
    screenOptions={{headerShown: false}}
    tabBar={props => <TabBar {...props} tabs={tabs} />}>
    {tabs.map(({name, routeNames}) => (
      <Tabs.Screen key={name} name={name}>
        {() => (
          <ScreenStack
            initialRouteName={routeNames[0]}
            screens={Object.fromEntries(
              routeNames.map(routeName => [routeName, screens[routeName]]),
            )}
          />
        )}
      </Tabs.Screen>
    ))}
  </Tabs.Navigator>
);

export default TabNavigator;

import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, FC} from 'react';
import type {RouteName, ScreenMap} from '../types/navigation';
import {bindActionsToSource} from './stackRouter';

const Stack = createNativeStackNavigator();

interface Props {
  screens: ScreenMap;
  initialRouteName: RouteName;
}

/** A native stack of screens, each of which draws its own Header. */
const ScreenStack: FC<Props> = ({screens, initialRouteName}) => (
  <Stack.Navigator
    initialRouteName={initialRouteName}
    UNSTABLE_router={bindActionsToSource}
    screenOptions={{headerShown: false}}>
    {Object.entries(screens).map(([name, component]) => (
      // ScreenMap has already matched each component to its route's parameters.
      <Stack.Screen
        key={name}
        name={name}
        component={component as ComponentType}
      />
    ))}
  </Stack.Navigator>
);

export default ScreenStack;

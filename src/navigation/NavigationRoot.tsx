import {NavigationContainer} from '@react-navigation/native';
import {type ComponentProps, type FC, useMemo} from 'react';
import {Portal} from 'react-native-paper';
import {useTheme} from '../context/ThemeContext';
import {createNavigationTheme} from '../theme/libraryThemes';
import type {RouteParams} from '../types/navigation';

/** A themed navigation container, and the host that its screens' sheets render in. */
const NavigationRoot: FC<
  ComponentProps<typeof NavigationContainer<RouteParams>>
> = ({children, ...containerProps}) => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer {...containerProps} theme={navigationTheme}>
      <Portal.Host>{children}</Portal.Host>
    </NavigationContainer>
  );
};

export default NavigationRoot;

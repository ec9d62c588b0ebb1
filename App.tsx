import {QueryClientProvider} from '@tanstack/react-query';
import {type FC, useLayoutEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {configureApi} from './src/api/configureApi';
import type {PushGateway} from './src/api/PushGateway';
import {createQueryClient} from './src/api/queryClient';
import ErrorBoundary from './src/components/feedback/ErrorBoundary';
import ToastHost from './src/components/feedback/ToastHost';
import {DeviceContext} from './src/context/DeviceContext';
import {PushGatewayContext} from './src/context/PushGatewayContext';
import {ThemeProvider} from './src/context/ThemeContext';
import type {Device} from './src/device/Device';
import RootNavigator from './src/navigation/RootNavigator';
import {StateProvider} from './src/state/session';

interface Props {
  device: Device;
  pushGateway: PushGateway;
  apiUrl: string;
}

const App: FC<Props> = ({device, pushGateway, apiUrl}) => {
  // Serves the screens that come before a membership, which then has its own client.
  const [queryClient] = useState(createQueryClient);

  // A layout effect runs before the children's effects send any request.
  useLayoutEffect(() => configureApi(apiUrl, device), [apiUrl, device]);

  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <device.SafeAreaProvider>
          <device.keyboard.Provider>
            <ThemeProvider>
              <StatusBar barStyle="light-content" />
              <ErrorBoundary>
                <StateProvider>
                  <QueryClientProvider client={queryClient}>
                    <PushGatewayContext value={pushGateway}>
                      <RootNavigator />
                    </PushGatewayContext>
                    <ToastHost />
                  </QueryClientProvider>
                </StateProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </device.keyboard.Provider>
        </device.SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
};

export default App;

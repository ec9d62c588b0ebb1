import type {FC, PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

const MIN_NOTCHED_PHONE_HEIGHT = 700;
const NOTCHED_INSETS = {top: 47, bottom: 24, left: 0, right: 0};
const PLAIN_INSETS = {top: 20, bottom: 0, left: 0, right: 0};

const FakeSafeAreaProvider: FC<PropsWithChildren> = ({children}) => {
  const {height} = useWindowDimensions();
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext
        value={
          height < MIN_NOTCHED_PHONE_HEIGHT ? PLAIN_INSETS : NOTCHED_INSETS
        }>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
};

export default FakeSafeAreaProvider;

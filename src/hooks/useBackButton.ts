import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Handles Android's back button while the caller is mounted. The latest caller wins. */
export const useBackButton = (onPress: () => void): void => {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handlePress(),
      );
      return () => subscription.remove();
    }
  }, []);
};

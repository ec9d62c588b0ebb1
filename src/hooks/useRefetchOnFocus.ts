import {NavigationContext} from '@react-navigation/native';
import type {RefetchOptions} from '@tanstack/react-query';
import {use, useEffect} from 'react';
import {registerFocusRefetch} from '../api/invalidation';

/** Refetches when the user returns to a screen that stayed mounted, as a tab does. */
export const useRefetchOnFocus = (
  refetch: (options?: RefetchOptions) => unknown,
): void => {
  const navigation = use(NavigationContext);

  useEffect(
    () =>
      navigation?.addListener('focus', () => refetch({cancelRefetch: false})),
    [navigation, refetch],
  );

  useEffect(
    () => navigation && registerFocusRefetch(refetch, navigation.isFocused),
    [navigation, refetch],
  );
};

import {StackActions} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useMarkNotificationRead} from '../api/generated/notifications';
import {invalidateAllQueries} from '../api/invalidation';
import {
  useOpenableTarget,
  useSetNotificationTarget,
} from '../state/notificationTarget';
import {useMembership} from '../state/session';
import {navigationRef} from './navigationState';
import {getNotificationRoute} from './notificationRoutes';

/** Opens the screen of a pressed notification, and marks the notification read. */
export const useNotificationNavigation = (): void => {
  const queryClient = useQueryClient();
  const {role} = useMembership();
  const target = useOpenableTarget();
  const setTarget = useSetNotificationTarget();
  // A failure only leaves the notification unread, so it shows no error.
  const {mutate: markRead} = useMarkNotificationRead({
    mutation: {onSuccess: () => invalidateAllQueries(queryClient)},
  });

  useEffect(() => {
    if (!target) {
      return;
    }
    setTarget(null);
    const route = getNotificationRoute(target, role);
    if (route) {
      navigationRef.dispatch(StackActions.push(route.name, route.params));
    }
    if (target.id) {
      markRead({notificationId: target.id});
    }
  }, [target, role, setTarget, markRead]);
};

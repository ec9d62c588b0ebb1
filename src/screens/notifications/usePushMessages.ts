import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import type {NotificationRead} from '../../api/generated/api.schemas';
import {invalidateAllQueries} from '../../api/invalidation';
import {useDevice} from '../../context/DeviceContext';
import {usePushGateway} from '../../context/PushGatewayContext';
import {useLocale} from '../../hooks/useLocale';
import {useAccount} from '../../state/session';
import {buildPushNotification} from './localNotifications';

/** Shows each of the user's push messages, and refetches the data that it reports on. */
export const usePushMessages = (): void => {
  const pushGateway = usePushGateway();
  const queryClient = useQueryClient();
  const {notifications} = useDevice();
  const {memberships} = useAccount();
  const locale = useLocale();

  const showMessage = useEffectEvent((message: NotificationRead) => {
    const membership = memberships.find(({id}) => id === message.membershipId);
    if (membership) {
      notifications.showNotification(
        buildPushNotification(message, membership, locale),
      );
      invalidateAllQueries(queryClient);
    }
  });

  useEffect(() => {
    pushGateway.register();
    return pushGateway.onMessage(message => showMessage(message));
  }, [pushGateway]);
};

import {type FC, useEffect} from 'react';
import type {MembershipRead} from '../../api/generated/api.schemas';
import {useListAppointmentsInfinite} from '../../api/generated/scheduling';
import {PAGED_QUERY, TRANSIENT_QUERY} from '../../api/queryClient';
import {useDevice} from '../../context/DeviceContext';
import {useLocale} from '../../hooks/useLocale';
import {useMembership} from '../../state/session';
import {buildReminders, getReminderIdPrefix} from './localNotifications';
import {useNotificationPermission} from './useNotificationPermission';

/** Keeps the device's reminders equal to one patient membership's upcoming appointments. */
const ReminderScheduler: FC<{membership: MembershipRead}> = ({membership}) => {
  const {notifications} = useDevice();
  const locale = useLocale();
  const isPermitted = useNotificationPermission().status === 'granted';
  const {id: membershipId, clinicId, patientId} = membership;
  const isActive = useMembership().id === membershipId;
  // The active membership shares its query with the appointment list. Any other has a query
  // key of its own, and stays out of the active membership's persisted cache.
  const {data} = useListAppointmentsInfinite(
    {period: 'upcoming', ...(!isActive && {patientId})},
    {
      query: {...PAGED_QUERY, ...(!isActive && TRANSIENT_QUERY)},
      request: {scope: {clinicId, membershipId}},
    },
  );

  useEffect(() => {
    if (!data || !isPermitted) {
      return;
    }
    const appointments = data.pages.flatMap(page => page.items);
    const reminders = buildReminders(appointments, membership, locale);
    const isObsolete = (id: string): boolean =>
      id.startsWith(getReminderIdPrefix(membership)) &&
      !reminders.some(({notification}) => notification.id === id);

    let isSuperseded = false;
    notifications.listNotificationIds().then(ids => {
      if (isSuperseded) {
        return;
      }
      notifications.cancelNotifications(ids.filter(isObsolete));
      for (const {notification, timestamp} of reminders) {
        if (timestamp > Date.now()) {
          notifications.scheduleNotification(notification, timestamp);
        }
      }
    });
    return () => {
      isSuperseded = true;
    };
  }, [data, isPermitted, membership, locale, notifications]);

  return null;
};

export default ReminderScheduler;

/** What the phone shows on its lock screen: the kind of event, the clinic and a time. */
import type {
  AppointmentRead,
  MembershipRead,
  NotificationRead,
} from '../../api/generated/api.schemas';
import type {LocalNotification} from '../../device/notifications';
import {getFormatter} from '../../hooks/useFormatter';
import {i18n} from '../../i18n/i18n';
import type {Locale} from '../../i18n/locales';
import {getNotificationId} from '../../state/localData';
import {serializeTarget} from '../../state/notificationTarget';
import {DAY_MS, HOUR_MS} from '../../utils/calendar';
import {joinDetails} from '../../utils/text';
import {getDisplayedKind} from './notificationKinds';

const REMINDER_OFFSETS = [
  {name: 'dayBefore', offsetMs: DAY_MS},
  {name: 'hoursBefore', offsetMs: 2 * HOUR_MS},
] as const;

/** For each membership. iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDED_APPOINTMENTS = 8;

interface Reminder {
  notification: LocalNotification;
  timestamp: number;
}

const buildBody = (
  {clinic}: MembershipRead,
  locale: Locale,
  start?: string,
): string => {
  const {formatDateTime} = getFormatter(locale, clinic.timezone);
  return joinDetails(
    clinic.name,
    start && formatDateTime(start, 'shortWeekday'),
  );
};

export const buildPushNotification = (
  message: NotificationRead,
  membership: MembershipRead,
  locale: Locale,
): LocalNotification => {
  const t = i18n.getFixedT(locale);
  return {
    id: getNotificationId(membership.id, message.id),
    channel: {id: 'updates', name: t('notifications.channels.updates')},
    title: t(`notifications.kinds.${getDisplayedKind(message)}`),
    body: buildBody(membership, locale, message.details.start),
    payload: serializeTarget(message),
  };
};

export const getReminderIdPrefix = (membership: MembershipRead): string =>
  getNotificationId(membership.id, 'reminder/');

/** Includes reminders whose time has passed. `appointments` is ordered by start. */
export const buildReminders = (
  appointments: AppointmentRead[],
  membership: MembershipRead,
  locale: Locale,
): Reminder[] => {
  const t = i18n.getFixedT(locale);
  const channel = {
    id: 'reminders',
    name: t('notifications.channels.reminders'),
  };

  const buildAppointmentReminders = ({
    id,
    start,
  }: AppointmentRead): Reminder[] =>
    REMINDER_OFFSETS.map(({name, offsetMs}) => {
      const timestamp = Date.parse(start) - offsetMs;
      const notification = {
        id: `${getReminderIdPrefix(membership)}${id}/${timestamp}`,
        channel,
        title: t(`notifications.reminders.${name}`),
        body: buildBody(membership, locale, start),
        payload: serializeTarget({
          membershipId: membership.id,
          kind: 'appointment_reminder',
          entityId: id,
        }),
      };
      return {notification, timestamp};
    });

  return appointments
    .filter(({status}) => status === 'scheduled')
    .slice(0, MAX_REMINDED_APPOINTMENTS)
    .flatMap(buildAppointmentReminders);
};

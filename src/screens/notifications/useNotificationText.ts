import {useTranslation} from 'react-i18next';
import type {NotificationRead} from '../../api/generated/api.schemas';
import {getFormatter} from '../../hooks/useFormatter';
import {useLocale} from '../../hooks/useLocale';
import {useAccount, useMembership} from '../../state/session';
import {capitalizeFirst, joinDetails} from '../../utils/text';
import {getDisplayedKind} from './notificationKinds';

interface NotificationText {
  title: string;
  description: string;
  /** The clinic and any dependant. Empty if the user has one membership. */
  source: string;
}

export const useNotificationText = (
  notification: NotificationRead,
): NotificationText => {
  const {t} = useTranslation();
  const locale = useLocale();
  const {memberships} = useAccount();
  const activeMembership = useMembership();
  // Undefined for a membership that was added after the account was last fetched.
  const membership = memberships.find(
    ({id}) => id === notification.membershipId,
  );
  const {clinic, role} = membership ?? activeMembership;
  const formatter = getFormatter(locale, clinic.timezone);
  const kind = getDisplayedKind(notification);
  const {start, professionalName, patientName, amount, dueDate} =
    notification.details;

  return {
    title: t(`notifications.kinds.${kind}`),
    description: joinDetails(
      (kind === 'signature_requested' || kind === 'anamnesis_requested') &&
        t(`notifications.hints.${kind}`),
      start && capitalizeFirst(formatter.formatDateTime(start, 'shortWeekday')),
      role === 'patient' ? professionalName : patientName,
      amount && formatter.formatMoney(amount),
      dueDate &&
        t('notifications.dueDate', {
          date: formatter.formatDate(dueDate, 'shortDay'),
        }),
    ),
    source: joinDetails(
      memberships.length > 1 && membership?.clinicName,
      membership?.relationship && membership.patientName,
    ),
  };
};

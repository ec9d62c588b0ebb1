import {useTranslation} from 'react-i18next';
import type {TitleRead} from '../../api/generated/api.schemas';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useNow';
import {joinDetails} from '../../utils/text';

interface TitleLabels {
  /** "January 5", with the year if it isn't the current one. */
  formatDay(date: string): string;
  /** "Crown · 2 of 4" */
  getName(title: TitleRead): string;
  /** "Due today", "Was due January 3" or, once closed, "Due date: January 3" */
  describeDueDate(title: TitleRead): string;
  /** "Due February 5", "6 days late" or "Paid December 4" */
  describeStatus(title: TitleRead): string;
}

export const useTitleLabels = (): TitleLabels => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const today = useToday();

  const formatDay = (date: string): string =>
    formatDate(
      date,
      date.slice(0, 4) === today.slice(0, 4) ? 'longDay' : 'shortDate',
    );

  const getName = (title: TitleRead): string =>
    joinDetails(
      title.description,
      title.installmentNumber !== null &&
        t('billing.installment', {
          number: title.installmentNumber,
          total: title.installmentCount,
        }),
    );

  const describeDueDate = ({dueDate, status}: TitleRead): string => {
    const date = formatDay(dueDate);
    if (status === 'overdue') {
      return t('billing.wasDueOn', {date});
    }
    if (status !== 'open') {
      return t('billing.dueDateWas', {date});
    }
    return dueDate === today
      ? t('billing.dueToday')
      : t('billing.dueOn', {date});
  };

  const describeStatus = (title: TitleRead): string => {
    if (title.status === 'cancelled') {
      return t('billing.status.cancelled');
    }
    if (title.paidAt) {
      return t('billing.paidOn', {date: formatDay(title.paidAt)});
    }
    return joinDetails(
      title.status === 'overdue'
        ? t('billing.daysLate', {count: title.overdueDayCount})
        : describeDueDate(title),
      title.balance !== title.amount && t('billing.partlyPaid'),
    );
  };

  return {formatDay, getName, describeDueDate, describeStatus};
};

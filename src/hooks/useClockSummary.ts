import {useTranslation} from 'react-i18next';
import {useGetClockStatus} from '../api/generated/timeclock';
import {useFormatter} from './useFormatter';
import {useToday} from './useNow';
import {useRefetchOnFocus} from './useRefetchOnFocus';

/** The staff member's time clock state in a few words, or undefined until it has loaded. */
export const useClockSummary = (): string | undefined => {
  const {t} = useTranslation();
  const {formatTime, getClinicDate} = useFormatter();
  const today = useToday();
  const {data: status, refetch} = useGetClockStatus();
  useRefetchOnFocus(refetch);
  if (!status) {
    return undefined;
  }
  const {isClockOutOverdue, lastCountedAt, nextKind} = status;
  if (isClockOutOverdue) {
    return t('timeclock.flags.missing_out');
  }
  if (lastCountedAt && nextKind === 'out') {
    return t('timeclock.summary.in', {time: formatTime(lastCountedAt)});
  }
  if (lastCountedAt && getClinicDate(lastCountedAt) === today) {
    return t('timeclock.summary.out', {time: formatTime(lastCountedAt)});
  }
  return t('timeclock.summary.none');
};

import {useTranslation} from 'react-i18next';
import type {WaitlistEntryRead} from '../../api/generated/api.schemas';
import {useFormatter} from '../../hooks/useFormatter';
import {addCalendarDays} from '../../utils/calendar';
import {capitalizeFirst, joinDetails} from '../../utils/text';

const REFERENCE_SUNDAY = '2023-12-31';

interface PreferenceLabels {
  getWeekdayLabel(isoWeekday: number): string;
  describePreferences(entry: WaitlistEntryRead): string;
}

export const usePreferenceLabels = (): PreferenceLabels => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();

  const getWeekdayLabel = (isoWeekday: number): string =>
    capitalizeFirst(
      formatDate(addCalendarDays(REFERENCE_SUNDAY, isoWeekday), 'weekday'),
    );

  return {
    getWeekdayLabel,
    describePreferences: ({weekdays, periods}) =>
      joinDetails(
        weekdays.map(getWeekdayLabel).join(', ') || t('waitlist.anyDay'),
        periods.map(period => t(`common.dayPeriod.${period}`)).join(', ') ||
          t('waitlist.anyTime'),
      ),
  };
};

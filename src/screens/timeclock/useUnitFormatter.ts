import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';

const METERS_PER_KILOMETER = 1000;
const MINUTES_PER_HOUR = 60;

interface UnitFormatter {
  formatDistance(meters: number): string;
  formatDuration(minutes: number): string;
}

export const useUnitFormatter = (): UnitFormatter => {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  return {
    formatDistance: meters =>
      meters < METERS_PER_KILOMETER
        ? `${formatNumber(meters)}\u00a0m`
        : `${formatNumber(meters / METERS_PER_KILOMETER, 1)}\u00a0km`,
    formatDuration: minutes =>
      t('timeclock.duration', {
        hours: Math.floor(minutes / MINUTES_PER_HOUR),
        minutes: String(minutes % MINUTES_PER_HOUR).padStart(2, '0'),
      }),
  };
};

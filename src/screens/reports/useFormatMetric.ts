import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import type {MetricUnit} from './metrics';

const CENTS_PATTERN = /[.,]00$/;

/** Returns a function that formats a figure. Money is rounded to whole reais. */
export const useFormatMetric = (): ((
  unit: MetricUnit,
  value: number,
) => string) => {
  const {t} = useTranslation();
  const {formatMoney, formatNumber} = useFormatter();

  return (unit, value) => {
    switch (unit) {
      case 'money':
        return formatMoney(value.toFixed(0)).replace(CENTS_PATTERN, '');
      case 'rate':
        return `${formatNumber(value * 100, value < 0.1 ? 1 : 0)}%`;
      case 'minutes':
        return t('common.minutes', {minutes: formatNumber(value)});
      case 'count':
        return formatNumber(value);
    }
  };
};

import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {MonthlyReportRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import {useFormatter} from '../../hooks/useFormatter';
import {
  computeChange,
  type MetricName,
  METRICS,
  type MetricUnit,
} from './metrics';

interface Props {
  name: MetricName;
  report: MonthlyReportRead;
}

const MetricChange: FC<Props> = ({name, report}) => {
  const {t} = useTranslation();
  const {formatDate, formatNumber} = useFormatter();
  const {unit, isHigherBetter, getValue} = METRICS[name];
  const change = computeChange(
    unit,
    getValue(report.current),
    getValue(report.previous),
  );

  if (!change) {
    return (
      <AppText variant="caption" color="secondaryText">
        {t(change === null ? 'reports.change.unknown' : 'reports.change.none')}
      </AppText>
    );
  }
  const isIncrease = change > 0;
  const magnitude = Math.abs(change);
  const month = formatDate(report.previous.startDate, 'month');
  const texts: Record<MetricUnit, string> = {
    money: t('reports.change.againstMonth', {
      change: `${formatNumber(magnitude)}%`,
      month,
    }),
    rate: t('reports.change.points', {count: magnitude}),
    minutes: t('common.minutes', {minutes: magnitude}),
    count: t('reports.change.againstMonth', {
      change: formatNumber(magnitude),
      month,
    }),
  };
  return (
    <AppText
      variant="captionStrong"
      tone={isIncrease === isHigherBetter ? 'success' : 'error'}>
      {`${isIncrease ? '↑' : '↓'} ${texts[unit]}`}
    </AppText>
  );
};

export default MetricChange;

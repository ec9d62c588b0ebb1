import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  MonthlyReportRead,
  ReportFigures,
} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import EmptyState from '../../components/feedback/EmptyState';
import Row from '../../components/layout/Row';
import {useFormatter} from '../../hooks/useFormatter';
import {isReportEmpty} from './metrics';
import MetricTile from './MetricTile';
import OverdueAgingCard from './OverdueAgingCard';
import ReceivedChart from './ReceivedChart';

const ReportContent: FC<{report: MonthlyReportRead}> = ({report}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();

  const formatPeriod = ({endDate}: ReportFigures): string =>
    t('reports.period', {
      day: formatDate(endDate, 'day'),
      month: formatDate(endDate, 'month'),
    });

  if (isReportEmpty(report)) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t('reports.empty')}
        message={t('reports.emptyHint')}
      />
    );
  }
  return (
    <>
      <AppText variant="caption" color="secondaryText">
        {t('reports.comparison', {
          current: formatPeriod(report.current),
          previous: formatPeriod(report.previous),
        })}
      </AppText>
      <Row gap="md">
        <MetricTile name="received" report={report} />
        <MetricTile name="occupancy" report={report} />
      </Row>
      <Row gap="md">
        <MetricTile name="noShows" report={report} />
        <MetricTile name="quoteAcceptance" report={report} />
      </Row>
      <ReceivedChart months={report.receivedByMonth} />
      <OverdueAgingCard report={report} />
      <Row gap="md">
        <MetricTile name="averageWait" report={report} />
        <MetricTile name="newPatients" report={report} />
      </Row>
    </>
  );
};

export default ReportContent;

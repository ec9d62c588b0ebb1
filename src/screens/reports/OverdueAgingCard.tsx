import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import type {MonthlyReportRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import ProgressBar from '../../components/ProgressBar';
import MetricChange from './MetricChange';
import {useFormatMetric} from './useFormatMetric';

const AGE_BUCKETS = ['upTo30Days', 'upTo60Days', 'over60Days'] as const;

const OverdueAgingCard: FC<{report: MonthlyReportRead}> = ({report}) => {
  const {t} = useTranslation();
  const formatMetric = useFormatMetric();
  const {overdue} = report.current;
  const total = Number(overdue.totalAmount);

  return (
    <Card>
      <Column>
        <AppText role="heading" variant="heading">
          {t('reports.metric.overdue.label')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('reports.metric.overdue.definition')}
        </AppText>
      </Column>
      {AGE_BUCKETS.map(bucket => {
        const label = t(`reports.aging.${bucket}`);
        const amount = Number(overdue[bucket]);
        return (
          <Column key={bucket} gap="xs">
            <Row accessible isJustified wraps>
              <AppText color="secondaryText">{label}</AppText>
              <AppText variant="bodyStrong" isTabular>
                {formatMetric('money', amount)}
              </AppText>
            </Row>
            <ProgressBar
              label={label}
              progress={total > 0 ? amount / total : 0}
            />
          </Column>
        );
      })}
      <Divider bold />
      <Row accessible isJustified wraps>
        <AppText variant="bodyStrong" isTabular>
          {t('reports.aging.total', {amount: formatMetric('money', total)})}
        </AppText>
        <MetricChange name="overdue" report={report} />
      </Row>
    </Card>
  );
};

export default OverdueAgingCard;

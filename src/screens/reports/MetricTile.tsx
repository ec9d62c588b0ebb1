import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MonthlyReportRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FittedNumber from '../../components/FittedNumber';
import Card from '../../components/layout/Card';
import BottomSheet from '../../components/sheets/BottomSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {spacing} from '../../theme/tokens';
import MetricChange from './MetricChange';
import {type MetricName, METRICS} from './metrics';
import {useFormatMetric} from './useFormatMetric';

interface Props {
  name: MetricName;
  report: MonthlyReportRead;
}

/** One figure and its change. Pressing it shows how the figure is defined. */
const MetricTile: FC<Props> = ({name, report}) => {
  const {t} = useTranslation();
  const formatMetric = useFormatMetric();
  const sheet = useDisclosure();
  const {unit, getValue} = METRICS[name];
  const value = getValue(report.current);
  const label = t(`reports.metric.${name}.label`);

  return (
    <>
      <Card onPress={sheet.open} style={styles.tile}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <FittedNumber
          variant="display"
          text={value === null ? '—' : formatMetric(unit, value)}
        />
        <MetricChange name={name} report={report} />
      </Card>
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        subtitle={t(`reports.metric.${name}.definition`)}
        footer={
          <Button
            variant="tonal"
            label={t('common.close')}
            onPress={sheet.close}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  tile: {flex: 1, alignSelf: 'stretch', gap: spacing.xs / 2},
});

export default MetricTile;

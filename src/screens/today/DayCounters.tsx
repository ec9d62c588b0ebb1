import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import Card from '../../components/layout/Card';
import {useStyles} from '../../context/ThemeContext';
import {useNow} from '../../hooks/useNow';
import type {Theme} from '../../theme/theme';
import {COMPACT_MAX_FONT_SCALE, spacing} from '../../theme/tokens';
import {summarizeDay} from './daySummary';

const COUNTER_NAMES = ['appointments', 'waiting', 'averageWait'] as const;
const MISSING_VALUE = '–';

const DayCounters: FC<{appointments: AppointmentRead[] | undefined}> = ({
  appointments,
}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const now = useNow();
  const summary = appointments && summarizeDay(appointments, now);
  const minutes = summary?.averageWaitMinutes ?? null;
  const values = {
    appointments: summary?.appointmentCount,
    waiting: summary?.waitingCount,
    averageWait: minutes === null ? null : t('common.minutes', {minutes}),
  };

  return (
    <Card style={styles.card}>
      {COUNTER_NAMES.map((name, index) => (
        <View
          key={name}
          accessible
          style={[styles.counter, index > 0 && styles.divided]}>
          <AppText
            variant="display"
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {values[name] ?? MISSING_VALUE}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t(`today.counters.${name}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {flexDirection: 'row', gap: 0, paddingHorizontal: 0},
    counter: {flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs},
    divided: {borderLeftWidth: 1, borderLeftColor: colors.divider},
  });

export default DayCounters;

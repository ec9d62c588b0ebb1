import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import Pill from '../../components/Pill';
import Touchable from '../../components/Touchable';
import {spacing} from '../../theme/tokens';
import {useUnitFormatter} from './useUnitFormatter';

interface Props {
  leading?: ReactNode;
  title: string;
  subtitle: string;
  workedMinutes: number;
  flaggedShiftCount: number;
  rejectedEntryCount: number;
  onPress(): unknown;
}

/** The hours of one day or of one employee, with what needs a manager's attention. */
const HoursRow: FC<Props> = ({
  leading,
  title,
  subtitle,
  workedMinutes,
  flaggedShiftCount,
  rejectedEntryCount,
  onPress,
}) => {
  const {t} = useTranslation();
  const {formatDuration} = useUnitFormatter();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {leading}
      <Column fills>
        <Row>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="bodyStrong" isTabular>
            {formatDuration(workedMinutes)}
          </AppText>
        </Row>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {flaggedShiftCount + rejectedEntryCount > 0 && (
          <Row gap="xs" wraps style={styles.pills}>
            {flaggedShiftCount > 0 && (
              <Pill
                tone="warning"
                icon="flag-outline"
                label={t('timeclock.timesheet.flagged', {
                  count: flaggedShiftCount,
                })}
              />
            )}
            {rejectedEntryCount > 0 && (
              <Pill
                tone="error"
                label={t('timeclock.timesheet.rejected', {
                  count: rejectedEntryCount,
                })}
              />
            )}
          </Row>
        )}
      </Column>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  title: {flex: 1},
  pills: {marginTop: spacing.sm},
});

export default HoursRow;

import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {TimesheetRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import Notice from '../../components/feedback/Notice';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import {useUnitFormatter} from './useUnitFormatter';

const TimesheetTotals: FC<{timesheet: TimesheetRead}> = ({
  timesheet: {workedMinutes, workedDayCount, flaggedShiftCount},
}) => {
  const {t} = useTranslation();
  const {formatDuration} = useUnitFormatter();
  return (
    <Card>
      <Column accessible>
        <AppText variant="hero" color="primary" isCentered isTabular>
          {formatDuration(workedMinutes)}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {t('timeclock.timesheet.days', {count: workedDayCount})}
        </AppText>
      </Column>
      {flaggedShiftCount > 0 && (
        <Notice
          tone="warning"
          icon="flag-outline"
          title={t('timeclock.timesheet.flagged', {count: flaggedShiftCount})}
          message={t('timeclock.timesheet.flaggedHint')}
        />
      )}
    </Card>
  );
};

export default TimesheetTotals;

import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useGetClockStatus} from '../../api/generated/timeclock';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import ClinicTimeNotice from '../../components/feedback/ClinicTimeNotice';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import LocationFailureNotice from '../../components/feedback/LocationFailureNotice';
import Notice from '../../components/feedback/Notice';
import QueryView from '../../components/feedback/QueryView';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Header from '../../components/layout/Header';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionHeader from '../../components/layout/SectionHeader';
import ListRow from '../../components/ListRow';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useNow';
import {spacing} from '../../theme/tokens';
import type {ScreenProps} from '../../types/navigation';
import ClockButton from './ClockButton';
import ClockEntryRow from './ClockEntryRow';
import ClockStatePill from './ClockStatePill';
import LocationStatus from './LocationStatus';
import {useLiveLocation} from './useLiveLocation';
import WorkedTimeRing from './WorkedTimeRing';

const TimeClockScreen: FC<ScreenProps<'TimeClock'>> = ({navigation}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const today = useToday();
  const query = useGetClockStatus();
  const {result: location, refreshLocation} = useLiveLocation();

  const timesheetButton = (
    <IconButton
      icon="timetable"
      color="onHeader"
      label={t('timeclock.timesheet.title')}
      onPress={() => navigation.navigate('Timesheet')}
    />
  );

  return (
    <Screen
      header={<Header title={t('timeclock.title')} actions={timesheetButton} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        query.data && (
          <ClockButton status={query.data} refreshLocation={refreshLocation} />
        )
      }>
      <QueryView
        query={query}
        skeleton={
          <>
            <CardSkeleton contentHeight={250} />
            <ListSkeleton rowCount={3} />
          </>
        }>
        {status => (
          <ScrollContent refetch={query.refetch}>
            {status.isClockOutOverdue && status.lastCountedAt ? (
              <Notice
                tone="warning"
                icon="clock-alert-outline"
                title={t('timeclock.overdue.title', {
                  start: formatDateTime(status.lastCountedAt),
                })}
                message={t('timeclock.overdue.message')}
              />
            ) : null}
            {location?.failure && (
              <Card>
                <LocationFailureNotice
                  failure={location.failure}
                  onRetry={refreshLocation}
                />
              </Card>
            )}
            <Card>
              <Column gap="lg" style={styles.summary}>
                <ClockStatePill status={status} />
                <WorkedTimeRing status={status} />
              </Column>
              {!location?.failure && (
                <LocationStatus
                  area={status.area}
                  position={location?.position}
                />
              )}
            </Card>
            <ClinicTimeNotice />
            <SectionHeader title={t('common.today')} />
            <RowGroup>
              {status.entries.map(entry => (
                <ClockEntryRow key={entry.id} entry={entry} date={today} />
              ))}
              {status.entries.length === 0 && (
                <ListRow
                  leading={<IconTile icon="clock-outline" />}
                  title={t('timeclock.empty.title')}
                  subtitle={t('timeclock.empty.message')}
                />
              )}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', paddingVertical: spacing.xs},
});

export default TimeClockScreen;

import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockEntryRead} from '../../api/generated/api.schemas';
import {useGetTimesheet} from '../../api/generated/timeclock';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import QueryView from '../../components/feedback/QueryView';
import Header from '../../components/layout/Header';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionHeader from '../../components/layout/SectionHeader';
import ListRow from '../../components/ListRow';
import {useDayLabel} from '../../hooks/useDayLabel';
import type {ScreenProps} from '../../types/navigation';
import {getMonth} from '../../utils/months';
import AddEntryButton from './AddEntryButton';
import ClockEntryRow from './ClockEntryRow';
import FlaggedShiftCard from './FlaggedShiftCard';
import {useUnitFormatter} from './useUnitFormatter';
import VoidEntrySheet from './VoidEntrySheet';

const TimesheetDayScreen: FC<ScreenProps<'TimesheetDay'>> = ({route}) => {
  const {userId, date} = route.params;
  const {t} = useTranslation();
  const getDayLabel = useDayLabel();
  const {formatDuration} = useUnitFormatter();
  const query = useGetTimesheet(userId, {month: getMonth(date)});
  const [entryToVoid, setEntryToVoid] = useState<ClockEntryRead | null>(null);
  // A correction can move a day's only entry into a shift of the previous day.
  const day = query.data?.days.find(item => item.date === date);

  return (
    <Screen
      header={<Header title={getDayLabel(date, 'longWeekday')} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        query.data?.canCorrect && (
          <AddEntryButton timesheet={query.data} date={date} />
        )
      }>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {({userName, canCorrect}) => (
          <ScrollContent refetch={query.refetch}>
            <RowGroup>
              <ListRow
                leading={<Avatar name={userName} />}
                title={userName}
                subtitle={t('timeclock.timesheet.countedHours')}
                trailing={
                  <AppText variant="title" color="primary" isTabular>
                    {formatDuration(day?.workedMinutes ?? 0)}
                  </AppText>
                }
              />
            </RowGroup>
            {day?.shifts.map(
              shift =>
                shift.flag && (
                  <FlaggedShiftCard
                    key={shift.lastEntryId}
                    shift={shift}
                    flag={shift.flag}
                    canCorrect={canCorrect}
                  />
                ),
            )}
            {day && (
              <>
                <SectionHeader title={t('timeclock.timesheet.entries')} />
                <RowGroup>
                  {day.entries.map(entry => (
                    <ClockEntryRow
                      key={entry.id}
                      entry={entry}
                      date={date}
                      onPress={
                        canCorrect && entry.isCounted
                          ? () => setEntryToVoid(entry)
                          : undefined
                      }
                    />
                  ))}
                </RowGroup>
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
      {entryToVoid && (
        <VoidEntrySheet
          entry={entryToVoid}
          onClose={() => setEntryToVoid(null)}
        />
      )}
    </Screen>
  );
};

export default TimesheetDayScreen;

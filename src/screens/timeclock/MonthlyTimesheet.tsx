import {useNavigation} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  TimesheetDay,
  TimesheetRead,
} from '../../api/generated/api.schemas';
import EmptyState from '../../components/feedback/EmptyState';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import QueryView, {type QueryState} from '../../components/feedback/QueryView';
import RowGroup from '../../components/layout/RowGroup';
import ScrollContent from '../../components/layout/ScrollContent';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeFirst, joinDetails} from '../../utils/text';
import {describeShift} from './describeShift';
import HoursRow from './HoursRow';
import MonthSelector, {type MonthSelectorProps} from './MonthSelector';
import TimesheetTotals from './TimesheetTotals';

interface Props extends MonthSelectorProps {
  query: QueryState<TimesheetRead>;
  userId: string;
}

/** One user's month, latest day first. */
const MonthlyTimesheet: FC<Props> = ({query, userId, month, onChangeMonth}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();

  const renderDay = ({
    date,
    workedMinutes,
    shifts,
    entries,
  }: TimesheetDay): ReactNode => (
    <HoursRow
      key={date}
      title={capitalizeFirst(formatter.formatDate(date, 'shortWeekday'))}
      subtitle={joinDetails(
        ...shifts.map(shift => describeShift(shift, formatter)),
      )}
      workedMinutes={workedMinutes}
      flaggedShiftCount={shifts.filter(({flag}) => flag).length}
      rejectedEntryCount={entries.filter(({accepted}) => !accepted).length}
      onPress={() => navigation.navigate('TimesheetDay', {userId, date})}
    />
  );

  return (
    <ScrollContent refetch={query.refetch}>
      <MonthSelector month={month} onChangeMonth={onChangeMonth} />
      <QueryView query={query} isInline skeleton={<ListSkeleton />}>
        {timesheet =>
          timesheet.days.length === 0 ? (
            <EmptyState
              icon="timetable"
              title={t('timeclock.timesheet.empty.title')}
              message={t('timeclock.timesheet.empty.message')}
            />
          ) : (
            <>
              <TimesheetTotals timesheet={timesheet} />
              <RowGroup>{timesheet.days.map(renderDay).reverse()}</RowGroup>
            </>
          )
        }
      </QueryView>
    </ScrollContent>
  );
};

export default MonthlyTimesheet;

import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PageTimesheetSummary} from '../../api/generated/api.schemas';
import Avatar from '../../components/Avatar';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import QueryView, {type QueryState} from '../../components/feedback/QueryView';
import RowGroup from '../../components/layout/RowGroup';
import ScrollContent from '../../components/layout/ScrollContent';
import HoursRow from './HoursRow';
import MonthSelector, {type MonthSelectorProps} from './MonthSelector';

interface Props extends MonthSelectorProps {
  query: QueryState<PageTimesheetSummary>;
}

/** Never empty, because the list includes the manager who reads it. */
const TeamTimesheets: FC<Props> = ({query, month, onChangeMonth}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollContent refetch={query.refetch}>
      <MonthSelector month={month} onChangeMonth={onChangeMonth} />
      <QueryView query={query} isInline skeleton={<ListSkeleton />}>
        {({items}) => (
          <RowGroup>
            {items.map(({userId, userName, workedDayCount, ...totals}) => (
              <HoursRow
                key={userId}
                {...totals}
                leading={<Avatar name={userName} />}
                title={userName}
                subtitle={t('timeclock.timesheet.days', {
                  count: workedDayCount,
                })}
                onPress={() =>
                  navigation.navigate('EmployeeTimesheet', {
                    userId,
                    userName,
                    month,
                  })
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </ScrollContent>
  );
};

export default TeamTimesheets;

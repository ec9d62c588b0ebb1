import type {FC} from 'react';
import {useGetTimesheet} from '../../api/generated/timeclock';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import type {ScreenProps} from '../../types/navigation';
import AddEntryButton from './AddEntryButton';
import MonthlyTimesheet from './MonthlyTimesheet';

const EmployeeTimesheetScreen: FC<ScreenProps<'EmployeeTimesheet'>> = ({
  navigation,
  route,
}) => {
  const {userId, userName, month} = route.params;
  const query = useGetTimesheet(userId, {month});
  return (
    <Screen
      header={<Header title={userName} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        query.data?.canCorrect && <AddEntryButton timesheet={query.data} />
      }>
      <MonthlyTimesheet
        query={query}
        userId={userId}
        month={month}
        onChangeMonth={nextMonth => navigation.setParams({month: nextMonth})}
      />
    </Screen>
  );
};

export default EmployeeTimesheetScreen;

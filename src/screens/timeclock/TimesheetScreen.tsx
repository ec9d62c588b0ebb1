import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useGetTimesheet,
  useListTimesheets,
} from '../../api/generated/timeclock';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import TabStrip from '../../components/TabStrip';
import {useToday} from '../../hooks/useNow';
import {useAccount, useMembership} from '../../state/session';
import {getMonth} from '../../utils/months';
import MonthlyTimesheet from './MonthlyTimesheet';
import TeamTimesheets from './TeamTimesheets';

const TABS = ['own', 'team'] as const;

const TimesheetScreen: FC = () => {
  const {t} = useTranslation();
  const userId = useAccount().user.id;
  const isManager = useMembership().role === 'manager';
  const [month, setMonth] = useState(getMonth(useToday()));
  const [tab, setTab] = useState<(typeof TABS)[number]>('own');
  const ownQuery = useGetTimesheet(
    userId,
    {month},
    {query: {enabled: tab === 'own'}},
  );
  const teamQuery = useListTimesheets(
    {month},
    {query: {enabled: tab === 'team'}},
  );

  return (
    <Screen
      header={<Header title={t('timeclock.timesheet.title')} />}
      dataUpdatedAt={(tab === 'own' ? ownQuery : teamQuery).dataUpdatedAt}>
      {isManager && (
        <TabStrip
          tabs={TABS.map(value => ({
            value,
            label: t(`timeclock.timesheet.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === 'own' ? (
        <MonthlyTimesheet
          query={ownQuery}
          userId={userId}
          month={month}
          onChangeMonth={setMonth}
        />
      ) : (
        <TeamTimesheets
          query={teamQuery}
          month={month}
          onChangeMonth={setMonth}
        />
      )}
    </Screen>
  );
};

export default TimesheetScreen;

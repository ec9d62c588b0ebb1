import {useQueryClient} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {invalidateAllQueries} from '../../api/invalidation';
import ClinicTimeNotice from '../../components/feedback/ClinicTimeNotice';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import QueryView from '../../components/feedback/QueryView';
import Greeting from '../../components/layout/Greeting';
import Hero from '../../components/layout/Hero';
import HomeHeader from '../../components/layout/HomeHeader';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionHeader from '../../components/layout/SectionHeader';
import ActivePlans from '../../components/plans/ActivePlans';
import {useAppointmentRange} from '../../hooks/useAppointmentRange';
import {useClockSummary} from '../../hooks/useClockSummary';
import {useToday} from '../../hooks/useNow';
import {useMembership} from '../../state/session';
import type {ScreenProps} from '../../types/navigation';
import DayAppointments from './DayAppointments';
import DayCounters from './DayCounters';
import FollowUpRows from './FollowUpRows';
import TodayShortcuts from './TodayShortcuts';

const TodayScreen: FC<ScreenProps<'Today'>> = ({navigation}) => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {professionalId} = useMembership();
  const clockSummary = useClockSummary();
  const today = useToday();
  const query = useAppointmentRange({startDate: today, endDate: today});
  const [isWholeClinic, setIsWholeClinic] = useState(professionalId === null);

  const scopeAction = {
    label: t(isWholeClinic ? 'today.myDay' : 'today.wholeClinic'),
    onPress: () => setIsWholeClinic(!isWholeClinic),
  };

  return (
    <Screen
      header={
        <HomeHeader onOpenSettings={() => navigation.navigate('Settings')} />
      }
      dataUpdatedAt={query.dataUpdatedAt}>
      <ScrollContent refetch={() => invalidateAllQueries(queryClient)}>
        <Hero>
          <Greeting detail={clockSummary} />
        </Hero>
        <DayCounters appointments={query.data} />
        <TodayShortcuts />
        <ClinicTimeNotice />
        <SectionHeader
          title={t(isWholeClinic ? 'today.wholeClinic' : 'today.myDay')}
          action={professionalId ? scopeAction : undefined}
        />
        <QueryView
          query={query}
          isInline
          skeleton={<ListSkeleton rowCount={3} />}>
          {appointments => (
            <DayAppointments
              appointments={appointments}
              professionalId={isWholeClinic ? null : professionalId}
            />
          )}
        </QueryView>
        <ActivePlans />
        <FollowUpRows />
      </ScrollContent>
    </Screen>
  );
};

export default TodayScreen;

import type {FC} from 'react';
import {View} from 'react-native';
import ClinicTimeNotice from '../../components/feedback/ClinicTimeNotice';
import QueryView from '../../components/feedback/QueryView';
import Screen from '../../components/layout/Screen';
import {useTheme} from '../../context/ThemeContext';
import type {ScreenProps} from '../../types/navigation';
import AgendaGrid from './AgendaGrid';
import GridSkeleton from './grid/GridSkeleton';
import AgendaHeader from './header/AgendaHeader';
import {useAgendaData} from './useAgendaData';
import {useAgendaView} from './useAgendaView';
import WaitingQueue from './WaitingQueue';

const AgendaScreen: FC<ScreenProps<'Agenda'>> = props => {
  const {tones} = useTheme();
  const view = useAgendaView(props);
  const query = useAgendaData(view);

  return (
    <Screen
      header={<AgendaHeader view={view} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <View style={{backgroundColor: tones.info.background}}>
        <ClinicTimeNotice />
        <WaitingQueue today={view.today} />
      </View>
      <QueryView query={query} skeleton={<GridSkeleton />}>
        {data => <AgendaGrid data={data} view={view} />}
      </QueryView>
    </Screen>
  );
};

export default AgendaScreen;

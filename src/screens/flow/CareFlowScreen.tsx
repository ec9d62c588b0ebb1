import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useListProfessionals} from '../../api/generated/clinics';
import Banner from '../../components/feedback/Banner';
import EmptyState from '../../components/feedback/EmptyState';
import QueryView from '../../components/feedback/QueryView';
import IconButton from '../../components/IconButton';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import OptionSheet from '../../components/sheets/OptionSheet';
import WriteButton from '../../components/WriteButton';
import {useAppointmentRange} from '../../hooks/useAppointmentRange';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useToday} from '../../hooks/useNow';
import type {ScreenProps} from '../../types/navigation';
import Board from './Board';
import BoardSkeleton from './BoardSkeleton';
import ConnectionPill from './ConnectionPill';

const CareFlowScreen: FC<ScreenProps<'CareFlow'>> = ({navigation}) => {
  const {t} = useTranslation();
  const today = useToday();
  const query = useAppointmentRange({startDate: today, endDate: today});
  const professionals = useListProfessionals().data?.items ?? [];
  const filterSheet = useDisclosure();
  const [professionalId, setProfessionalId] = useState<string | null>(null);
  const professional = professionals.find(({id}) => id === professionalId);

  const headerActions = (
    <>
      <ConnectionPill />
      <IconButton
        icon="filter-variant"
        color="onHeader"
        label={t('flow.filter')}
        onPress={filterSheet.open}
      />
    </>
  );
  const emptyState = (
    <ScrollContent refetch={query.refetch}>
      <EmptyState
        icon="view-column-outline"
        title={t('flow.empty.title')}
        message={t('flow.empty.message')}>
        <WriteButton
          icon="walk"
          label={t('flow.empty.action')}
          onPress={() =>
            navigation.navigate('AppointmentForm', {isWalkIn: true})
          }
        />
      </EmptyState>
    </ScrollContent>
  );

  return (
    <Screen
      header={<Header title={t('flow.title')} actions={headerActions} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      {professional && (
        <Banner
          tone="primary"
          icon="filter-variant"
          title={professional.name}
          onPress={filterSheet.open}
        />
      )}
      <QueryView query={query} skeleton={<BoardSkeleton />}>
        {appointments =>
          appointments.every(({status}) => status === 'cancelled') ? (
            emptyState
          ) : (
            <Board
              appointments={appointments.filter(
                item =>
                  !professional || item.professionalId === professional.id,
              )}
              refetch={query.refetch}
            />
          )
        }
      </QueryView>
      <OptionSheet
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
        title={t('flow.filter')}
        options={[
          {value: null, label: t('today.wholeClinic')},
          ...professionals.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={professionalId}
        onSelect={setProfessionalId}
      />
    </Screen>
  );
};

export default CareFlowScreen;

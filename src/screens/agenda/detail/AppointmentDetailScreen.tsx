import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import {getPatientReference} from '../../../components/appointments/routeParams';
import CardSkeleton from '../../../components/feedback/CardSkeleton';
import ListSkeleton from '../../../components/feedback/ListSkeleton';
import QueryView from '../../../components/feedback/QueryView';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import PhotoGallery from '../../../components/photos/PhotoGallery';
import PatientPlans from '../../../components/plans/PatientPlans';
import TabStrip from '../../../components/TabStrip';
import WriteButton from '../../../components/WriteButton';
import {useFormatter} from '../../../hooks/useFormatter';
import type {ScreenProps} from '../../../types/navigation';
import {joinDetails} from '../../../utils/text';
import AppointmentMenu from './AppointmentMenu';
import DetailsFooter from './DetailsFooter';
import DetailsTab from './DetailsTab';
import NotesTab from './NotesTab';
import {useAppointment} from './useAppointment';
import {useNotesEditor} from './useNotesEditor';

const TABS = ['details', 'plans', 'notes', 'photos'] as const;

const AppointmentDetailScreen: FC<ScreenProps<'AppointmentDetail'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const {appointmentId, tab = 'details'} = route.params;
  const query = useAppointment(appointmentId);
  const {data} = query;
  const notesEditor = useNotesEditor(appointmentId, data?.notes ?? '');

  const renderTab = (appointment: AppointmentRead): ReactNode => {
    const patient = getPatientReference(appointment);
    switch (tab) {
      case 'details':
        return (
          <DetailsTab
            appointment={appointment}
            hasNotesDraft={notesEditor.hasDraft}
            onOpenNotes={() => navigation.setParams({tab: 'notes'})}
            refetch={query.refetch}
          />
        );
      case 'plans':
        return <PatientPlans patient={patient} appointmentId={appointmentId} />;
      case 'notes':
        return <NotesTab appointment={appointment} editor={notesEditor} />;
      case 'photos':
        return <PhotoGallery patient={patient} appointmentId={appointmentId} />;
    }
  };

  const renderFooter = (appointment: AppointmentRead): ReactNode => {
    if (tab === 'notes') {
      return (
        <WriteButton
          label={t('agenda.notes.save')}
          isDisabled={!notesEditor.hasDraft || notesEditor.conflict !== null}
          isPending={notesEditor.isPending}
          onPress={notesEditor.saveNotes}
        />
      );
    }
    return tab === 'details' && <DetailsFooter appointment={appointment} />;
  };

  return (
    <Screen
      header={
        <Header
          title={
            data
              ? joinDetails(data.patientName, formatTime(data.start))
              : t('appointments.detailTitle')
          }
          actions={data && <AppointmentMenu appointment={data} />}
        />
      }
      footer={data && renderFooter(data)}
      dataUpdatedAt={query.dataUpdatedAt}>
      <TabStrip
        tabs={TABS.map(value => ({value, label: t(`agenda.tabs.${value}`)}))}
        value={tab}
        onChange={value => navigation.setParams({tab: value})}
      />
      <QueryView
        query={query}
        skeleton={
          <>
            <ListSkeleton rowCount={1} />
            <CardSkeleton contentHeight={40} />
            <ListSkeleton rowCount={3} />
          </>
        }>
        {renderTab}
      </QueryView>
    </Screen>
  );
};

export default AppointmentDetailScreen;

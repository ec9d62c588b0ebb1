import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import AppointmentSummaryCard from '../../../components/appointments/AppointmentSummaryCard';
import ClinicTimeNotice from '../../../components/feedback/ClinicTimeNotice';
import Notice from '../../../components/feedback/Notice';
import ScrollContent from '../../../components/layout/ScrollContent';
import AppointmentHistory from './AppointmentHistory';
import AttendanceCard from './AttendanceCard';
import NotesPreview from './NotesPreview';
import PatientCard from './PatientCard';
import RecallRow from './RecallRow';
import RoomTimer from './RoomTimer';
import StageTimes from './StageTimes';

interface Props {
  appointment: AppointmentRead;
  hasNotesDraft: boolean;
  onOpenNotes(): void;
  refetch(): Promise<unknown>;
}

const DetailsTab: FC<Props> = ({
  appointment,
  hasNotesDraft,
  onOpenNotes,
  refetch,
}) => {
  const {t} = useTranslation();
  const {status, inRoomAt, cancelReason, notes} = appointment;

  return (
    <ScrollContent refetch={refetch}>
      <PatientCard appointment={appointment} />
      {status === 'in_room' && inRoomAt && (
        <RoomTimer appointment={appointment} inRoomAt={inRoomAt} />
      )}
      <AppointmentSummaryCard appointment={appointment} />
      <ClinicTimeNotice />
      {cancelReason ? (
        <Notice
          tone="neutral"
          icon="calendar-remove-outline"
          title={t('agenda.detail.cancelReason')}
          message={cancelReason}
        />
      ) : null}
      {status === 'scheduled' ? (
        <AttendanceCard appointment={appointment} />
      ) : (
        <StageTimes appointment={appointment} />
      )}
      {status === 'finished' && <RecallRow appointment={appointment} />}
      <NotesPreview
        notes={notes}
        hasDraft={hasNotesDraft}
        onPress={onOpenNotes}
      />
      <AppointmentHistory appointmentId={appointment.id} />
    </ScrollContent>
  );
};

export default DetailsTab;

import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import {getPatientReference} from '../../../components/appointments/routeParams';
import {DOCUMENT_ICONS} from '../../../components/documents/documentIcons';
import Input from '../../../components/form/Input';
import Card from '../../../components/layout/Card';
import ScrollContent from '../../../components/layout/ScrollContent';
import SectionHeader from '../../../components/layout/SectionHeader';
import ClinicalAlerts from '../../../components/patients/ClinicalAlerts';
import Shortcuts from '../../../components/Shortcuts';
import {useMembership} from '../../../state/session';
import {MAX_NOTES_LENGTH} from '../textLimits';
import NotesConflictCard from './NotesConflictCard';
import type {NotesEditor} from './useNotesEditor';

const NOTE_TYPES = ['evaluation', 'procedure', 'prescription'] as const;

interface Props {
  appointment: AppointmentRead;
  editor: NotesEditor;
}

const NotesTab: FC<Props> = ({appointment, editor}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const patient = getPatientReference(appointment);
  const canPrescribe = useMembership().professionalId !== null;
  const shortcuts = NOTE_TYPES.filter(
    type => canPrescribe || type !== 'prescription',
  ).map(type => ({
    icon: DOCUMENT_ICONS[type],
    label: t(`agenda.clinicalNotes.${type}`),
    onPress: () => navigation.navigate('ClinicalNoteForm', {patient, type}),
  }));
  // Merging two versions can exceed the limit that the input enforces.
  const isTooLong = editor.text.length > MAX_NOTES_LENGTH;

  return (
    <ScrollContent>
      <Card>
        <Input
          label={t('agenda.notes.label')}
          hint={t(
            editor.hasDraft ? 'agenda.notes.draftHint' : 'agenda.notes.hint',
          )}
          error={
            isTooLong
              ? t('agenda.notes.tooLong', {limit: MAX_NOTES_LENGTH})
              : undefined
          }
          value={editor.text}
          onChangeText={editor.changeText}
          readOnly={editor.isPending}
          multiline
          maxLength={Math.max(MAX_NOTES_LENGTH, editor.text.length)}
        />
      </Card>
      {editor.conflict && <NotesConflictCard conflict={editor.conflict} />}
      <SectionHeader title={t('agenda.clinicalNotes.title')} />
      <ClinicalAlerts alerts={appointment.alerts} />
      <Shortcuts shortcuts={shortcuts} />
    </ScrollContent>
  );
};

export default NotesTab;

import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveAppointmentNotes} from '../../../api/generated/agenda';
import {getGetAppointmentQueryKey} from '../../../api/generated/scheduling';
import {useDraft} from '../../../hooks/useDraft';
import {useWrite} from '../../../hooks/useWrite';
import {hasConflict, mergeNotes, type NotesDraft} from './notesDraft';

export interface NotesConflict {
  savedNotes: string;
  keepBoth(): void;
  keepDraft(): void;
  discardDraft(): void;
}

export interface NotesEditor {
  text: string;
  hasDraft: boolean;
  isPending: boolean;
  /** Set if somebody else saved the notes after this draft began. */
  conflict: NotesConflict | null;
  changeText(text: string): void;
  saveNotes(): Promise<boolean>;
}

/** Keeps unsaved notes as a local draft. Without one, `text` follows `savedNotes`. */
export const useNotesEditor = (
  appointmentId: string,
  savedNotes: string,
): NotesEditor => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {storedValue, saveDraft, deleteDraft} = useDraft<NotesDraft>(
    `appointmentNotes.${appointmentId}`,
  );
  // A notification can open another appointment in the same screen.
  const [edit, setEdit] = useState<{
    appointmentId: string;
    draft: NotesDraft | null;
  }>();
  const draft =
    edit?.appointmentId === appointmentId ? edit.draft : storedValue;
  const isConflicting = draft && hasConflict(draft, savedNotes);
  const text = draft?.text ?? savedNotes;
  const baseText = isConflicting ? draft.baseText : savedNotes;

  const discardDraft = (): void => {
    setEdit({appointmentId, draft: null});
    deleteDraft();
  };

  const updateDraft = (value: NotesDraft): void => {
    if (value.text === savedNotes) {
      discardDraft();
    } else {
      setEdit({appointmentId, draft: value});
      saveDraft(value);
    }
  };

  const write = useWrite(useSaveAppointmentNotes(), {
    successMessage: t('agenda.notes.saved'),
    onSuccess: appointment => {
      queryClient.setQueryData(
        getGetAppointmentQueryKey(appointmentId),
        appointment,
      );
      discardDraft();
    },
  });

  return {
    text,
    hasDraft: Boolean(draft),
    isPending: write.isPending,
    conflict: isConflicting
      ? {
          savedNotes,
          keepBoth: () =>
            updateDraft({
              text: mergeNotes(text, savedNotes),
              baseText: savedNotes,
            }),
          keepDraft: () => updateDraft({text, baseText: savedNotes}),
          discardDraft,
        }
      : null,
    changeText: value => updateDraft({text: value, baseText}),
    saveNotes: () =>
      write.submit({
        appointmentId,
        data: {notes: text, expectedNotes: baseText},
      }),
  };
};

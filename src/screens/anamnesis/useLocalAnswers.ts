import {useRef, useState} from 'react';
import type {Answer, Answers} from '../../components/anamnesis/answers';
import type {Draft} from '../../hooks/useDraft';

interface LocalAnswers {
  answers: Answers;
  changeAnswer(key: string, answer: Answer): void;
  /** Call once the server has this render's `answers`. Later changes keep the draft. */
  deleteSentDraft(): Promise<void>;
}

/**
 * The local draft holds only the answers changed on this phone, so that those which reach the
 * server from another phone still appear.
 */
export const useLocalAnswers = (
  serverAnswers: Answers,
  draft: Draft<Answers>,
): LocalAnswers => {
  const [changes, setChanges] = useState(draft.storedValue ?? {});
  const latestChanges = useRef(changes);

  return {
    answers: {...serverAnswers, ...changes},
    changeAnswer: (key, answer) => {
      latestChanges.current = {...latestChanges.current, [key]: answer};
      setChanges(latestChanges.current);
      draft.saveDraft(latestChanges.current);
    },
    deleteSentDraft: async () => {
      if (latestChanges.current === changes) {
        await draft.deleteDraft();
      }
    },
  };
};

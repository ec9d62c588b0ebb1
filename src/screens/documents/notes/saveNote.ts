import type {DocumentRead} from '../../../api/generated/api.schemas';
import {createDocument, updateDocument} from '../../../api/generated/documents';
import {upsertRow} from '../../../api/upsertRow';
import type {RouteParams} from '../../../types/navigation';
import {convertToContent, convertToValues, type NoteValues} from './noteValues';

/** Stores `values` as a draft document. */
export const saveNote = (
  {patient, type, documentId}: RouteParams['ClinicalNoteForm'],
  values: NoteValues,
): Promise<DocumentRead> => {
  const {id} = values;
  const content = convertToContent(values);
  const updateRow = (): Promise<DocumentRead> => updateDocument(id, content);

  if (id === documentId) {
    return updateRow();
  }
  return upsertRow({
    content,
    getContent: document => convertToContent(convertToValues(document)),
    createRow: () =>
      createDocument({...content, id, patientId: patient.id, type}),
    updateRow,
  });
};

import {getErrorCode} from '../../../api/errors';
import type {
  DocumentCreate,
  DocumentRead,
} from '../../../api/generated/api.schemas';
import {
  createDocument,
  releaseDocument,
  updateDocument,
} from '../../../api/generated/documents';

export interface NoteSubmission {
  request: DocumentCreate & {id: string};
  isNew: boolean;
  shouldRelease: boolean;
}

const createOrUpdateDraft = async (
  request: NoteSubmission['request'],
): Promise<DocumentRead> => {
  try {
    return await createDocument(request);
  } catch (error) {
    // An earlier attempt was stored although it seemed to fail, and the text has changed since.
    if (getErrorCode(error) === 'id_conflict') {
      return updateDocument(request.id, request);
    }
    throw error;
  }
};

export const saveNote = async ({
  request,
  isNew,
  shouldRelease,
}: NoteSubmission): Promise<DocumentRead> => {
  const document = isNew
    ? await createOrUpdateDraft(request)
    : await updateDocument(request.id, request);
  return shouldRelease ? releaseDocument(document.id) : document;
};

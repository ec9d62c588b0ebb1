import {onlineManager} from '@tanstack/react-query';
import {downloadFile} from '../../../api/downloadFile';
import {isConnectionError} from '../../../api/errors';
import type {FileStore} from '../../../device/files';
import type {RouteParams} from '../../../types/navigation';
import {normalizeText} from '../../../utils/text';

const MAX_TITLE_LENGTH = 60;

export type PdfSource = RouteParams['Pdf'];

const createSlug = (text: string): string =>
  (normalizeText(text).match(/[a-z0-9]+/g) ?? []).join('-');

/** The recipient of a shared file sees its name, and `path` makes it unique. */
const getPdfFileName = ({path, title}: PdfSource): string =>
  `${createSlug(`${title.slice(0, MAX_TITLE_LENGTH)} ${path}`)}.pdf`;

/** Returns the URI of a fresh download or, without a connection, of the previous one. */
export const loadPdfFile = async (
  files: FileStore,
  membershipId: string,
  source: PdfSource,
): Promise<string> => {
  const location = {directory: membershipId, fileName: getPdfFileName(source)};
  const storedUri = await files.findFileUri(location);
  if (storedUri && !onlineManager.isOnline()) {
    return storedUri;
  }
  try {
    return await downloadFile(files, source.path, location);
  } catch (error) {
    if (storedUri && isConnectionError(error)) {
      return storedUri;
    }
    throw error;
  }
};

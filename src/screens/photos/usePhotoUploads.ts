import {useEffect, useRef, useState} from 'react';
import uuid from 'react-native-uuid';
import {
  updateAttachment,
  uploadAttachment,
} from '../../api/generated/attachments';
import {upsertRow} from '../../api/upsertRow';
import {useDevice} from '../../context/DeviceContext';
import type {PickedImage} from '../../device/files';
import type {RouteParams} from '../../types/navigation';
import {MINUTE_MS} from '../../utils/calendar';
import type {PhotoDetails} from './PhotoFields';

/** Enough for 15 MB at 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export interface PhotoUpload extends PickedImage {
  /** The attachment's id, which stays the same across retries. */
  id: string;
  status: 'waiting' | 'uploading' | 'uploaded' | 'failed';
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

interface PhotoUploads {
  uploads: PhotoUpload[];
  removeUpload(id: string): void;
  /** Sends the remaining photos in order, and rejects at the first failure. */
  sendUploads(details: PhotoDetails): Promise<void>;
}

const getDetails = ({label, teeth, isShared}: PhotoDetails): PhotoDetails => ({
  label,
  teeth,
  isShared,
});

export const usePhotoUploads = ({
  patient,
  appointmentId,
  images,
}: RouteParams['AddPhotos']): PhotoUploads => {
  const {files} = useDevice();
  const [uploads, setUploads] = useState<PhotoUpload[]>(() =>
    images.map(image => ({
      ...image,
      id: uuid.v4(),
      status: 'waiting',
      progress: 0,
    })),
  );
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  const updateUpload = (id: string, changes: Partial<PhotoUpload>): void =>
    setUploads(current =>
      current.map(upload =>
        upload.id === id ? {...upload, ...changes} : upload,
      ),
    );

  const sendUpload = async (
    {id, uri, mimeType}: PhotoUpload,
    details: PhotoDetails,
  ): Promise<void> => {
    const file = await files.createUploadPart(uri, mimeType);
    await upsertRow({
      content: getDetails(details),
      getContent: getDetails,
      createRow: () =>
        uploadAttachment(
          {id, file, patientId: patient.id, appointmentId, ...details},
          {
            timeout: UPLOAD_TIMEOUT_MS,
            onUploadProgress: ({progress = 0}) => updateUpload(id, {progress}),
          },
          abortController.current?.signal,
        ),
      updateRow: () => updateAttachment(id, details),
    });
  };

  const sendUploads = async (details: PhotoDetails): Promise<void> => {
    abortController.current = new AbortController();
    for (const upload of uploads.filter(({status}) => status !== 'uploaded')) {
      updateUpload(upload.id, {status: 'uploading', progress: 0});
      try {
        await sendUpload(upload, details);
      } catch (error) {
        updateUpload(upload.id, {status: 'failed', error});
        throw error;
      }
      updateUpload(upload.id, {status: 'uploaded'});
    }
  };

  return {
    uploads,
    removeUpload: id =>
      setUploads(current => current.filter(upload => upload.id !== id)),
    sendUploads,
  };
};

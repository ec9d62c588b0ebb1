import type {PickedImage} from '../../device/files';
import type {PatientReference} from '../patients';

export type PhotosRoutes = {
  MyPhotos: undefined;
  AddPhotos: {
    patient: PatientReference;
    appointmentId?: string;
    images: PickedImage[];
  };
  /** Steps through the gallery that `patientId` and `appointmentId` select, from `photoId`. */
  PhotoViewer: {photoId: string; patientId?: string; appointmentId?: string};
  PhotoComparison: {patientId?: string};
};

import {useTranslation} from 'react-i18next';
import type {AttachmentRead} from '../../api/generated/api.schemas';
import {useDayLabel} from '../../hooks/useDayLabel';
import {joinDetails} from '../../utils/text';
import {useToothLabels} from '../plans/useToothLabels';

/** Returns a function that names a photo: "Before · Jan 4 · Teeth 11, 21". */
export const usePhotoDescription = (): ((photo: AttachmentRead) => string) => {
  const {t} = useTranslation();
  const getDayLabel = useDayLabel();
  const {formatTeeth} = useToothLabels();
  return photo =>
    joinDetails(
      t(`photos.label.${photo.label}`),
      getDayLabel(photo.appointmentStart ?? photo.createdAt),
      formatTeeth(photo.teeth),
    );
};

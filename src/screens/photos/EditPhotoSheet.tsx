import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {AttachmentRead} from '../../api/generated/api.schemas';
import {useUpdateAttachment} from '../../api/generated/attachments';
import BottomSheet from '../../components/sheets/BottomSheet';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import PhotoFields, {type PhotoDetails} from './PhotoFields';

interface Props {
  photo: AttachmentRead;
  onClose(): void;
}

/** Open while it is mounted. */
const EditPhotoSheet: FC<Props> = ({photo, onClose}) => {
  const {t} = useTranslation();
  const {label, teeth, isShared} = photo;
  const form = useForm<PhotoDetails>({defaultValues: {label, teeth, isShared}});
  const update = useWrite(useUpdateAttachment(), {
    form,
    successMessage: t('photos.edit.success'),
    onSuccess: onClose,
  });

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('photos.edit.action')}
      footer={
        <WriteButton
          label={t('common.save')}
          isPending={update.isPending}
          onPress={form.handleSubmit(data =>
            update.submit({attachmentId: photo.id, data}),
          )}
        />
      }>
      <PhotoFields control={form.control} />
    </BottomSheet>
  );
};

export default EditPhotoSheet;

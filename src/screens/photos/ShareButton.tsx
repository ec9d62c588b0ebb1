import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AttachmentRead} from '../../api/generated/api.schemas';
import {useUpdateAttachment} from '../../api/generated/attachments';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';

const ShareButton: FC<{photo: AttachmentRead}> = ({photo}) => {
  const {t} = useTranslation();
  const action = photo.isShared ? 'unshare' : 'share';
  const sharing = useWrite(useUpdateAttachment(), {
    successMessage: t(`photos.${action}.success`),
  });

  return (
    <WriteButton
      variant={photo.isShared ? 'tonal' : 'filled'}
      icon={photo.isShared ? 'eye-off-outline' : 'eye-outline'}
      label={t(`photos.${action}.action`)}
      isPending={sharing.isPending}
      onPress={() =>
        sharing.submit({
          attachmentId: photo.id,
          data: {isShared: !photo.isShared},
        })
      }
    />
  );
};

export default ShareButton;

import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AttachmentRead} from '../../api/generated/api.schemas';
import {useDeleteAttachment} from '../../api/generated/attachments';
import IconButton from '../../components/IconButton';
import {usePhotoDescription} from '../../components/photos/usePhotoDescription';
import ActionSheet, {
  type SheetAction,
} from '../../components/sheets/ActionSheet';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useWrite} from '../../hooks/useWrite';
import EditPhotoSheet from './EditPhotoSheet';

const PhotoMenu: FC<{photo: AttachmentRead}> = ({photo}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const describePhoto = usePhotoDescription();
  const menu = useDisclosure();
  const editSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const deletion = useWrite(useDeleteAttachment(), {
    successMessage: t('photos.delete.success'),
    onSuccess: () => navigation.goBack(),
  });

  const actions: SheetAction[] = [
    {
      icon: 'pencil-outline',
      label: t('photos.edit.action'),
      onPress: editSheet.open,
    },
  ];
  if (photo.canDelete) {
    actions.push({
      icon: 'trash-can-outline',
      tone: 'error',
      label: t('photos.delete.action'),
      onPress: deleteSheet.open,
    });
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="onHeader"
        label={t('photos.viewer.menu')}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={describePhoto(photo)}
        actions={actions}
      />
      {editSheet.isOpen && (
        <EditPhotoSheet photo={photo} onClose={editSheet.close} />
      )}
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        title={t('photos.delete.title')}
        message={t('photos.delete.message')}
        confirmLabel={t('photos.delete.action')}
        isDestructive
        isPending={deletion.isPending}
        onConfirm={() => deletion.submit({attachmentId: photo.id})}
      />
    </>
  );
};

export default PhotoMenu;

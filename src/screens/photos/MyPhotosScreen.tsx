import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useListAttachmentsInfinite} from '../../api/generated/attachments';
import {PAGED_QUERY} from '../../api/queryClient';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PhotoGallery from '../../components/photos/PhotoGallery';

const MyPhotosScreen: FC = () => {
  const {t} = useTranslation();
  const {dataUpdatedAt} = useListAttachmentsInfinite({}, {query: PAGED_QUERY});
  return (
    <Screen
      header={<Header title={t('photos.myPhotos')} />}
      dataUpdatedAt={dataUpdatedAt}>
      <PhotoGallery />
    </Screen>
  );
};

export default MyPhotosScreen;

import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/feedback/EmptyState';
import QueryView from '../../components/feedback/QueryView';
import Skeleton from '../../components/feedback/Skeleton';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import type {ScreenProps} from '../../types/navigation';
import HomeBarSpacer from './HomeBarSpacer';
import PhotoMenu from './PhotoMenu';
import PhotoPager from './PhotoPager';
import ShareButton from './ShareButton';
import {useAllPhotos} from './useAllPhotos';

const PhotoViewerScreen: FC<ScreenProps<'PhotoViewer'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {photoId, ...filters} = route.params;
  const query = useAllPhotos(filters);
  const photos = query.data ?? [];
  const index = photos.findIndex(({id}) => id === photoId);
  const photo = photos[index];

  return (
    <Screen
      header={
        <Header
          title={
            photo
              ? t('photos.viewer.position', {
                  number: index + 1,
                  total: photos.length,
                })
              : t('photos.viewer.title')
          }
          actions={photo?.canEdit && <PhotoMenu photo={photo} />}
        />
      }
      dataUpdatedAt={query.dataUpdatedAt}
      footer={photo?.canEdit && <ShareButton photo={photo} />}>
      <QueryView query={query} skeleton={<Skeleton height={360} />}>
        {() =>
          photo ? (
            <>
              <PhotoPager
                photos={photos}
                photo={photo}
                onChange={id => navigation.setParams({photoId: id})}
              />
              <HomeBarSpacer />
            </>
          ) : (
            <EmptyState
              icon="image-off-outline"
              title={t('common.loadFailed')}
              message={t('errors.not_found')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};

export default PhotoViewerScreen;

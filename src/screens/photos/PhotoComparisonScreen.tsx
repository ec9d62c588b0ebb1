import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/feedback/EmptyState';
import QueryView from '../../components/feedback/QueryView';
import Skeleton from '../../components/feedback/Skeleton';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import type {ScreenProps} from '../../types/navigation';
import HomeBarSpacer from './HomeBarSpacer';
import PhotoPager from './PhotoPager';
import {useAllPhotos} from './useAllPhotos';

const PhotoComparisonScreen: FC<ScreenProps<'PhotoComparison'>> = ({route}) => {
  const {t} = useTranslation();
  const query = useAllPhotos(route.params);
  const [beforeId, setBeforeId] = useState<string>();
  const [afterId, setAfterId] = useState<string>();
  const photos = query.data ?? [];
  const beforePhotos = photos.filter(({label}) => label === 'before');
  const afterPhotos = photos.filter(({label}) => label === 'after');
  const before =
    beforePhotos.find(({id}) => id === beforeId) ?? beforePhotos[0];
  const after = afterPhotos.find(({id}) => id === afterId) ?? afterPhotos[0];

  return (
    <Screen
      header={<Header title={t('photos.comparison.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={240} />
            <Skeleton height={240} />
          </>
        }>
        {() =>
          before && after ? (
            <>
              <PhotoPager
                photos={beforePhotos}
                photo={before}
                onChange={setBeforeId}
              />
              <PhotoPager
                photos={afterPhotos}
                photo={after}
                onChange={setAfterId}
              />
              <HomeBarSpacer />
            </>
          ) : (
            <EmptyState
              icon="compare"
              title={t('photos.comparison.empty')}
              message={t('photos.comparison.emptyHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};

export default PhotoComparisonScreen;

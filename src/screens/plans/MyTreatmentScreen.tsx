import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlanList} from '../../api/planQueries';
import EmptyState from '../../components/feedback/EmptyState';
import IconTile from '../../components/IconTile';
import Header from '../../components/layout/Header';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import PlanCard from '../../components/plans/PlanCard';
import type {ScreenProps} from '../../types/navigation';

const MyTreatmentScreen: FC<ScreenProps<'MyTreatment'>> = ({navigation}) => {
  const {t} = useTranslation();
  const query = usePlanList();

  return (
    <Screen
      header={<Header title={t('plans.myTreatment')} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        layout="cards"
        header={
          <RowGroup>
            <ListRow
              leading={<IconTile icon="image-multiple-outline" />}
              title={t('photos.myPhotos')}
              subtitle={t('plans.myPhotosHint')}
              onPress={() => navigation.navigate('MyPhotos')}
            />
          </RowGroup>
        }
        getSectionTitle={() => t('plans.plansAndQuotes')}
        renderItem={plan => <PlanCard plan={plan} />}
        emptyState={
          <EmptyState
            icon="clipboard-list-outline"
            title={t('plans.empty.title')}
            message={t('plans.empty.patient')}
          />
        }
      />
    </Screen>
  );
};

export default MyTreatmentScreen;

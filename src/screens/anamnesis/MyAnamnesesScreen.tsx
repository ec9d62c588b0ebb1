import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useListAnamnesesInfinite} from '../../api/generated/anamnesis';
import {PAGED_QUERY} from '../../api/queryClient';
import AnamnesisCard from '../../components/anamnesis/AnamnesisCard';
import EmptyState from '../../components/feedback/EmptyState';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/PagedList';

const MyAnamnesesScreen: FC = () => {
  const {t} = useTranslation();
  const query = useListAnamnesesInfinite({}, {query: PAGED_QUERY});

  return (
    <Screen
      header={<Header title={t('anamnesis.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        layout="cards"
        renderItem={response => <AnamnesisCard response={response} />}
        emptyState={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('anamnesis.empty.title')}
            message={t('anamnesis.empty.patient')}
          />
        }
      />
    </Screen>
  );
};

export default MyAnamnesesScreen;

import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PATIENT_DOCUMENTS_QUERY} from '../../../api/documentQueries';
import EmptyState from '../../../components/feedback/EmptyState';
import IconButton from '../../../components/IconButton';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import SearchBar from '../../../components/SearchBar';
import {useFetchAllPages} from '../../../hooks/useFetchAllPages';
import {
  type DocumentTab,
  getDefaultTab,
  searchDocuments,
} from './documentFilters';
import DocumentTabs from './DocumentTabs';
import MyDocumentList from './MyDocumentList';

const MyDocumentsScreen: FC = () => {
  const {t} = useTranslation();
  const query = useInfiniteQuery(PATIENT_DOCUMENTS_QUERY);
  const documents = query.data?.pages.flatMap(page => page.items) ?? [];
  const [selectedTab, setSelectedTab] = useState<DocumentTab>();
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const tab = selectedTab ?? getDefaultTab(documents);

  // Tab counts and search cover all of the patient's documents.
  useFetchAllPages(query);

  // The default becomes the selection once the data is current, so a refetch never switches tabs.
  if (!selectedTab && documents.length > 0 && !query.isFetching) {
    setSelectedTab(tab);
  }

  return (
    <Screen
      dataUpdatedAt={query.dataUpdatedAt}
      header={
        <>
          <Header
            title={t('tabs.documents')}
            actions={
              <IconButton
                icon={isSearching ? 'close' : 'magnify'}
                color="onHeader"
                label={t(isSearching ? 'common.close' : 'common.search')}
                onPress={() => setSearchText(isSearching ? null : '')}
              />
            }
          />
          {isSearching && (
            <SearchBar
              value={searchText}
              onChange={setSearchText}
              placeholder={t('documents.search.placeholder')}
              autoFocus
            />
          )}
        </>
      }>
      {isSearching ? (
        <MyDocumentList
          selectDocuments={items => searchDocuments(items, searchText)}
          emptyState={
            <EmptyState
              icon="file-search-outline"
              title={t('documents.search.emptyTitle')}
              message={t('documents.search.emptyMessage')}
            />
          }
        />
      ) : (
        <DocumentTabs
          documents={documents}
          tab={tab}
          onChange={setSelectedTab}
        />
      )}
    </Screen>
  );
};

export default MyDocumentsScreen;

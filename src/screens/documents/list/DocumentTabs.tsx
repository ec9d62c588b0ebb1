import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import {DOCUMENT_ICONS} from '../../../components/documents/documentIcons';
import EmptyState from '../../../components/feedback/EmptyState';
import TabStrip from '../../../components/TabStrip';
import {useFormatter} from '../../../hooks/useFormatter';
import {useMembership} from '../../../state/session';
import {capitalizeFirst} from '../../../utils/text';
import {
  DOCUMENT_TABS,
  type DocumentTab,
  isAwaitingSignature,
  listTabDocuments,
} from './documentFilters';
import MyDocumentList from './MyDocumentList';

interface Props {
  documents: DocumentRead[];
  tab: DocumentTab;
  onChange(tab: DocumentTab): void;
}

const DocumentTabs: FC<Props> = ({documents, tab, onChange}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {platform} = useMembership().clinic;

  const getSectionTitle = (document: DocumentRead): string =>
    isAwaitingSignature(document)
      ? t('documents.toSign')
      : capitalizeFirst(formatDate(document.createdAt, 'monthYear'));

  return (
    <>
      <TabStrip
        tabs={DOCUMENT_TABS.map(value => ({
          value,
          label: t(`documents.tab.${value}.label`),
          badgeCount: listTabDocuments(documents, value).filter(
            isAwaitingSignature,
          ).length,
        }))}
        value={tab}
        onChange={onChange}
      />
      <MyDocumentList
        key={tab}
        selectDocuments={items => listTabDocuments(items, tab)}
        getSectionTitle={getSectionTitle}
        emptyState={
          <EmptyState
            icon={DOCUMENT_ICONS[tab]}
            title={t(`documents.tab.${tab}.emptyTitle`)}
            message={t(`documents.tab.${tab}.emptyMessage`, {
              professional: t(`documents.professional.${platform}`),
            })}
          />
        }
      />
    </>
  );
};

export default DocumentTabs;

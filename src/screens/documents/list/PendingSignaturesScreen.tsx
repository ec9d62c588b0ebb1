import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentType} from '../../../api/generated/api.schemas';
import {useListDocumentsInfinite} from '../../../api/generated/documents';
import {PAGED_QUERY} from '../../../api/queryClient';
import DocumentCard from '../../../components/documents/DocumentCard';
import NewDocumentButton from '../../../components/documents/NewDocumentButton';
import SignatureProgress from '../../../components/documents/SignatureProgress';
import EmptyState from '../../../components/feedback/EmptyState';
import {FLOATING_BUTTON_CLEARANCE} from '../../../components/FloatingButton';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import PagedList from '../../../components/PagedList';
import TabStrip from '../../../components/TabStrip';

const STATUSES = ['pending_signature', 'draft'] as const;
const TYPES: DocumentType[] = ['contract', 'consent'];

const PendingSignaturesScreen: FC = () => {
  const {t} = useTranslation();
  const [status, setStatus] =
    useState<(typeof STATUSES)[number]>('pending_signature');
  const query = useListDocumentsInfinite(
    {status, type: TYPES},
    {query: PAGED_QUERY},
  );

  return (
    <Screen
      header={<Header title={t('documents.pending.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <TabStrip
        tabs={STATUSES.map(value => ({
          value,
          label: t(`documents.pending.${value}.label`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        key={status}
        query={query}
        layout="cards"
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        renderItem={document => (
          <DocumentCard
            document={document}
            title={document.patientName}
            detail={document.title}
            status={<SignatureProgress document={document} />}
          />
        )}
        emptyState={
          <EmptyState
            icon={
              status === 'draft' ? 'file-edit-outline' : 'file-check-outline'
            }
            title={t(`documents.pending.${status}.emptyTitle`)}
            message={t(`documents.pending.${status}.emptyMessage`)}
          />
        }
      />
      <NewDocumentButton types={TYPES} />
    </Screen>
  );
};

export default PendingSignaturesScreen;

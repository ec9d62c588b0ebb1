import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentType} from '../../api/generated/api.schemas';
import {useListDocumentsInfinite} from '../../api/generated/documents';
import {PAGED_QUERY} from '../../api/queryClient';
import type {IconName} from '../../types/icons';
import type {PatientReference} from '../../types/patients';
import EmptyState from '../feedback/EmptyState';
import {FLOATING_BUTTON_CLEARANCE} from '../FloatingButton';
import PagedList from '../PagedList';
import DocumentCard from './DocumentCard';
import {DOCUMENT_ICONS} from './documentIcons';
import NewDocumentButton from './NewDocumentButton';

type ListKind = 'evaluations' | 'documents';

const TYPES: Record<ListKind, DocumentType[]> = {
  evaluations: ['evaluation', 'procedure'],
  documents: ['prescription', 'contract', 'consent', 'quote'],
};

const EMPTY_ICONS: Record<ListKind, IconName> = {
  evaluations: DOCUMENT_ICONS.evaluation,
  documents: 'file-document-outline',
};

interface Props {
  patient: PatientReference;
  kind: ListKind;
  header?: ReactNode;
}

/** A section of the patient's record, with drafts and withdrawn documents. */
const PatientDocumentList: FC<Props> = ({patient, kind, header}) => {
  const {t} = useTranslation();
  const query = useListDocumentsInfinite(
    {patientId: patient.id, type: TYPES[kind]},
    {query: PAGED_QUERY},
  );

  return (
    <>
      <PagedList
        query={query}
        layout="cards"
        header={header}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        renderItem={document => (
          <DocumentCard
            document={document}
            detail={
              kind === 'evaluations'
                ? document.authorName
                : t(`documents.type.${document.type}`)
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[kind]}
            title={t(`documents.record.${kind}.emptyTitle`)}
            message={t(`documents.record.${kind}.emptyMessage`)}
          />
        }
      />
      <NewDocumentButton types={TYPES[kind]} patient={patient} />
    </>
  );
};

export default PatientDocumentList;

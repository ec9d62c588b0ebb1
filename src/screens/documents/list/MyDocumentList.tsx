import {useInfiniteQuery} from '@tanstack/react-query';
import type {FC, ReactElement} from 'react';
import {PATIENT_DOCUMENTS_QUERY} from '../../../api/documentQueries';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import DocumentCard from '../../../components/documents/DocumentCard';
import PagedList from '../../../components/PagedList';

interface Props {
  selectDocuments(documents: DocumentRead[]): DocumentRead[];
  getSectionTitle?(document: DocumentRead): string;
  emptyState: ReactElement;
}

/** The part of the patient's documents that `selectDocuments` returns. */
const MyDocumentList: FC<Props> = ({selectDocuments, ...listProps}) => {
  const query = useInfiniteQuery({
    ...PATIENT_DOCUMENTS_QUERY,
    select: data => {
      const items = selectDocuments(data.pages.flatMap(page => page.items));
      return {...data, pages: [{items}]};
    },
  });

  return (
    <PagedList
      {...listProps}
      query={query}
      layout="cards"
      renderItem={document => (
        <DocumentCard
          document={document}
          detail={document.issuerName ?? document.authorName}
          hasSignButton={document.canSign}
        />
      )}
    />
  );
};

export default MyDocumentList;

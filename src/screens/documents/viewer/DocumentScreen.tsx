import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../../api/errors';
import CardSkeleton from '../../../components/feedback/CardSkeleton';
import ClinicTimeNotice from '../../../components/feedback/ClinicTimeNotice';
import QueryView from '../../../components/feedback/QueryView';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import type {ScreenProps} from '../../../types/navigation';
import {useDocument} from '../useDocument';
import DocumentContent from './DocumentContent';
import DocumentFooter from './DocumentFooter';
import DocumentHeader from './DocumentHeader';
import DocumentSummaryCard from './DocumentSummaryCard';
import DraftActions from './DraftActions';
import MissingValuesNotice from './MissingValuesNotice';
import WithdrawButton from './WithdrawButton';

const DocumentScreen: FC<ScreenProps<'Document'>> = ({route}) => {
  const {t} = useTranslation();
  const query = useDocument(route.params.documentId);
  // The cached copy of a document that was withdrawn or deleted offers no action.
  const available =
    getErrorCode(query.error) === 'not_found' ? undefined : query.data;

  return (
    <Screen
      header={
        available ? (
          <DocumentHeader document={available} />
        ) : (
          <Header title={t('documents.document')} />
        )
      }
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        (available?.canSign || available?.canRelease) && (
          <DocumentFooter document={available} />
        )
      }>
      <QueryView
        query={query}
        skeleton={
          <>
            <CardSkeleton contentHeight={140} />
            <CardSkeleton contentHeight={280} />
          </>
        }>
        {document => (
          <ScrollContent refetch={query.refetch}>
            {document.canRelease && document.missingValues.length > 0 && (
              <MissingValuesNotice document={document} />
            )}
            <DocumentSummaryCard document={document} />
            <ClinicTimeNotice />
            <DocumentContent document={document} />
            {document.canEdit && <DraftActions document={document} />}
            {document.canWithdraw && !document.canEdit && (
              <WithdrawButton documentId={document.id} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default DocumentScreen;

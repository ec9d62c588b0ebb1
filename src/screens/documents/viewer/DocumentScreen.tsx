import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useDocument} from '../../../api/documentQueries';
import CardSkeleton from '../../../components/feedback/CardSkeleton';
import ClinicTimeNotice from '../../../components/feedback/ClinicTimeNotice';
import QueryView from '../../../components/feedback/QueryView';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import type {ScreenProps} from '../../../types/navigation';
import DocumentContent from './DocumentContent';
import DocumentFooter from './DocumentFooter';
import DocumentHeader from './DocumentHeader';
import DocumentSummaryCard from './DocumentSummaryCard';
import DraftActions from './DraftActions';
import MissingValuesNotice from './MissingValuesNotice';
import QuotedPlanCard from './QuotedPlanCard';
import WithdrawButton from './WithdrawButton';

const DocumentScreen: FC<ScreenProps<'Document'>> = ({route}) => {
  const {t} = useTranslation();
  const query = useDocument(route.params.documentId);
  const loadedDocument = query.data;

  return (
    <Screen
      header={
        loadedDocument ? (
          <DocumentHeader document={loadedDocument} />
        ) : (
          <Header title={t('documents.document')} />
        )
      }
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        (loadedDocument?.canSign || loadedDocument?.canRelease) && (
          <DocumentFooter document={loadedDocument} />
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
            {document.type === 'quote' && <QuotedPlanCard quote={document} />}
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

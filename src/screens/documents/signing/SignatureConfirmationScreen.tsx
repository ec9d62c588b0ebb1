import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useDocument} from '../../../api/documentQueries';
import Button from '../../../components/Button';
import CardSkeleton from '../../../components/feedback/CardSkeleton';
import EmptyState from '../../../components/feedback/EmptyState';
import QueryView from '../../../components/feedback/QueryView';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import {useMembership} from '../../../state/session';
import type {ScreenProps} from '../../../types/navigation';
import DocumentSummaryCard from '../viewer/DocumentSummaryCard';

const SignatureConfirmationScreen: FC<ScreenProps<'SignatureConfirmation'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const query = useDocument(route.params.documentId);
  const party = useMembership().role === 'patient' ? 'patient' : 'issuer';

  return (
    <Screen
      header={<Header title={t('documents.pad.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <ScrollContent>
        <EmptyState
          tone="success"
          icon="check-decagram-outline"
          title={t(`documents.confirmation.${party}.title`)}
          message={t(`documents.confirmation.${party}.message`)}
        />
        <QueryView
          query={query}
          isInline
          skeleton={<CardSkeleton contentHeight={140} />}>
          {document => <DocumentSummaryCard document={document} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};

export default SignatureConfirmationScreen;

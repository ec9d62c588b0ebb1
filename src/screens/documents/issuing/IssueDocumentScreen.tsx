import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useListIssuers} from '../../../api/generated/clinics';
import {useListDocumentTemplates} from '../../../api/generated/documents';
import {DOCUMENT_ICONS} from '../../../components/documents/documentIcons';
import EmptyState from '../../../components/feedback/EmptyState';
import FormFallback from '../../../components/form/FormFallback';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import type {ScreenProps} from '../../../types/navigation';
import IssueForm from './IssueForm';

const IssueDocumentScreen: FC<ScreenProps<'IssueDocument'>> = props => {
  const {t} = useTranslation();
  const {type, planId} = props.route.params;
  const templateQuery = useListDocumentTemplates();
  const issuerQuery = useListIssuers();
  const header = <Header title={t(`documents.new.${type}`)} />;

  if (!templateQuery.data || !issuerQuery.data) {
    return (
      <FormFallback
        header={header}
        query={templateQuery.data ? issuerQuery : templateQuery}
      />
    );
  }

  const issuers = issuerQuery.data.items;
  const templates = templateQuery.data.items.filter(
    template => template.type === type && (planId || !template.requiresPlan),
  );
  const lacksIssuer = type === 'contract' && issuers.length === 0;
  if (lacksIssuer || templates.length === 0) {
    const reason = lacksIssuer ? 'noIssuer' : 'noTemplate';
    return (
      <Screen header={header}>
        <ScrollContent
          refetch={lacksIssuer ? issuerQuery.refetch : templateQuery.refetch}>
          <EmptyState
            icon={lacksIssuer ? 'domain' : DOCUMENT_ICONS[type]}
            title={t(`documents.issue.${reason}`)}
            message={t('documents.issue.askManager')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <IssueForm
      {...props}
      header={header}
      templates={templates}
      issuers={issuers}
    />
  );
};

export default IssueDocumentScreen;

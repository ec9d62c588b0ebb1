import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import {DOCUMENT_ICONS} from '../../components/documents/documentIcons';
import IconTile from '../../components/IconTile';
import RowGroup from '../../components/layout/RowGroup';
import SectionHeader from '../../components/layout/SectionHeader';
import ListRow from '../../components/ListRow';
import {useDayLabel} from '../../hooks/useDayLabel';
import {joinDetails} from '../../utils/text';

const PlanDocuments: FC<{plan: PlanRead}> = ({plan}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getDayLabel = useDayLabel();
  const {quoteDocumentId, quotedAt, contractDocumentId, contractStatus} = plan;

  if (!quoteDocumentId && !contractDocumentId && !plan.canIssueContract) {
    return null;
  }

  const openQuote = (): void =>
    navigation.navigate('Pdf', {
      path: `/documents/${quoteDocumentId}/pdf`,
      title: t('documents.type.quote'),
    });

  const issueContract = (): void =>
    navigation.navigate('IssueDocument', {
      type: 'contract',
      patient: {id: plan.patientId, name: plan.patientName},
      planId: plan.id,
    });

  return (
    <>
      <SectionHeader title={t('tabs.documents')} />
      <RowGroup>
        {quoteDocumentId && (
          <ListRow
            leading={<IconTile icon={DOCUMENT_ICONS.quote} />}
            title={t('documents.type.quote')}
            subtitle={joinDetails('PDF', quotedAt && getDayLabel(quotedAt))}
            onPress={openQuote}
          />
        )}
        {contractDocumentId && contractStatus && (
          <ListRow
            leading={<IconTile icon={DOCUMENT_ICONS.contract} />}
            title={t('documents.type.contract')}
            subtitle={t(`documents.status.${contractStatus}`)}
            onPress={() =>
              navigation.navigate('Document', {documentId: contractDocumentId})
            }
          />
        )}
        {!contractDocumentId && plan.canIssueContract && (
          <ListRow
            leading={<IconTile icon={DOCUMENT_ICONS.contract} />}
            title={t('plans.contract.issue')}
            subtitle={t('plans.contract.issueHint')}
            onPress={issueContract}
          />
        )}
      </RowGroup>
    </>
  );
};

export default PlanDocuments;

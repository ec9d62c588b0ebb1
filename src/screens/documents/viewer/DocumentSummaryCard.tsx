import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import AppText from '../../../components/AppText';
import DocumentStatusPill from '../../../components/documents/DocumentStatusPill';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import ProgressBar from '../../../components/ProgressBar';
import {useMembership} from '../../../state/session';
import {joinDetails} from '../../../utils/text';
import PastSteps from './PastSteps';
import RemainingSteps from './RemainingSteps';

const DocumentSummaryCard: FC<{document: DocumentRead}> = ({document}) => {
  const {t} = useTranslation();
  const isStaff = useMembership().role !== 'patient';
  const signedCount = document.signatures.length;
  const partyCount = signedCount + document.awaitedParties.length;
  const progressLabel = t('documents.progress', {
    signedCount,
    count: partyCount,
  });

  return (
    <Card>
      <DocumentStatusPill document={document} />
      <Column>
        <AppText role="heading" variant="title">
          {document.title}
        </AppText>
        {isStaff && (
          <AppText variant="bodyMedium">{document.patientName}</AppText>
        )}
        <AppText color="secondaryText">
          {document.issuerName ??
            joinDetails(document.authorName, document.authorCouncilNumber)}
        </AppText>
      </Column>
      {partyCount > 0 && !document.withdrawnAt && (
        <Row gap="md">
          <Column fills>
            <ProgressBar
              progress={signedCount / partyCount}
              label={progressLabel}
            />
          </Column>
          <AppText variant="caption" color="secondaryText">
            {progressLabel}
          </AppText>
        </Row>
      )}
      <PastSteps document={document} />
      <RemainingSteps document={document} />
    </Card>
  );
};

export default DocumentSummaryCard;

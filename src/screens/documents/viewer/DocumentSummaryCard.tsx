import type {FC} from 'react';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import AppText from '../../../components/AppText';
import DocumentStatusPill from '../../../components/documents/DocumentStatusPill';
import SignatureProgress from '../../../components/documents/SignatureProgress';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import {useMembership} from '../../../state/session';
import {joinDetails} from '../../../utils/text';
import PastSteps from './PastSteps';
import RemainingSteps from './RemainingSteps';

const DocumentSummaryCard: FC<{document: DocumentRead}> = ({document}) => {
  const isStaff = useMembership().role !== 'patient';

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
      <SignatureProgress document={document} />
      <PastSteps document={document} />
      <RemainingSteps document={document} />
    </Card>
  );
};

export default DocumentSummaryCard;

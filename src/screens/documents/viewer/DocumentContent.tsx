import type {FC} from 'react';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import Card from '../../../components/layout/Card';
import BodyLine from './BodyLine';
import MedicineCard from './MedicineCard';
import SignatureCard from './SignatureCard';
import VitalSignsCard from './VitalSignsCard';

const DocumentContent: FC<{document: DocumentRead}> = ({
  document: {body, vitalSigns, medicines, signatures},
}) => {
  const lines = body
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);

  return (
    <>
      {vitalSigns && <VitalSignsCard vitalSigns={vitalSigns} />}
      {medicines?.map((medicine, index) => (
        <MedicineCard key={index} medicine={medicine} />
      ))}
      {lines.length > 0 && (
        <Card>
          {lines.map((line, index) => (
            <BodyLine key={index} line={line} />
          ))}
        </Card>
      )}
      {signatures.map(signature => (
        <SignatureCard key={signature.id} signature={signature} />
      ))}
    </>
  );
};

export default DocumentContent;

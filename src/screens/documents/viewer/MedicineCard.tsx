import type {FC} from 'react';
import type {Medicine} from '../../../api/generated/api.schemas';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';

const MedicineCard: FC<{medicine: Medicine}> = ({medicine}) => (
  <Card>
    <Row gap="md">
      <IconTile icon="pill" />
      <Column fills>
        <AppText role="heading" variant="heading">
          {medicine.name}
        </AppText>
        <AppText color="secondaryText">{medicine.dose}</AppText>
      </Column>
    </Row>
    <AppText variant="reading" selectable>
      {medicine.directions}
    </AppText>
  </Card>
);

export default MedicineCard;

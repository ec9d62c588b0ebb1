import type {FC} from 'react';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';

const TileRowSkeleton: FC = () => (
  <Row gap="md">
    <Column fills>
      <CardSkeleton contentHeight={14} />
    </Column>
    <Column fills>
      <CardSkeleton contentHeight={14} />
    </Column>
  </Row>
);

const ReportSkeleton: FC = () => (
  <>
    <TileRowSkeleton />
    <TileRowSkeleton />
    <CardSkeleton contentHeight={146} />
    <CardSkeleton contentHeight={120} />
  </>
);

export default ReportSkeleton;

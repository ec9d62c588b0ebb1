import type {FC} from 'react';
import {sizes} from '../../theme/tokens';
import Card from '../layout/Card';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Skeleton from './Skeleton';

const ListSkeleton: FC<{rowCount?: number}> = ({rowCount = 6}) => (
  <Column gap="md">
    {Array.from({length: rowCount}, (_, index) => (
      <Card key={index} style={{opacity: 1 - index * 0.14}}>
        <Row gap="md">
          <Skeleton width={sizes.iconTile} height={sizes.iconTile} />
          <Column fills gap="sm">
            <Skeleton width="85%" height={14} />
            <Skeleton width="55%" height={10} />
          </Column>
          <Skeleton width={72} height={24} />
        </Row>
      </Card>
    ))}
  </Column>
);

export default ListSkeleton;

import type {FC} from 'react';
import Card from '../layout/Card';
import Skeleton from './Skeleton';

/** A card with a heading and a block of `contentHeight`. */
const CardSkeleton: FC<{contentHeight: number}> = ({contentHeight}) => (
  <Card>
    <Skeleton width="45%" height={18} />
    <Skeleton width="70%" height={12} />
    <Skeleton height={contentHeight} />
  </Card>
);

export default CardSkeleton;

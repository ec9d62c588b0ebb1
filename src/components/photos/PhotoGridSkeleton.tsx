import type {FC} from 'react';
import Skeleton from '../feedback/Skeleton';
import Column from '../layout/Column';
import Row from '../layout/Row';
import {COLUMN_COUNT} from './photoRows';

const ROW_COUNT = 3;
const TILE_HEIGHT = 108;

const PhotoGridSkeleton: FC = () => (
  <>
    <Skeleton width="50%" height={18} />
    {Array.from({length: ROW_COUNT}, (_row, rowIndex) => (
      <Row key={rowIndex} gap="md">
        {Array.from({length: COLUMN_COUNT}, (_column, columnIndex) => (
          <Column key={columnIndex} fills>
            <Skeleton height={TILE_HEIGHT} />
          </Column>
        ))}
      </Row>
    ))}
  </>
);

export default PhotoGridSkeleton;

import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import Skeleton from '../../../components/feedback/Skeleton';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';

const CARD_HEIGHTS_BY_COLUMN = [
  [80, 104, 52, 80, 104],
  [52, 80, 132, 52, 80],
];
const HOUR_LABEL_COUNT = 4;

const GridSkeleton: FC = () => (
  <Row style={styles.grid}>
    <Column style={styles.gutter}>
      {Array.from({length: HOUR_LABEL_COUNT}, (_, index) => (
        <Skeleton key={index} width={30} height={10} />
      ))}
    </Column>
    {CARD_HEIGHTS_BY_COLUMN.map((heights, columnIndex) => (
      <Column key={columnIndex} fills gap="md">
        <Skeleton width="70%" height={20} />
        {heights.map((height, index) => (
          <Skeleton key={index} height={height} />
        ))}
      </Column>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  gutter: {justifyContent: 'space-around'},
});

export default GridSkeleton;

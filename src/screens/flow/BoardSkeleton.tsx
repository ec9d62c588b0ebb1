import type {FC} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {CARE_STAGES} from '../../components/appointments/careStages';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import Skeleton from '../../components/feedback/Skeleton';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import {sizes, spacing} from '../../theme/tokens';
import {computeBoardLayout} from './boardLayout';

const ROW_COUNT = 4;

const BoardSkeleton: FC = () => {
  const {columnWidth} = computeBoardLayout(useWindowDimensions().width);
  return (
    <>
      <Row>
        {CARE_STAGES.map(stage => (
          <Column key={stage} fills>
            <Skeleton height={sizes.input} />
          </Column>
        ))}
      </Row>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <Row key={index} gap="lg" style={styles.cards}>
          <Column style={{width: columnWidth}}>
            <CardSkeleton contentHeight={20} />
          </Column>
          <Column style={{width: columnWidth}}>
            <CardSkeleton contentHeight={20} />
          </Column>
        </Row>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  cards: {overflow: 'hidden', marginRight: -spacing.lg},
});

export default BoardSkeleton;

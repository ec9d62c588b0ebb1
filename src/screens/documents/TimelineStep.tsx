import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import type {Tone} from '../../theme/colors';
import type {IconName} from '../../types/icons';

type StepState = 'complete' | 'current' | 'future' | 'cancelled';

const APPEARANCES: Record<StepState, {name: IconName; tone: Tone}> = {
  complete: {name: 'check-circle', tone: 'success'},
  current: {name: 'circle-outline', tone: 'warning'},
  future: {name: 'circle-outline', tone: 'neutral'},
  cancelled: {name: 'close-circle', tone: 'error'},
};

export interface TimelineStepProps {
  state: StepState;
  title: string;
  detail: string;
}

const TimelineStep: FC<TimelineStepProps> = ({state, title, detail}) => (
  <Row accessible gap="md" style={styles.row}>
    <Icon {...APPEARANCES[state]} />
    <Column fills>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="caption" color="secondaryText">
        {detail}
      </AppText>
    </Column>
  </Row>
);

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}});

export default TimelineStep;

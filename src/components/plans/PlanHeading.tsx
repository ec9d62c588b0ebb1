import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {PlanStatus} from '../../api/generated/api.schemas';
import type {TextVariant} from '../../theme/tokens';
import AppText from '../AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';
import PlanStatusPill from './PlanStatusPill';

interface Props {
  title: string;
  status: PlanStatus;
  subtitle?: string;
  variant?: TextVariant;
}

const PlanHeading: FC<Props> = ({
  title,
  status,
  subtitle,
  variant = 'title',
}) => (
  <Column gap="xs">
    <Row wraps>
      <AppText role="heading" variant={variant} style={styles.title}>
        {title}
      </AppText>
      <PlanStatusPill status={status} />
    </Row>
    {subtitle ? (
      <AppText variant="caption" color="secondaryText">
        {subtitle}
      </AppText>
    ) : null}
  </Column>
);

const styles = StyleSheet.create({
  // On a narrow screen, the status wraps below the title.
  title: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
});

export default PlanHeading;

import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../AppText';
import Button from '../Button';
import Row from './Row';

interface Props {
  title: string;
  action?: {label: string; onPress(): unknown};
}

const SectionHeader: FC<Props> = ({title, action}) => (
  <Row style={styles.row}>
    <AppText role="heading" variant="heading" style={styles.title}>
      {title}
    </AppText>
    {action && <Button {...action} variant="text" style={styles.action} />}
  </Row>
);

const styles = StyleSheet.create({
  row: {marginTop: spacing.xs},
  title: {flex: 1},
  // The touch target overflows, so that an action doesn't change the header's height.
  action: {marginVertical: -11, marginRight: -spacing.md},
});

export default SectionHeader;

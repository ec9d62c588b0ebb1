import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {COMPACT_MAX_FONT_SCALE, spacing} from '../theme/tokens';
import type {IconName} from '../types/icons';
import AppText from './AppText';
import Icon from './Icon';
import Card from './layout/Card';
import Row from './layout/Row';

export interface Shortcut {
  icon: IconName;
  label: string;
  onPress(): unknown;
}

const Shortcuts: FC<{shortcuts: Shortcut[]}> = ({shortcuts}) => (
  <Row gap="md" style={styles.row}>
    {shortcuts.map(({icon, label, onPress}) => (
      <Card key={icon} onPress={onPress} style={styles.tile}>
        <Icon name={icon} size={28} />
        <AppText
          variant="captionStrong"
          isCentered
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </AppText>
      </Card>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
  },
});

export default Shortcuts;

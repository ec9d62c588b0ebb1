import type {FC, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../theme/tokens';
import type {IconName} from '../types/icons';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Row from './layout/Row';
import Touchable from './Touchable';

const MIN_TEXT_WIDTH = 148;

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  /** A Pill. Without one, the row ends in a chevron. */
  status?: ReactNode;
  onPress(): unknown;
}

/** A ListRow whose status moves below the texts when the line is too narrow for both. */
const StatusRow: FC<Props> = ({icon, title, subtitle, status, onPress}) => {
  const {fontScale} = useWindowDimensions();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile icon={icon} />
      <Row gap="xs" wraps style={styles.details}>
        <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        </View>
        {status}
      </Row>
      {status ? null : <Icon name="chevron-right" color="secondaryText" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: {flex: 1},
  texts: {flexGrow: 1, flexShrink: 1},
});

export default StatusRow;

import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  title: string;
  /** A small label above the title. */
  overline?: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Defaults to a chevron if the row can be pressed. */
  trailing?: ReactNode;
  onPress?(): unknown;
  /** Makes the row one option of a radio group. */
  isSelected?: boolean;
}

const ListRow: FC<Props> = ({
  title,
  overline,
  subtitle,
  leading,
  trailing,
  onPress,
  isSelected,
}) => {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        {overline ? (
          <AppText variant="caption" color="secondaryText">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ??
        (onPress && <Icon name="chevron-right" color="secondaryText" />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
});

export default ListRow;

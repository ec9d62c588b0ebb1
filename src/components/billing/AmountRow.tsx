import type {FC, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from '../AppText';
import Column from '../layout/Column';
import Touchable from '../Touchable';

/** An amount that would leave the name less than this moves below it. */
const MIN_NAME_WIDTH = 96;

interface Props {
  name: string;
  /** Already formatted. */
  amount?: string;
  caption: string;
  overline?: string;
  leading?: ReactNode;
  onPress?(): void;
}

/** Like a ListRow, but the amount shares only the name's line, so the caption has the full width. */
const AmountRow: FC<Props> = ({
  name,
  amount,
  caption,
  overline,
  leading,
  onPress,
}) => {
  const flexBasis = MIN_NAME_WIDTH * useWindowDimensions().fontScale;
  const content = (
    <>
      {leading}
      <Column fills>
        {overline ? (
          <AppText variant="caption" color="secondaryText">
            {overline}
          </AppText>
        ) : null}
        <View style={styles.nameLine}>
          <AppText variant="bodyStrong" style={[styles.name, {flexBasis}]}>
            {name}
          </AppText>
          {amount ? (
            <AppText variant="bodyStrong" isTabular>
              {amount}
            </AppText>
          ) : null}
        </View>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </Column>
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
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
  nameLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  name: {flexGrow: 1, flexShrink: 1},
});

export default AmountRow;

import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';

interface Props extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list, drawn as its part of a RowGroup. */
const RowGroupItem: FC<Props> = ({isFirst, isLast, children}) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider bold horizontalInset />}
      {children}
    </View>
  );
};

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    item: {overflow: 'hidden', backgroundColor: theme.colors.surface},
    first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
    last: {
      marginBottom: spacing.md,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
      boxShadow: `0 4px 4px -1px ${theme.colors.shadow}`,
    },
  });

export default RowGroupItem;

import type {FC} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../theme/tokens';

/** Extends ListRows, which have their own padding, over a sheet's margins. */
const SheetRows: FC<ViewProps> = props => (
  <View {...props} style={styles.rows} />
);

const styles = StyleSheet.create({
  rows: {marginHorizontal: -spacing.lg, marginTop: -spacing.sm},
});

export default SheetRows;

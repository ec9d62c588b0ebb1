import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import type {Option} from '../types/options';
import Chip from './Chip';
import Row from './layout/Row';

interface Props<Value> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
  /** One scrolling line that extends over the page margins, instead of wrapping. */
  isScrollable?: boolean;
}

const ChipGroup = <Value,>({
  options,
  value,
  onChange,
  isScrollable,
}: Props<Value>): ReactNode => {
  const chips = (
    <Row role="radiogroup" wraps={!isScrollable}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  content: {paddingHorizontal: spacing.lg},
});

export default ChipGroup;

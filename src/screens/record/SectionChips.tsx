import {type FC, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Chip from '../../components/Chip';
import {spacing} from '../../theme/tokens';
import {type Section, SECTIONS} from './sections';

interface Props {
  value: Section;
  onChange(section: Section): void;
}

/** Each section's list mounts these anew, so the selected chip centres itself on layout. */
const SectionChips: FC<Props> = ({value, onChange}) => {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);

  const centerChip = ({nativeEvent: {layout}}: LayoutChangeEvent): void =>
    scrollView.current?.scrollTo({
      x: Math.max(layout.x - (width - layout.width) / 2, 0),
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollView}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {SECTIONS.map(section => (
        <View
          key={section}
          onLayout={section === value ? centerChip : undefined}>
          <Chip
            label={t(`record.section.${section}`)}
            isSelected={section === value}
            onPress={() => onChange(section)}
          />
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, marginHorizontal: -spacing.lg},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});

export default SectionChips;

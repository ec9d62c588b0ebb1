import {type ReactNode, useEffect, useRef, useState} from 'react';
import {type LayoutChangeEvent, ScrollView, StyleSheet} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme/theme';
import {spacing} from '../theme/tokens';
import type {Option} from '../types/options';
import AppText from './AppText';
import Pill from './Pill';
import Touchable from './Touchable';

/** How much of the preceding tab stays visible when the strip scrolls. */
const SCROLL_MARGIN = 96;

interface Props<Value> {
  tabs: (Option<Value> & {badgeCount?: number})[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

const TabStrip = <Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>): ReactNode => {
  const styles = useStyles(createStyles);
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({
      x: Math.max(selectedOffset - SCROLL_MARGIN, 0),
    });
  }, [selectedOffset]);

  const saveOffset = (
    tabValue: Value,
    {nativeEvent}: LayoutChangeEvent,
  ): void =>
    setOffsets(current => ({...current, [tabValue]: nativeEvent.layout.x}));

  return (
    <ScrollView
      ref={scrollView}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            onLayout={event => saveOffset(tab.value, event)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <AppText
              variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
              color={isSelected ? 'primary' : 'secondaryText'}>
              {tab.label}
            </AppText>
            {tab.badgeCount ? (
              <Pill label={String(tab.badgeCount)} tone="warning" />
            ) : null}
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    strip: {
      flexGrow: 0,
      flexShrink: 0,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
      backgroundColor: colors.surface,
    },
    content: {paddingHorizontal: spacing.xs},
    tab: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      borderBottomWidth: 3,
      borderBottomColor: colors.surface,
    },
    selectedTab: {borderBottomColor: colors.primary},
  });

export default TabStrip;

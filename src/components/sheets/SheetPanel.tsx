import type {FC, PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme/tokens';
import AppText from '../AppText';
import Column from '../layout/Column';

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Buttons, pinned below the scrolling content. */
  footer?: ReactNode;
}

const SheetPanel: FC<SheetPanelProps> = ({
  title,
  subtitle,
  footer,
  children,
}) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <Column
      gap="lg"
      style={[styles.panel, {paddingBottom: bottom + spacing.md}]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <Column gap="xs">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle ? (
            <AppText color="secondaryText">{subtitle}</AppText>
          ) : null}
        </Column>
        {children}
      </ScrollView>
      {footer ? (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({
  panel: {flexShrink: 1},
  // The bottom padding keeps the outline of a focused last field visible.
  content: {gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: 2},
  footer: {paddingHorizontal: spacing.lg},
});

export default SheetPanel;

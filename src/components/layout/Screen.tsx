import {type FC, type PropsWithChildren, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDevice} from '../../context/DeviceContext';
import {FooterHeightContext} from '../../context/FooterContext';
import {useStyles} from '../../context/ThemeContext';
import {useBottomInset} from '../../hooks/useBottomInset';
import type {Theme} from '../../theme/theme';
import {spacing} from '../../theme/tokens';
import DependantBanner from '../feedback/DependantBanner';
import OfflineBanner from '../feedback/OfflineBanner';

interface Props extends PropsWithChildren {
  /** Drawn on the header colour, below the status bar. Usually a Header. */
  header: ReactNode;
  /** The main action, pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** The `dataUpdatedAt` of the screen's query, for the offline banner. */
  dataUpdatedAt?: number;
}

const Screen: FC<Props> = ({header, footer, dataUpdatedAt, children}) => {
  const styles = useStyles(createStyles);
  const {keyboard} = useDevice();
  const {top} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <View style={[styles.header, {paddingTop: top}]}>
        {header}
        <DependantBanner />
      </View>
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.body}>{children}</View>
      </FooterHeightContext>
      {footer ? (
        <keyboard.StickyView offset={{opened: bottomInset}}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, {paddingBottom: bottomInset + spacing.md}]}>
            {footer}
          </View>
        </keyboard.StickyView>
      ) : null}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    header: {backgroundColor: colors.header},
    body: {flex: 1},
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
  });

export default Screen;

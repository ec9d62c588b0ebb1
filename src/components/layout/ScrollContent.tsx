import {type FC, type PropsWithChildren, use, useCallback, useRef} from 'react';
import {type ScrollView, StyleSheet, View} from 'react-native';
import {useDevice} from '../../context/DeviceContext';
import {FooterHeightContext} from '../../context/FooterContext';
import {ScrollContext} from '../../context/ScrollContext';
import {useBottomInset} from '../../hooks/useBottomInset';
import {spacing} from '../../theme/tokens';
import PullToRefresh from './PullToRefresh';

interface Props extends PropsWithChildren {
  /** Enables pull to refresh. */
  refetch?(): Promise<unknown>;
}

/** A Screen's scrolling body, with the page margins and the gap between cards. */
const ScrollContent: FC<Props> = ({refetch, children}) => {
  const {keyboard} = useDevice();
  const footerHeight = use(FooterHeightContext);
  const bottomInset = useBottomInset();
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (content.current) {
      view.measureLayout(content.current, (_x, y) =>
        scrollView.current?.scrollTo({y: y - spacing.xl}),
      );
    }
  }, []);

  return (
    <keyboard.AwareScrollView
      ref={scrollView}
      bottomOffset={footerHeight + spacing.xl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refetch && <PullToRefresh refetch={refetch} />}
      contentContainerStyle={styles.container}>
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, {paddingBottom: bottomInset + spacing.lg}]}>
        <ScrollContext value={scrollToView}>{children}</ScrollContext>
      </View>
    </keyboard.AwareScrollView>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});

export default ScrollContent;

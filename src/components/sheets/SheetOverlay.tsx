import {type FC, type PropsWithChildren, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useDevice} from '../../context/DeviceContext';
import {useStyles} from '../../context/ThemeContext';
import {useBackButton} from '../../hooks/useBackButton';
import type {Theme} from '../../theme/theme';
import {ANIMATION_DURATION_MS, radii, spacing} from '../../theme/tokens';

const SLIDE_DISTANCE = 400;
const DISMISS_DISTANCE = 80;
const TIMING = {duration: ANIMATION_DURATION_MS};

interface Props extends PropsWithChildren {
  label: string;
  /** Called by the backdrop, a downward drag of the handle, and Android's back button. */
  onClose(): void;
}

/** A sheet's backdrop, motion and dismissal. */
const SheetOverlay: FC<Props> = ({label, onClose, children}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {keyboard} = useDevice();
  const {top} = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / SLIDE_DISTANCE,
  }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  useBackButton(onClose);

  const dragGesture = Gesture.Pan()
    .onUpdate(event => offset.set(Math.max(event.translationY, 0)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
      offset.set(withTiming(0, TIMING));
    });

  return (
    <View
      role="dialog"
      // React Native's View ignores aria-modal.
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
      />
      <keyboard.AvoidingView behavior="padding" style={styles.container}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.dismissArea, {minHeight: top + spacing.lg}]}
        />
        <Animated.View style={[styles.sheet, sheetStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </keyboard.AvoidingView>
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    backdrop: {backgroundColor: colors.backdrop},
    container: {flex: 1},
    dismissArea: {flexGrow: 1},
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    handleArea: {
      alignItems: 'center',
      paddingTop: 10,
      paddingBottom: spacing.lg,
    },
    handle: {
      width: 40,
      height: 4,
      borderRadius: 2,
      backgroundColor: colors.outline,
      opacity: 0.6,
    },
  });

export default SheetOverlay;

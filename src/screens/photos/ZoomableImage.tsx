import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import IconButton from '../../components/IconButton';
import Row from '../../components/layout/Row';
import {ANIMATION_DURATION_MS, spacing} from '../../theme/tokens';

const MAX_SCALE = 8;
const SCALE_STEP = 2;
const TIMING = {duration: ANIMATION_DURATION_MS};

/** Limits `offset` so that a view of `length`, scaled about its center, still covers its frame. */
const limitOffset = (offset: number, length: number, scale: number): number => {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
};

interface Props {
  uri: string;
  label: string;
}

/** Zooms with a pinch, a double tap or its buttons, and pans with a drag. */
const ZoomableImage: FC<Props> = ({uri, label}) => {
  const {t} = useTranslation();
  const [frame, setFrame] = useState({width: 0, height: 0});
  const zoom = useSharedValue({scale: 1, x: 0, y: 0});
  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  /** Returns the zoom multiplied by `factor`, with the focal point left where it is. */
  const scaleZoom = (factor: number, focalX: number, focalY: number) => {
    'worklet';
    const current = zoom.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const scaleOffset = (offset: number, focal: number, length: number) => {
      const origin = focal - length / 2;
      const scaled = origin + ((offset - origin) * scale) / current.scale;
      return limitOffset(scaled, length, scale);
    };
    return {
      scale,
      x: scaleOffset(current.x, focalX, frame.width),
      y: scaleOffset(current.y, focalY, frame.height),
    };
  };

  const zoomAtCenter = (factor: number): void =>
    zoom.set(
      withTiming(scaleZoom(factor, frame.width / 2, frame.height / 2), TIMING),
    );

  const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) =>
    zoom.set(scaleZoom(scaleChange, focalX, focalY)),
  );
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = zoom.get();
      zoom.set({
        scale,
        x: limitOffset(x + changeX, frame.width, scale),
        y: limitOffset(y + changeY, frame.height, scale),
      });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(spacing.xl)
    .onStart(({x, y}) => {
      const factor = zoom.get().scale > 1 ? 1 / MAX_SCALE : SCALE_STEP;
      zoom.set(withTiming(scaleZoom(factor, x, y), TIMING));
    });

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          collapsable={false}
          onLayout={({nativeEvent: {layout}}) =>
            setFrame({width: layout.width, height: layout.height})
          }
          style={styles.frame}>
          <Animated.View
            accessible
            role="img"
            aria-label={label}
            style={[styles.image, zoomStyle]}>
            <Image
              aria-hidden
              source={{uri}}
              resizeMode="contain"
              // Android would otherwise decode a local file at the size of the unzoomed view.
              resizeMethod="none"
              style={styles.image}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={styles.buttons}>
        <IconButton
          icon="magnify-minus-outline"
          tone="neutral"
          label={t('photos.viewer.zoomOut')}
          onPress={() => zoomAtCenter(1 / SCALE_STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          tone="neutral"
          label={t('photos.viewer.zoomIn')}
          onPress={() => zoomAtCenter(SCALE_STEP)}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  image: {flex: 1},
  buttons: {position: 'absolute', right: spacing.md, bottom: spacing.md},
});

export default ZoomableImage;

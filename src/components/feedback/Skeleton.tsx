import {type FC, useEffect} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../../context/ThemeContext';
import {radii} from '../../theme/tokens';

const PULSE_DURATION_MS = 800;

interface Props {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** One pulsing block of a loading state. Reanimated holds it still under Reduce Motion. */
const Skeleton: FC<Props> = ({
  width = '100%',
  height,
  borderRadius = radii.control,
}) => {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {width, height, borderRadius, backgroundColor: colors.divider},
        pulseStyle,
      ]}
    />
  );
};

export default Skeleton;

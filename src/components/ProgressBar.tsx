import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme/theme';

const HEIGHT = 6;

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
}

const ProgressBar: FC<Props> = ({progress, label}) => {
  const styles = useStyles(createStyles);
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
};

const createStyles = ({colors, tones}: Theme) =>
  StyleSheet.create({
    track: {
      height: HEIGHT,
      borderRadius: HEIGHT / 2,
      backgroundColor: tones.neutral.background,
    },
    fill: {
      height: HEIGHT,
      borderRadius: HEIGHT / 2,
      backgroundColor: colors.accent,
    },
  });

export default ProgressBar;

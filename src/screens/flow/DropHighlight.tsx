import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useTheme} from '../../context/ThemeContext';
import {radii} from '../../theme/tokens';
import {getColumnIndexAt} from './boardLayout';
import type {BoardMotion} from './useBoardMotion';

interface Props {
  columnIndex: number;
  isAllowed: boolean;
  motion: BoardMotion;
}

/** A column's background while a card is held over it. */
const DropHighlight: FC<Props> = ({
  columnIndex,
  isAllowed,
  motion: {layout, pointerX, scrollOffset},
}) => {
  const {colors, tones} = useTheme();
  const visibilityStyle = useAnimatedStyle(() => {
    const contentX = pointerX.get() + scrollOffset.get();
    return {
      opacity: getColumnIndexAt(layout, contentX) === columnIndex ? 1 : 0,
    };
  });
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.highlight,
        isAllowed
          ? {
              borderColor: colors.accent,
              backgroundColor: tones.primary.background,
            }
          : {
              borderColor: tones.error.text,
              borderStyle: 'dashed',
              backgroundColor: tones.error.background,
            },
        visibilityStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  highlight: {borderWidth: 2, borderRadius: radii.card},
});

export default DropHighlight;

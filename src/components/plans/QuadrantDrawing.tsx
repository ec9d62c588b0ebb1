import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Text as SvgText} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';
import {fonts} from '../../theme/tokens';
import {
  getToothPosition,
  type Quadrant,
  QUADRANT_TEETH,
  type ToothMarks,
  type ToothPosition,
} from './teeth';

const TOOTH_WIDTH = 20;
const WIDTH = 8 * TOOTH_WIDTH;
const HEIGHT = 57;

// Upper teeth, with their roots at the top, in a box of 20 by 40.
const INCISOR =
  'M6.5 21C7 14 8 3 10 3S13 14 13.5 21C16 24 16.5 31 16.3 36Q16.2 37.5 14.8 37.5H5.2Q3.8 37.5 3.7 36C3.5 31 4 24 6.5 21Z';
const CANINE =
  'M6 21C6.5 13 8 1 10 1S13.5 13 14 21C16.5 24 17 29 16 32.5Q13 37 10 39Q7 37 4 32.5C3 29 3.5 24 6 21Z';
const PREMOLAR =
  'M5.5 22C6 15 7.5 4 10 4S14 15 14.5 22C18 26 18 33 14.5 35.5Q10 39 5.5 35.5C2 33 2 26 5.5 22Z';
const MOLAR =
  'M3.2 22C2.5 15 2.5 8 4.5 4.5C6 2.5 7.5 14 10 15C12.5 14 14 2.5 15.5 4.5C17.5 8 17.5 15 16.8 22C19.3 26 19.3 36 15 37.5C13 38 11.5 36.3 10 36.3S7 38 5 37.5C0.7 36 0.7 26 3.2 22Z';
const CHECK_MARK_STROKES = 'l2.4 2.5l4 -5.2';

const OUTLINES: Record<ToothPosition, string> = {
  1: INCISOR,
  2: INCISOR,
  3: CANINE,
  4: PREMOLAR,
  5: PREMOLAR,
  6: MOLAR,
  7: MOLAR,
  8: MOLAR,
};

const UPPER_LAYOUT = {
  transform: 'translate(0 1)',
  checkMarkStart: 'M6.8 30.3',
  numberBaseline: 52,
};
const LOWER_LAYOUT = {
  transform: `translate(0 ${HEIGHT - 1}) scale(1 -1)`,
  checkMarkStart: 'M6.8 27.3',
  numberBaseline: 12.5,
};

interface Props {
  quadrant: Quadrant;
  marks: ToothMarks;
}

/** Eight numbered teeth. Decorative: the view around it carries the label. */
const QuadrantDrawing: FC<Props> = ({quadrant, marks}) => {
  const {colors, tones} = useTheme();
  const layout = quadrant <= 2 ? UPPER_LAYOUT : LOWER_LAYOUT;
  const paints = {
    unmarked: {fill: colors.surface, stroke: colors.outline},
    planned: {fill: colors.primary, stroke: colors.primary},
    completed: {fill: tones.success.background, stroke: tones.success.text},
  };

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {QUADRANT_TEETH[quadrant].map((tooth, index) => {
          const mark = marks[tooth];
          const {fill, stroke} = paints[mark ?? 'unmarked'];
          return (
            <G key={tooth} transform={`translate(${index * TOOTH_WIDTH} 0)`}>
              <G
                stroke={stroke}
                strokeWidth={1.1}
                strokeLinecap="round"
                strokeLinejoin="round">
                <Path
                  d={OUTLINES[getToothPosition(tooth)]}
                  transform={layout.transform}
                  fill={fill}
                />
                {mark === 'completed' && (
                  <Path
                    d={layout.checkMarkStart + CHECK_MARK_STROKES}
                    fill="none"
                    strokeWidth={1.6}
                  />
                )}
              </G>
              <SvgText
                x={TOOTH_WIDTH / 2}
                y={layout.numberBaseline}
                textAnchor="middle"
                fontFamily={mark ? fonts.bold : fonts.regular}
                fontSize={10}
                fill={mark ? stroke : colors.secondaryText}>
                {tooth}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  drawing: {aspectRatio: WIDTH / HEIGHT, pointerEvents: 'none'},
});

export default QuadrantDrawing;

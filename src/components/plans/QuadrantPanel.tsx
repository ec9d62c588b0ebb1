import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {radii, sizes, spacing} from '../../theme/tokens';
import AppText from '../AppText';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Touchable from '../Touchable';
import {
  MARK_STYLES,
  type Quadrant,
  QUADRANT_TEETH,
  type ToothMarks,
} from './teeth';
import {useToothLabels} from './useToothLabels';

interface Props {
  quadrant: Quadrant;
  marks: ToothMarks;
  /** Without it, the teeth are buttons instead of checkboxes. */
  selectedTeeth?: number[];
  onPressTooth(tooth: number): void;
}

/** A quadrant's teeth as buttons, because the drawn ones are too small for a finger. */
const QuadrantPanel: FC<Props> = ({
  quadrant,
  marks,
  selectedTeeth,
  onPressTooth,
}) => {
  const styles = useStyles(createStyles);
  const {getQuadrantName, getToothName} = useToothLabels();

  return (
    <Column gap="sm" style={styles.panel}>
      <AppText
        accessibilityLiveRegion="polite"
        variant="captionStrong"
        tone="primary">
        {getQuadrantName(quadrant)}
      </AppText>
      <Row wraps>
        {QUADRANT_TEETH[quadrant].map(tooth => {
          const isSelected = selectedTeeth?.includes(tooth);
          const mark = marks[tooth];
          return (
            <Touchable
              key={tooth}
              role={selectedTeeth ? 'checkbox' : 'button'}
              aria-checked={isSelected}
              aria-label={getToothName(tooth, mark)}
              onPress={() => onPressTooth(tooth)}
              style={[styles.tooth, isSelected && styles.selectedTooth]}>
              <AppText
                variant="bodyMedium"
                color={isSelected ? 'onPrimary' : 'text'}>
                {tooth}
              </AppText>
              {mark && !isSelected && (
                <View style={styles.mark}>
                  <Icon
                    name={MARK_STYLES[mark].icon}
                    tone={MARK_STYLES[mark].tone}
                    size={12}
                  />
                </View>
              )}
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
};

const createStyles = ({colors, tones}: Theme) =>
  StyleSheet.create({
    panel: {
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: tones.primary.background,
    },
    tooth: {
      flexGrow: 1,
      flexBasis: '20%',
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    selectedTooth: {backgroundColor: colors.primary},
    mark: {position: 'absolute', top: spacing.xs, right: spacing.xs},
  });

export default QuadrantPanel;

import {type FC, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {spacing} from '../../theme/tokens';
import AppText from '../AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Pill from '../Pill';
import Touchable from '../Touchable';
import QuadrantDrawing from './QuadrantDrawing';
import QuadrantPanel from './QuadrantPanel';
import {
  ARCHES,
  buildToothMarks,
  MARK_STYLES,
  type Quadrant,
  QUADRANT_TEETH,
  type ToothProcedure,
} from './teeth';
import {useToothLabels} from './useToothLabels';

interface Props {
  procedures: ToothProcedure[];
  selectedTeeth?: number[];
  /** Makes each quadrant a button that opens its teeth below the chart. */
  onPressTooth?(tooth: number): void;
  hint?: string;
  hasLegend?: boolean;
}

/** The FDI chart of the permanent teeth, with planned and completed work marked. */
const ToothChart: FC<Props> = ({
  procedures,
  selectedTeeth,
  onPressTooth,
  hint,
  hasLegend = true,
}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {getQuadrantName, getToothName} = useToothLabels();
  const [openQuadrant, setOpenQuadrant] = useState<Quadrant | null>(null);
  const marks = buildToothMarks(procedures);

  const renderQuadrant = (quadrant: Quadrant): ReactElement => {
    const isOpen = quadrant === openQuadrant;
    const markedToothNames = QUADRANT_TEETH[quadrant]
      .filter(tooth => marks[tooth])
      .map(tooth => getToothName(tooth, hasLegend ? marks[tooth] : undefined));
    const label = [getQuadrantName(quadrant), ...markedToothNames].join('. ');
    const drawing = <QuadrantDrawing quadrant={quadrant} marks={marks} />;
    return onPressTooth ? (
      <Touchable
        key={quadrant}
        aria-label={label}
        aria-expanded={isOpen}
        onPress={() => setOpenQuadrant(isOpen ? null : quadrant)}
        style={[styles.quadrant, isOpen && styles.openQuadrant]}>
        {drawing}
      </Touchable>
    ) : (
      <View
        key={quadrant}
        accessible
        role="img"
        aria-label={label}
        style={styles.quadrant}>
        {drawing}
      </View>
    );
  };

  return (
    <Column gap="md">
      <Column>
        {ARCHES.map(quadrants => (
          <Row key={quadrants.join()} gap="xs">
            {quadrants.map(renderQuadrant)}
          </Row>
        ))}
      </Column>
      <Row wraps isJustified>
        {hasLegend && (
          <Row>
            <Pill
              {...MARK_STYLES.planned}
              label={t('plans.teeth.mark.planned')}
            />
            <Pill
              {...MARK_STYLES.completed}
              label={t('plans.teeth.mark.completed')}
            />
          </Row>
        )}
        {hint ? (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        ) : null}
      </Row>
      {onPressTooth && openQuadrant && (
        <QuadrantPanel
          quadrant={openQuadrant}
          marks={hasLegend ? marks : {}}
          selectedTeeth={selectedTeeth}
          onPressTooth={onPressTooth}
        />
      )}
    </Column>
  );
};

const createStyles = ({tones}: Theme) =>
  StyleSheet.create({
    quadrant: {flex: 1, borderRadius: spacing.sm},
    openQuadrant: {backgroundColor: tones.primary.background},
  });

export default ToothChart;

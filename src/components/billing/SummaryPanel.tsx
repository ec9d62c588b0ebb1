import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';
import AppText from '../AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** What a form is about to save, as labelled values. */
const SummaryPanel: FC<{rows: {label: string; value: string}[]}> = ({rows}) => {
  const styles = useStyles(createStyles);
  return (
    <Column gap="sm" aria-live="polite" style={styles.panel}>
      {rows.map(({label, value}) => (
        <Row key={label} accessible isJustified wraps>
          <AppText tone="primary">{label}</AppText>
          <AppText variant="bodyStrong" tone="primary" isTabular>
            {value}
          </AppText>
        </Row>
      ))}
    </Column>
  );
};

const createStyles = ({tones}: Theme) =>
  StyleSheet.create({
    panel: {
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: tones.primary.background,
    },
  });

export default SummaryPanel;

import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import type {Tone} from '../theme/colors';
import {COMPACT_MAX_FONT_SCALE, radii, spacing} from '../theme/tokens';
import type {IconName} from '../types/icons';
import AppText from './AppText';
import Icon from './Icon';
import Row from './layout/Row';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

const Pill: FC<Props> = ({label, tone, icon}) => {
  const {tones} = useTheme();
  return (
    <Row
      gap="xs"
      style={[styles.pill, {backgroundColor: tones[tone].background}]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText
        variant="captionStrong"
        tone={tone}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});

export default Pill;

import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Touchable from '../../../components/Touchable';
import {useStyles} from '../../../context/ThemeContext';
import type {Theme} from '../../../theme/theme';
import {sizes, spacing} from '../../../theme/tokens';
import CompactText from '../CompactText';
import {AGENDA_MODES, type AgendaMode} from '../useAgendaView';

interface Props {
  value: AgendaMode;
  onChange(mode: AgendaMode): void;
}

const ModeSwitch: FC<Props> = ({value, onChange}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" style={styles.track}>
      {AGENDA_MODES.map(mode => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          style={styles.option}>
          <View style={[styles.label, mode === value && styles.selected]}>
            <CompactText
              variant="bodyStrong"
              color={mode === value ? 'headerInset' : 'onHeader'}>
              {t(`agenda.mode.${mode}`)}
            </CompactText>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const createStyles = ({colors}: Theme) => {
  const borderRadius = sizes.touchTarget / 2;
  return StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius,
      backgroundColor: colors.headerInset,
    },
    option: {height: sizes.touchTarget, padding: spacing.xs, borderRadius},
    label: {
      flex: 1,
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius,
    },
    selected: {backgroundColor: colors.onHeader},
  });
};

export default ModeSwitch;

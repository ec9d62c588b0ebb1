import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import {useBottomInset} from '../hooks/useBottomInset';
import type {Theme} from '../theme/theme';
import {spacing} from '../theme/tokens';
import type {IconName} from '../types/icons';
import Icon from './Icon';
import Touchable from './Touchable';

const SIZE = 56;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + spacing.lg;

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
}

const FloatingButton: FC<Props> = ({icon, label, onPress}) => {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.container, {bottom: bottomInset + spacing.lg}]}>
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={styles.button}>
        <Icon name={icon} size={28} color="onPrimary" />
      </Touchable>
    </View>
  );
};

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      right: spacing.lg,
      borderRadius: SIZE / 2,
      boxShadow: theme.shadows.floating,
    },
    button: {
      width: SIZE,
      height: SIZE,
      borderRadius: SIZE / 2,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: theme.colors.primary,
    },
  });

export default FloatingButton;

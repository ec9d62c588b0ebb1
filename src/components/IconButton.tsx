import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import type {Colors, Tone} from '../theme/colors';
import {sizes} from '../theme/tokens';
import type {IconName} from '../types/icons';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): unknown;
  size?: number;
  color?: keyof Colors;
  /** Fills the button with a tone. */
  tone?: Tone;
  isDisabled?: boolean;
}

const IconButton: FC<Props> = ({
  icon,
  label,
  onPress,
  size,
  color,
  tone,
  isDisabled,
}) => {
  const {tones} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        tone && {backgroundColor: tones[tone].background},
        isDisabled && styles.disabled,
      ]}>
      <Icon name={icon} size={size} color={color} tone={tone} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.35},
});

export default IconButton;

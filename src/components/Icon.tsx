import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import type {FC} from 'react';
import {useTheme} from '../context/ThemeContext';
import type {Colors, Tone} from '../theme/colors';
import type {IconName} from '../types/icons';

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
  /** Overrides `color` with the text colour of a tone. */
  tone?: Tone;
}

/** Decorative: the control around it carries the label. */
const Icon: FC<Props> = ({name, size = 24, color = 'primary', tone}) => {
  const {colors, tones} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
    />
  );
};

export default Icon;

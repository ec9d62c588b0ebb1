import type {FC} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import type {Colors, Tone} from '../theme/colors';
import {type TextVariant, typography} from '../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  /** Overrides `color` with the text colour of a tone. */
  tone?: Tone;
  isCentered?: boolean;
  /** For times and amounts that line up or change in place. */
  isTabular?: boolean;
}

const AppText: FC<Props> = ({
  variant = 'body',
  color = 'text',
  tone,
  isCentered,
  isTabular,
  style,
  ...textProps
}) => {
  const {colors, tones} = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        {color: tone ? tones[tone].text : colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});

export default AppText;

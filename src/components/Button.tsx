import type {FC} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useTheme} from '../context/ThemeContext';
import type {Tone} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/tokens';
import type {IconName} from '../types/icons';
import AppText from './AppText';
import Icon from './Icon';
import Row from './layout/Row';
import Touchable from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'destructive' | 'text';

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A second, smaller line. */
  hint?: string;
  isDisabled?: boolean;
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_TONES: Partial<Record<ButtonVariant, Tone>> = {
  tonal: 'primary',
  destructive: 'error',
};

const Button: FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  hint,
  isDisabled,
  isPending,
  style,
}) => {
  const {colors, tones} = useTheme();
  const isText = variant === 'text';
  const tone = isDisabled ? 'neutral' : VARIANT_TONES[variant];
  const color = isText ? 'primary' : 'onPrimary';
  const backgroundColor = tone ? tones[tone].background : colors.primary;

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      style={[
        styles.button,
        isText ? styles.textButton : {backgroundColor},
        style,
      ]}>
      <Row style={styles.content}>
        {isPending && (
          <ActivityIndicator
            aria-hidden
            size={18}
            color={tone ? tones[tone].text : colors[color]}
          />
        )}
        {icon && !isPending && (
          <Icon name={icon} size={22} color={color} tone={tone} />
        )}
        <AppText
          variant={isText ? 'bodyStrong' : 'heading'}
          color={color}
          tone={tone}
          isCentered
          style={styles.label}>
          {label}
        </AppText>
      </Row>
      {hint ? (
        <AppText variant="caption" color={color} tone={tone} isCentered>
          {hint}
        </AppText>
      ) : null}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  textButton: {minHeight: sizes.touchTarget},
  content: {justifyContent: 'center'},
  label: {flexShrink: 1},
});

export default Button;
